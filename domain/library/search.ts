import { firstSound } from '../language/firstSound';
import { withoutArticle } from '../language/spelling';
import { INTERESTS } from '../model/interests';
import { ITEM_TYPES, WORD_CLASSES, type Item, type ItemType, type WordClass } from '../model/item';
import { isVisibleTo } from '../sets/playability';
import { compareText, derived } from './derived';
import { matchesOfInterest } from './interestMatches';
import type { ItemIndex } from './itemIndex';
import { foldQuickly, isOwn, nameOf, withoutUmlauts } from './names';

/** In the length filter this many syllables stands for "or more". */
export const MOST_SYLLABLES = 4;

/** A filter that is null or left out lets everything through. */
export interface ItemFilters {
  category?: string | null;
  syllables?: number | null;
  frequencyBand?: number | null;
  interest?: string | null;
  type?: ItemType | null;
  wordClass?: WordClass | null;
  firstSound?: string | null;
  source?: 'library' | 'own' | null;
}

export interface ItemSearch extends ItemFilters {
  query?: string;
  /** Whose set is being built; other patients' items are never found. */
  patientId: string | null;
}

export type FilterValues = { [Name in keyof ItemFilters]-?: NonNullable<ItemFilters[Name]>[] };

interface Entry {
  item: Item;
  /** These four begin with a space, so that a word's start can be searched for. */
  name: string;
  plainName: string;
  otherNames: string;
  groups: string;
}

function inBothSpellings(texts: readonly string[]): string {
  const folded = texts.map(text => ` ${foldQuickly(text)}`).join('');
  return folded + withoutUmlauts(folded);
}

/** Words before longer items, pictured ones first, and then by the alphabet. */
function compareEntries(a: Entry, b: Entry): number {
  return (
    ITEM_TYPES.indexOf(a.item.type) - ITEM_TYPES.indexOf(b.item.type) ||
    Number(a.item.photoKey === null) - Number(b.item.photoKey === null) ||
    compareText(a.plainName, b.plainName) ||
    compareText(a.item.id, b.item.id)
  );
}

const entriesOf = derived((index: ItemIndex): Entry[] => {
  const labels = new Map<string, string>();
  const label = (text: string): string => {
    const folded = labels.get(text) ?? inBothSpellings([text]);
    labels.set(text, folded);
    return folded;
  };
  return index.items
    .filter(item => !item.retired)
    .map(item => ({
      item,
      name: ` ${nameOf(item)}`,
      plainName: ` ${withoutUmlauts(nameOf(item))}`,
      otherNames: inBothSpellings(item.alternatives),
      groups: [item.category, item.subcategory ?? '', ...item.tags].map(label).join(''),
    }))
    .sort(compareEntries);
});

const firstSoundOf = derived((item: Item) => (item.type === 'word' ? firstSound(item) : ''));

/** The tests for a query, best match first. */
function matchersFor(query: string): ((entry: Entry) => boolean)[] {
  const whole = ` ${foldQuickly(query)}`;
  if (whole === ' ') {
    return [(): boolean => query.trim() === ''];
  }
  const bare = ` ${foldQuickly(withoutArticle(query))}`;
  const words = bare.trim().split(' ');
  const starts = words.map(word => ` ${word}`);
  const hasAll = (entry: Entry, parts: string[]): boolean =>
    parts.every(part => entry.name.includes(part) || entry.plainName.includes(part));
  const beginsWith = (entry: Entry, start: string): boolean =>
    entry.name.startsWith(start) || entry.plainName.startsWith(start);
  return [
    entry => entry.name === whole || entry.name === bare,
    entry => entry.plainName === whole || entry.plainName === bare,
    entry => beginsWith(entry, whole) || beginsWith(entry, bare),
    entry => entry.item.type === 'word' && hasAll(entry, words),
    entry => entry.otherNames.includes(bare),
    entry => hasAll(entry, starts),
    entry => hasAll(entry, words),
    entry => bare.length > 3 && entry.groups.includes(bare),
  ];
}

function allows<Value>(wanted: Value | null | undefined, actual: Value): boolean {
  return (wanted ?? actual) === actual;
}

/**
 * The items for the builder's grid. Case does not matter, and "ä" is found by "ae" and by "a".
 * Exact and prefix matches lead; alternatives and category names are searched too.
 */
export function searchItems(search: ItemSearch, index: ItemIndex): Item[] {
  const ofInterest = search.interest ? matchesOfInterest(search.interest, index) : null;
  const passes = (item: Item): boolean =>
    isVisibleTo(search.patientId, item) &&
    allows(search.category, item.category) &&
    allows(search.syllables, Math.min(item.syllables, MOST_SYLLABLES)) &&
    allows(search.frequencyBand, item.frequencyBand) &&
    allows(search.type, item.type) &&
    allows(search.wordClass, item.wordClass) &&
    allows(search.source, isOwn(item) ? 'own' : 'library') &&
    (ofInterest === null || ofInterest.has(item)) &&
    (!search.firstSound || search.firstSound === firstSoundOf(item));

  const matchers = matchersFor(search.query ?? '');
  const ranks = matchers.map((): Item[] => []);
  for (const entry of entriesOf(index)) {
    if (passes(entry.item)) {
      ranks[matchers.findIndex(matches => matches(entry))]?.push(entry.item);
    }
  }
  return ([] as Item[]).concat(...ranks);
}

function alphabetical(values: string[]): string[] {
  return [...new Set(values)]
    .filter(value => value !== '')
    .sort((a, b) => compareText(foldQuickly(a), foldQuickly(b)));
}

/** What each filter offers; categories, tags and sounds only where this patient has an item. */
export function filterValues(patientId: string | null, index: ItemIndex): FilterValues {
  const items = index.items.filter(item => !item.retired && isVisibleTo(patientId, item));
  const tags = alphabetical(items.flatMap(item => item.tags));
  return {
    category: alphabetical(items.map(item => item.category)),
    syllables: Array.from({ length: MOST_SYLLABLES }, (_, position) => position + 1),
    frequencyBand: [5, 4, 3, 2, 1],
    interest: [...new Set([...INTERESTS.filter(interest => tags.includes(interest)), ...tags])],
    type: [...ITEM_TYPES],
    wordClass: [...WORD_CLASSES],
    firstSound: alphabetical(items.map(firstSoundOf)),
    source: ['library', 'own'],
  };
}
