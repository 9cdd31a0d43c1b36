import { foldText, withoutArticle } from '../language/spelling';
import type { Article, Item } from '../model/item';

type Answerable = Pick<Item, 'text' | 'article' | 'alternatives' | 'type'>;

const INDEFINITE: Record<Article, string> = { der: 'ein', die: 'eine', das: 'ein' };

/** A hyphen may be typed, left out or replaced by a space. */
function spellings(text: string): string[] {
  return [foldText(text), foldText(text.replace(/-/g, ''))];
}

export function isRightAnswer(item: Answerable, typed: string): boolean {
  const answer = foldText(typed);
  const own = spellings(item.text);
  const others = item.alternatives.flatMap(spellings);
  if (answer === '' || [...own, ...others].includes(answer)) {
    return answer !== '';
  }
  if (item.type !== 'word') {
    return false;
  }
  const bare = withoutArticle(answer);
  const article = answer.split(' ')[0];
  // The gender of an alternative ("die Couch" for "das Sofa") is not known, so any article passes.
  const articleFits =
    !item.article || article === item.article || article === INDEFINITE[item.article];
  return others.includes(bare) || (articleFits && own.includes(bare));
}

/** What is left of a wrong answer for the retry. */
export interface KeptLetters {
  /** The right letters, in the answer's own spelling. */
  text: string;
  /** Where the first missing letter belongs in `text`. */
  cursor: number;
  /** The answer, with null for each letter that is still missing. */
  pattern: (string | null)[];
}

export function isLetter(character: string): boolean {
  return /[\p{L}\p{N}]/u.test(character);
}

/** The positions in `target` of the longest run of letters that `typed` has in the same order. */
function commonPositions(target: string[], typed: string[]): Set<number> {
  const width = typed.length + 1;
  const longest = new Uint16Array((target.length + 1) * width);
  const from = (row: number, column: number): number => longest[row * width + column] ?? 0;
  for (let row = target.length - 1; row >= 0; row--) {
    for (let column = typed.length - 1; column >= 0; column--) {
      longest[row * width + column] =
        target[row] === typed[column]
          ? from(row + 1, column + 1) + 1
          : Math.max(from(row + 1, column), from(row, column + 1));
    }
  }
  const positions = new Set<number>();
  for (let row = 0, column = 0; row < target.length && column < typed.length;) {
    if (target[row] === typed[column]) {
      positions.add(row++);
      column++;
    } else if (from(row + 1, column) > from(row, column + 1)) {
      row++;
    } else {
      column++;
    }
  }
  return positions;
}

export function keepRightLetters(answer: string, typed: string): KeptLetters {
  const characters = [...answer];
  // Compared in folded form, so that "ae" keeps an "ä"; a character stays if all of its parts were typed.
  const parts = characters.flatMap((character, index) =>
    [...foldText(character)].map(part => ({ part, index })),
  );
  const found = commonPositions(
    parts.map(({ part }) => part),
    [...foldText(typed)],
  );
  const missing = new Set(
    parts.filter((_, position) => !found.has(position)).map(({ index }) => index),
  );
  const pattern = characters.map((character, index) => (missing.has(index) ? null : character));
  const lastLetter = pattern.reduce(
    (last, character, index) => (character && isLetter(character) ? index : last),
    -1,
  );
  const text = pattern.slice(0, lastLetter + 1).join('');
  return { text, pattern, cursor: Math.min(text.length, ...missing) };
}
