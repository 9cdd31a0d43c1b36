import { soundsOf } from '../language/phonemes';
import { derived, derivedInIndex } from '../library/derived';
import type { ItemIndex } from '../library/itemIndex';
import type { Item } from '../model/item';
import type { Area } from '../model/practiceSet';
import { libraryTwins, linkedTo } from './meaning';

/** How close two items are in meaning. */
export const NEARNESS = {
  unrelated: 0,
  associated: 1,
  category: 2,
  subcategory: 3,
  close: 4,
  family: 5,
} as const;

/** Categories whose members call each other to mind. */
const FIELD_OF_CATEGORY = new Map(
  [
    ['Essen', 'Getränke', 'Küche'],
    ['Pflanzen', 'Natur'],
    ['Menschen', 'Körper', 'Gesundheit'],
    ['Sport', 'Freizeit'],
    ['Büro', 'Technik'],
  ].flatMap(field => field.map(category => [category, field] as const)),
);

/** The item whose place in the library an own item takes. */
export const standIn = derivedInIndex((item, index): Item => libraryTwins(item, index)[0] ?? item);

function sharedCount(a: readonly string[], b: readonly string[]): number {
  let count = 0;
  for (const value of a) {
    count += Number(b.includes(value));
  }
  return count;
}

/** Measures library items (or stand-ins) against one target. Steps have fractions between them. */
export function nearnessTo(target: Item, index: ItemIndex): (other: Item) => number {
  const own = standIn(target, index);
  const close = new Set(linkedTo(own, 'close', index));
  const closeToClose = new Set([...close].flatMap(item => linkedTo(item, 'close', index)));
  const { family, broader, visible } = own.relations;
  const field = FIELD_OF_CATEGORY.get(own.category);
  // All verbs are one category, and so may be all phrases: their groups count as categories.
  const goesByGroup = own.type !== 'word' || (own.wordClass ?? 'noun') !== 'noun';

  return other => {
    if (family !== null && other.relations.family === family) {
      return NEARNESS.family;
    }
    const interests = sharedCount(own.tags, other.tags);
    const things = own.type === 'word' ? 0 : sharedCount(visible, other.relations.visible);
    const sameCategory = other.category === own.category;
    const sameGroup =
      sameCategory && other.subcategory === own.subcategory && other.subcategory !== null;
    const nuance =
      Math.min(interests, 2) * 0.1 +
      (sameCategory && closeToClose.has(other) ? 0.4 : 0) +
      (sameCategory && sharedCount(broader, other.relations.broader) > 0 ? 0.2 : 0);
    if (close.has(other)) {
      return NEARNESS.close + (sameGroup ? 0.5 : 0);
    }
    if (things > 0) {
      return NEARNESS.subcategory + Math.min(things, 3) * 0.4 + (sameCategory ? nuance : 0);
    }
    if (sameGroup) {
      return (goesByGroup && !closeToClose.has(other) ? 2.5 : NEARNESS.subcategory) + nuance;
    }
    if (sameCategory && !goesByGroup) {
      return NEARNESS.category + nuance;
    }
    const sameWorld = interests > 0 && own.tags[0] === other.tags[0];
    if (sameWorld || closeToClose.has(other) || field?.includes(other.category)) {
      return NEARNESS.associated + nuance;
    }
    return NEARNESS.unrelated + nuance;
  };
}

const SOUND_ALIKE: Record<string, string> = { ɪ: 'i', ʊ: 'u', ɔ: 'o', ɛ: 'e', ʏ: 'y', œ: 'ø' };

const heardForm = derived((item: Item): string[] =>
  soundsOf(item).map(sound => {
    const plain = sound.replace(/[ː\u0329\u030d]/gu, '');
    return SOUND_ALIKE[plain] ?? plain;
  }),
);
const writtenForm = derived((item: Item): string[] => [...item.text.toLowerCase()]);

function editDistance(a: readonly string[], b: readonly string[]): number {
  const row = Array.from(b, (_, column) => column + 1);
  let last = b.length;
  for (let line = 0; line < a.length; line++) {
    let diagonal = line;
    last = line + 1;
    for (let column = 0; column < b.length; column++) {
      const above = row[column] ?? 0;
      last = Math.min(above + 1, last + 1, diagonal + Number(a[line] !== b[column]));
      diagonal = above;
      row[column] = last;
    }
  }
  return last;
}

/** From 0 to 1: how alike two words sound (understanding) or look (reading). */
export function likenessTo(target: Item, area: Area): (other: Item) => number {
  const formOf = area === 'understanding' ? heardForm : writtenForm;
  const own = formOf(target);
  return other => {
    const form = formOf(other);
    const sameStart = form[0] === own[0];
    const sameEnd =
      form[form.length - 1] === own[own.length - 1] &&
      form[form.length - 2] === own[own.length - 2];
    const longer = Math.max(form.length, own.length, 1);
    if (!(sameStart || sameEnd) || Math.abs(form.length - own.length) * 2 > longer) {
      return 0;
    }
    const rhythm = other.syllables === target.syllables ? 0.1 : 0;
    return 0.8 * (1 - editDistance(own, form) / longer) + rhythm + (sameStart ? 0.1 : 0);
  };
}
