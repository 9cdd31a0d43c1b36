import fc from 'fast-check';
import { buildItemIndex } from '../library/itemIndex';
import { makeItem, makeSet } from '../testing/items';
import { toDraft, withItemMoved, withItems, withoutVeto } from './draft';
import { withVeto } from './editing';

const setting = {
  patient: { severity: 'moderate' as const, interests: ['Garten'] },
  plainName: 'Alltag',
  index: buildItemIndex([
    makeItem('Rose', { category: 'Pflanzen', tags: ['Garten'] }),
    makeItem('Brot', { category: 'Essen' }),
    makeItem('Sofa'),
    makeItem('Geige', { category: 'Musik' }),
  ]),
};

test('a new set follows the severity and the area until the therapist chooses', () => {
  expect(toDraft(null, {}, setting)).toMatchObject({ difficulty: 3, distractors: 3 });
  expect(toDraft(null, { area: 'writing' }, setting).difficulty).toBe(2);
  expect(toDraft(null, { area: 'writing', difficulty: 5 }, setting).difficulty).toBe(5);
});

test.each([
  [['Rose', 'Brot'], 'Garten'],
  [['Brot'], 'Essen'],
  [['Brot', 'Sofa', 'Geige'], 'Alltag'],
])('%j is named %s', (ids, name) => {
  expect(toDraft(null, { ids }, setting).name).toBe(name);
});

test('untouched fields follow the saved set, and deleted items drop out', () => {
  const saved = makeSet({ difficulty: 4, itemIds: ['Brot', 'gone'], waitingItemIds: ['Sofa'] });
  expect(toDraft(saved, { name: 'Neu' }, setting)).toMatchObject({
    name: 'Neu',
    difficulty: 4,
    ids: ['Brot', 'Sofa'],
  });
});

test('adding keeps what is there, once each, and stops at 60', () => {
  const ids = fc.uniqueArray(fc.nat(90).map(String), { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(ids, ids, (present, added) => {
      const result = withItems(present, added);
      expect(result.slice(0, present.length)).toEqual(present);
      expect(new Set(result).size).toBe(Math.min(60, new Set([...present, ...added]).size));
    }),
    { seed: 1 },
  );
});

test('an item moves either way, and a veto can be taken back', () => {
  expect(withItemMoved(['a', 'b', 'c'], 0, 2)).toEqual(['b', 'c', 'a']);
  expect(withItemMoved(['a', 'b', 'c'], 2, 1)).toEqual(['a', 'c', 'b']);
  expect(withoutVeto(withVeto({}, 'a', 'b'), 'a', 'b')).toEqual({});
});
