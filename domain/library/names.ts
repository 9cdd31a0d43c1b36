import { foldText, withoutArticle } from '../language/spelling';
import { itemLabel, type Item } from '../model/item';
import { derived, groupedBy } from './derived';
import type { ItemIndex } from './itemIndex';

const SIMPLE_WORD = /^[A-Za-z]+$/;

/** `foldText`, with a short cut that matters when a whole library is folded at once. */
export function foldQuickly(text: string): string {
  return SIMPLE_WORD.test(text) ? text.toLowerCase() : foldText(text);
}

/** Folded text without its umlauts, so that Apfel meets Äpfel. */
export function withoutUmlauts(folded: string): string {
  return folded.replace(/([aou])e/g, '$1');
}

/** An item's folded wording; a word's is without its article. */
export const nameOf = derived((item: Item): string =>
  foldQuickly(item.type === 'word' ? withoutArticle(item.text) : itemLabel(item)),
);

/** Its name and its accepted alternatives. */
export const namesOf = derived((item: Item): string[] => [
  nameOf(item),
  ...item.alternatives.map(foldQuickly),
]);

export function isOwn(item: Item): boolean {
  return item.ownerId !== null;
}

/** Library items by name and by alternative. */
export const libraryByName = derived((index: ItemIndex) =>
  groupedBy(
    index.items.filter(item => !isOwn(item) && item.type !== 'text'),
    namesOf,
  ),
);

const ENDINGS = ['e', 'n', 's', 't', 'en', 'er', 'es', 'em', 'et', 'st', 'in', 'ern', 'chen'];
const SHORTEST_STEM = 3;

/** A folded word and what may be its stem. Two forms of one word share one of these. */
export function stemsOf(word: string): string[] {
  const plain = withoutUmlauts(word);
  const stems = ENDINGS.filter(
    ending => plain.endsWith(ending) && plain.length - ending.length >= SHORTEST_STEM,
  ).map(ending => plain.slice(0, -ending.length));
  return [plain, ...stems];
}

const FUNCTION_WORDS = new Set(
  `der die das den dem des ein eine einen einem einer und oder ich du er sie es wir ihr mir mich dir
  uns ist sind bin hat habe haben mit von vom zu zum zur in im an am auf aus bei fuer vor nach um
  mein meine meinen meinem meiner sein seine seinen nicht bitte sich wird hier wo was wie`.split(
    /\s+/,
  ),
);

export function contentWords(folded: string): string[] {
  const words = folded.split(' ');
  return words.length === 1 ? words : words.filter(word => !FUNCTION_WORDS.has(word));
}

const libraryWordsByStem = derived((index: ItemIndex) =>
  groupedBy(
    index.items.filter(item => !isOwn(item) && item.type === 'word'),
    item => namesOf(item).flatMap(stemsOf),
  ),
);

const SHORTEST_HEAD = 4;

/** The library words in a wording, inflected ones and the heads of unknown compounds included. */
export function wordsMentionedIn(item: Item, index: ItemIndex): Item[] {
  const byStem = libraryWordsByStem(index);
  const lookUp = (word: string): Item[] => stemsOf(word).flatMap(stem => byStem.get(stem) ?? []);
  const lookUpHead = (word: string): Item[] => {
    let found = lookUp(word);
    for (let start = 3; found.length === 0 && start <= word.length - SHORTEST_HEAD; start++) {
      found = lookUp(word.slice(start));
    }
    return found;
  };
  return [...new Set(contentWords(nameOf(item)).flatMap(lookUpHead))];
}
