import { withoutArticle } from '../language/spelling';
import type { Item } from '../model/item';
import { listRows } from './listRows';

/** Word's bullets arrive as private-use characters, or as a lone "o". */
const LIST_MARK =
  /^(?:[\s\p{S}\p{Co}•◦‣⁃·*§–—-]+|\(?\d+[.)]+(?!\d)|\d+ [–-] |\(?[a-z][.)]\s|o\s|\[[ x]?\])+/u;
const QUOTED = /^["„“”‚‘'«»‹›]+([^"„“”«»]*?)["„“”‘’'«»‹›]*$/;
const LONE_ARTICLE = /^(der|die|das)$/i;
/** As a dictionary gives it: "die Birne, -n". */
const PLURAL_ENDING = /, *[-–](e|n|en|nen|er|s|se)?(?= *(,|$))/g;
const WORD_GAP = / [-–—/·•] /;
const SENTENCE_END = /[.!?…]$/;
const WORD_WITH_ARTICLE = /((der|die|das) )?\S+/gi;
const FEWEST_SPACED_NOUNS = 3;

type FindItem = (text: string) => Item | undefined;

function tidy(text: string): string {
  const unmarked = text.trim().replace(LIST_MARK, '').trim();
  return unmarked
    .replace(QUOTED, '$1')
    .replace(/^([^"„“»«]*)["“”«»]$/, '$1')
    .replace(/^(.+?)\s*\((der|die|das)\)$/i, '$2 $1')
    .replace(/^(der|die|das)\.$/i, '$1')
    .replace(PLURAL_ENDING, '')
    .replace(/\s+/g, ' ')
    .trim();
}

export function isSingleWord(text: string): boolean {
  return !withoutArticle(text).includes(' ');
}

/** Parts a row of single words, such as the minimal pair "Hose - Dose". */
function splitAtGaps(cell: string, isKnown: (text: string) => boolean): string[] {
  const parts = cell.split(WORD_GAP).map(tidy);
  return parts.every(isSingleWord) && !isKnown(tidy(cell)) ? parts : [tidy(cell)];
}

const MOST_COMMAS_IN_PHRASE = 3;

function splitAtCommas(cell: string, isKnown: (text: string) => boolean): string[] {
  const parts = cell.split(',').map(tidy);
  const isSentence =
    SENTENCE_END.test(cell) &&
    !parts.slice(0, -1).some(part => SENTENCE_END.test(part)) &&
    (parts.some(part => !isSingleWord(part)) || /,\s*(bitte|danke)\W+$/.test(cell)) &&
    parts.slice(1).some(part => /^\p{Ll}/u.test(part));
  const pieces: string[] = [];
  for (let start = 0; start < parts.length;) {
    let end = Math.min(parts.length, start + 1 + MOST_COMMAS_IN_PHRASE);
    while (end > start + 1 && !isKnown(parts.slice(start, end).join(', '))) {
      end--;
    }
    pieces.push(parts.slice(start, end).join(', '));
    start = end;
  }
  return isSentence && pieces.length === parts.length ? [cell] : pieces;
}

/** Joins "der | Apfel" and "Apfel, der". */
function withArticlesJoined(pieces: string[]): string[] {
  const articleLeads = LONE_ARTICLE.test(pieces[0] ?? '');
  return pieces.flatMap((piece, position) => {
    const neighbour = pieces[position + (articleLeads ? -1 : 1)] ?? '';
    if (LONE_ARTICLE.test(piece)) {
      return [];
    }
    return LONE_ARTICLE.test(neighbour) ? `${neighbour} ${piece}` : piece;
  });
}

/** Drops a heading ("Obst:") and the label before a list ("Obst: Apfel, Birne"). */
function withoutLabel(cell: string): string {
  return cell.endsWith(':') || !SENTENCE_END.test(cell) ? tidy(cell.replace(/^[^:]*:/, '')) : cell;
}

/** Parts "Apfel Birne Banane". Two nouns stay together, as "Tasse Kaffee" is a phrase. */
function splitAtSpaces(piece: string, find: FindItem): string[] {
  const words: string[] = piece.match(WORD_WITH_ARTICLE) ?? [];
  const others = words.filter(word => find(word)?.wordClass !== 'noun');
  const isList =
    words.length - others.length >= FEWEST_SPACED_NOUNS &&
    others.every(word => /^\p{Lu}\p{Ll}/u.test(withoutArticle(word)));
  return isList && !find(piece) ? words : [piece];
}

/** The entries of a list as it comes from Word or Excel, without its marks, numbers and header. */
export function listEntries(pasted: string, find: FindItem): string[] {
  const isKnown = (text: string): boolean => find(text) !== undefined;
  return listRows(pasted).flatMap(cells =>
    withArticlesJoined(
      cells
        .flatMap(cell => (isKnown(tidy(cell)) ? cell : cell.split('\n')))
        .flatMap(cell => splitAtGaps(cell, isKnown))
        .flatMap(cell => (isKnown(cell) ? cell : splitAtCommas(withoutLabel(cell), isKnown)))
        .flatMap(piece => splitAtSpaces(piece, find))
        .filter(piece => /\p{L}/u.test(piece) && !/^(o|[a-z][.)])$/.test(piece)),
    ),
  );
}
