import fc from 'fast-check';
import { firstGrapheme } from '../language/spelling';
import { seededRandom } from '../random';
import { makeItem } from '../testing/items';
import { isRightAnswer, keepRightLetters } from './answers';
import {
  dealTiles,
  emptyBoard,
  isBoardFull,
  keepRightTiles,
  placeTile,
  takeBackTile,
} from './tiles';

const sofa = makeItem('Sofa', { article: 'das', alternatives: ['Couch'] });
const word = fc.string({ unit: fc.constantFrom(...'abehilnrstäöüß'), minLength: 1, maxLength: 14 });

test.each([
  [sofa, '  sOFA ', true],
  [sofa, 'das  Sofa.', true],
  [sofa, 'ein Sofa', true],
  [sofa, 'der Sofa', false],
  [sofa, 'die Couch', true],
  [sofa, 'So fa', false],
  [sofa, 'das', false],
  [sofa, ' ', false],
  [makeItem('Käse'), 'Kaese', true],
  [makeItem('Käse'), 'Ka\u0308se', true],
  [makeItem('Käse'), 'Kase', false],
  [makeItem('Fuß'), 'FUSS', true],
  [makeItem('T-Shirt'), 'tshirt', true],
  [makeItem('Ja, bitte!', { type: 'phrase' }), 'ja  bitte', true],
  [makeItem('Ja, bitte!', { type: 'phrase' }), 'das ja bitte', false],
])('typed answer %#', (item, typed, right) => {
  expect(isRightAnswer(item, typed)).toBe(right);
});

test('the right letters stay, with the cursor at the first gap', () => {
  expect(keepRightLetters('Tasse', 'dasse')).toMatchObject({ text: 'asse', cursor: 0 });
  expect(keepRightLetters('Käse', 'kaeze')).toEqual({
    text: 'Käe',
    cursor: 2,
    pattern: ['K', 'ä', null, 'e'],
  });
  expect(keepRightLetters('Ich habe Durst.', 'ich')).toMatchObject({ text: 'Ich', cursor: 3 });
  expect(keepRightLetters('Haus', 'xyz')).toMatchObject({ text: '', cursor: 0 });
});

test('the first letter is the whole grapheme, past an article', () => {
  const starts = ['Schule', 'Pferd', 'Eimer', 'Die Katze schläft.', 'Dieb'].map(firstGrapheme);
  expect(starts).toEqual(['Sch', 'Pf', 'Ei', 'K', 'D']);
});

test('tiles: one per letter, two strangers, and not in order', () => {
  fc.assert(
    fc.property(word, fc.string(), (text, seed) => {
      const [{ letters, tiles }] = dealTiles(text, seededRandom(seed));
      expect(letters).toHaveLength(text.length);
      const own = tiles.filter(tile => letters.includes(tile));
      expect([...own].sort()).toEqual([...letters].sort());
      expect(tiles).toHaveLength(letters.length + 2);
      expect(own.join('') === letters.join('')).toBe(new Set(letters).size === 1);
    }),
    { seed: 1 },
  );
});

test('any phrase can be spelt word by word, with either of two equal tiles', () => {
  fc.assert(
    fc.property(fc.array(word, { minLength: 1, maxLength: 4 }), parts => {
      const words = dealTiles(`${parts.join(' ')}!`, seededRandom('tiles'));
      let board = emptyBoard(words);
      words.forEach(({ letters, tiles }, row) =>
        letters.forEach(letter => {
          board = placeTile(
            board,
            tiles.findLastIndex(
              (tile, index) => tile === letter && !board.slots[row].includes(index),
            ),
          );
        }),
      );
      expect(isBoardFull(takeBackTile(board))).toBe(false);
      const kept = keepRightTiles(board, words);
      expect(isBoardFull(kept)).toBe(true);
      expect(takeBackTile(kept)).toEqual(kept);
    }),
    { seed: 2 },
  );
});
