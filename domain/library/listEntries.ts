import { foldText, withoutArticle } from '../language/spelling';

const WORD_HEADER =
  /^(wort|woerter|worte|wortliste|woerterliste|wortschatz|begriffe?|zielwort|zielwoerter|uebungswoerter|items?|words?)$/;
const ARTICLE_HEADER = /^(artikel|genus)$/;
const ROWS_BEFORE_HEADER = 5;

const LINE_BREAK = /[\r\n\v\f\u0085\u2028\u2029]+/;
const CELL = /(?:^|[\t;|]) *(?:"((?:[^"]|"")*)" *(?=[\t;|]|$)|([^\t;|]*))/g;
/** Word's bullets arrive as private-use characters, or as a lone "o". */
const LIST_MARK =
  /^(?:[\s\p{S}\p{Co}•◦‣⁃·*§–—-]+|\(?\d+[.)]+(?!\d)|\d+ [–-] |\(?[a-z][.)]\s|o\s|\[[ x]?\])+/u;
const QUOTED = /^["„“”‚‘'«»‹›]+([^"„“”«»]*?)["„“”‘’'«»‹›]*$/;
const LONE_ARTICLE = /^(der|die|das)$/i;
/** As a dictionary gives it: "die Birne, -n". */
const PLURAL_ENDING = /, *[-–](e|n|en|nen|er|s|se)?(?= *(,|$))/g;
const WORD_GAP = / [-–—/·•] /;
const SENTENCE_END = /[.!?…]$/;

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

function cellsOf(line: string): string[] {
  // Without the space, an empty first cell would swallow the second.
  return [...` ${line}`.matchAll(CELL)].map(
    ([, quoted, bare = '']) => quoted?.replace(/""/g, '"') ?? bare,
  );
}

/** Below a header such as "Nr.;Artikel;Wort;Thema", only the words and their articles count. */
function bodyRows(lines: string[]): string[][] {
  const isHeader = (cell: string): boolean => WORD_HEADER.test(foldText(cell));
  for (const [position, line] of lines.slice(0, ROWS_BEFORE_HEADER).entries()) {
    const columnsOf = /[\t;|]/.test(line) ? cellsOf : (row: string): string[] => row.split(',');
    const header = columnsOf(line);
    const wordColumn = header.findIndex(isHeader);
    const body = lines.slice(position + 1);
    if (wordColumn >= 0 && header.filter(cell => cell.trim() !== '').length === 1) {
      return body.map(cellsOf);
    }
    // A spreadsheet pads a title above the header with empty cells.
    const isTitle = (row: string): boolean => columnsOf(row).filter(cell => cell.trim()).length < 2;
    if (wordColumn >= 0 && lines.slice(0, position).every(isTitle)) {
      const articleColumn = header.findIndex(cell => ARTICLE_HEADER.test(foldText(cell)));
      // Without rows, only a second known heading tells a header from a list that begins with "Wort".
      const isTable = body.length > 0 || articleColumn >= 0;
      if (isTable && body.every(row => columnsOf(row).length > wordColumn)) {
        return body.map(columnsOf).map(row => [row[articleColumn] ?? '', row[wordColumn] ?? '']);
      }
    }
  }
  return lines.map(cellsOf);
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

/** The entries of a list as it comes from Word or Excel, without its marks, numbers and header. */
export function listEntries(pasted: string, isKnown: (text: string) => boolean): string[] {
  const lines = pasted
    .normalize('NFKC')
    .replace(/[\p{Cf}\p{Cc}]/gu, mark => (/[\t-\r\u0085]/.test(mark) ? mark : ''))
    .split(LINE_BREAK)
    .filter(line => /\p{L}/u.test(line) && !/^\s*(sep=.$|# )/.test(line));
  return bodyRows(lines).flatMap(cells =>
    withArticlesJoined(
      cells
        .flatMap(cell => splitAtGaps(cell, isKnown))
        .flatMap(cell => (isKnown(cell) ? cell : splitAtCommas(withoutLabel(cell), isKnown)))
        .filter(piece => /\p{L}/u.test(piece) && !/^(o|[a-z][.)])$/.test(piece)),
    ),
  );
}
