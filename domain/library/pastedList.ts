import { foldText, withoutArticle } from '../language/spelling';
import { LIMITS } from '../limits';
import { ARTICLES, type Article, type Item, type ItemType } from '../model/item';
import { isVisibleTo } from '../sets/playability';
import { compareText, derived, groupedBy } from './derived';
import type { ItemIndex } from './itemIndex';
import { isSingleWord, listEntries } from './listEntries';
import { isOwn, nameOf } from './names';

/** Characters: of a whole pasted list, and of one of its entries. */
export const PASTE_LIMITS = { list: 20000, entry: 300 } as const;

/** The start of an own item, which then waits for its picture. */
export interface NewText {
  text: string;
  article: Article | null;
  type: Exclude<ItemType, 'text'>;
}

export type PastedEntry = { kind: 'known'; item: Item } | ({ kind: 'new' } & NewText);

export interface PastedList {
  /** Why nothing was read; the lists are then empty. */
  refusal: 'listTooLong' | 'entryTooLong' | null;
  /** What to add, in the pasted order. */
  entries: PastedEntry[];
  /** Entries that were pasted twice or that the set has already. */
  duplicates: string[];
  /** Entries for which the set has no room. */
  overflow: string[];
}

export interface PasteTarget {
  patientId: string | null;
  /** All that the set holds, waiting items included. */
  itemIds: readonly string[];
}

const itemsByName = derived((index: ItemIndex) =>
  groupedBy(
    index.items.filter(item => !item.retired && item.type !== 'text'),
    item => [nameOf(item)],
  ),
);

const SHORTEST_SENTENCE = 4;
/** Worksheets write Ba-na-ne. */
const SYLLABLE_MARK = /[-·]/g;

export function toNewText(entry: string): NewText {
  if (isSingleWord(entry)) {
    const article = ARTICLES.find(word => entry.toLowerCase().startsWith(`${word} `)) ?? null;
    return { text: withoutArticle(entry).replace(/\.$/, ''), article, type: 'word' };
  }
  const isSentence = entry.endsWith('.') && entry.split(' ').length >= SHORTEST_SENTENCE;
  return { text: entry, article: null, type: isSentence ? 'sentence' : 'phrase' };
}

function findKnown(entry: string, patientId: string | null, index: ItemIndex): Item | undefined {
  const { text, article } = toNewText(entry);
  const preference = (item: Item): number =>
    Number(item.text === text) * 4 + Number(item.photoKey !== null) * 2 + Number(isOwn(item));
  const bare = withoutArticle(entry);
  return (
    [...new Set([entry, bare, bare.replace(SYLLABLE_MARK, '')].map(foldText))]
      .flatMap(name => itemsByName(index).get(name) ?? [])
      .filter(item => isVisibleTo(patientId, item))
      // Another article makes another word: der Leiter, die Leiter.
      .filter(item => article === null || item.article === null || item.article === article)
      .filter(item => article === null || (item.wordClass ?? 'noun') === 'noun')
      .sort((a, b) => preference(b) - preference(a) || compareText(a.id, b.id))[0]
  );
}

/** Reads a pasted word list into known items and texts for new own items. */
export function readPastedList(pasted: string, set: PasteTarget, index: ItemIndex): PastedList {
  const list: PastedList = { refusal: null, entries: [], duplicates: [], overflow: [] };
  if (pasted.length > PASTE_LIMITS.list) {
    return { ...list, refusal: 'listTooLong' };
  }
  const find = (entry: string): Item | undefined => findKnown(entry, set.patientId, index);
  const entries = listEntries(pasted, find);
  if (entries.some(entry => entry.length > PASTE_LIMITS.entry)) {
    return { ...list, refusal: 'entryTooLong' };
  }

  const seen = new Set(set.itemIds);
  for (const entry of entries) {
    const item = find(entry);
    const newText = toNewText(entry);
    const identity = item?.id ?? `new ${foldText(newText.text)}`;
    if (seen.has(identity)) {
      list.duplicates.push(entry);
    } else if (set.itemIds.length + list.entries.length >= LIMITS.setItems) {
      list.overflow.push(entry);
    } else {
      list.entries.push(item ? { kind: 'known', item } : { kind: 'new', ...newText });
    }
    seen.add(identity);
  }
  return list;
}
