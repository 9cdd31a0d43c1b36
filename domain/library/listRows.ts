import { foldText } from '../language/spelling';
import { ARTICLES } from '../model/item';

const WORD_HEADER =
  /^(wort|woerter|worte|wortliste|woerterliste|wortschatz|begriffe?|zielwort|zielwoerter|uebungswoerter|items?|words?)$/;
const ARTICLE_HEADER = /^(artikel|genus)$/;
const ROWS_BEFORE_HEADER = 5;

const LINE_BREAK = /[\r\n\v\f\u0085\u2028\u2029]+/;
/** A spreadsheet quotes a cell that holds line breaks. */
const QUOTED_CELL = /(^|[\t;|,])"(?:[^"]|"")*"(?=[\t;|,]|$)/gm;
/** Stands for such a break until the rows are parted. */
const CELL_BREAK = '\u001f';
const CELL = /(?:^|[\t;|]) *(?:"((?:[^"]|"")*)" *(?=[\t;|]|$)|([^\t;|]*))/g;
const COMMA_CELL = /(?:^|,) *(?:"((?:[^"]|"")*)" *(?=,|$)|([^,]*))/g;

function cellsOf(line: string, cell: RegExp = CELL): string[] {
  // Without the space, an empty first cell would swallow the second.
  return [...` ${line}`.matchAll(cell)].map(
    ([, quoted, bare = '']) => quoted?.replace(/""/g, '"') ?? bare,
  );
}

/** A column headed "Genus" may hold "m" or "f" instead. */
function articleIn(cell = ''): string {
  return ARTICLES.find(article => article === foldText(cell)) ?? '';
}

/** Below a header such as "Nr.;Artikel;Wort;Thema", only the words and their articles count. */
function bodyRows(lines: string[]): string[][] {
  const isHeader = (cell: string): boolean => WORD_HEADER.test(foldText(cell));
  for (const [position, line] of lines.slice(0, ROWS_BEFORE_HEADER).entries()) {
    const columnsOf = (row: string): string[] =>
      cellsOf(row, /[\t;|]/.test(line) ? CELL : COMMA_CELL);
    const header = columnsOf(line);
    const wordColumn = header.findIndex(isHeader);
    const body = lines.slice(position + 1);
    if (wordColumn >= 0 && header.filter(cell => cell.trim() !== '').length === 1) {
      return body.map(row => cellsOf(row));
    }
    // A spreadsheet pads a title above the header with empty cells.
    const isTitle = (row: string): boolean => columnsOf(row).filter(cell => cell.trim()).length < 2;
    if (wordColumn >= 0 && lines.slice(0, position).every(isTitle)) {
      const articleColumn = header.findIndex(cell => ARTICLE_HEADER.test(foldText(cell)));
      // Without rows, only a second known heading tells a header from a list that begins with "Wort".
      const isTable = body.length > 0 || articleColumn >= 0;
      if (isTable && body.every(row => columnsOf(row).length > wordColumn)) {
        return body
          .map(columnsOf)
          .map(row => [articleIn(row[articleColumn]), row[wordColumn] ?? '']);
      }
    }
  }
  return lines.map(row => cellsOf(row));
}

/** The cells of a pasted list or table, row by row, without its header and empty rows. */
export function listRows(pasted: string): string[][] {
  const lines = pasted
    .normalize('NFKC')
    .replace(/[\p{Cf}\p{Cc}]/gu, mark => (/[\t-\r\u0085]/.test(mark) ? mark : ''))
    .replace(QUOTED_CELL, cell => cell.split(LINE_BREAK).join(CELL_BREAK))
    .split(LINE_BREAK)
    .filter(line => /\p{L}/u.test(line) && !/^\s*(sep=.$|# )/.test(line));
  return bodyRows(lines).map(row => row.map(cell => cell.split(CELL_BREAK).join('\n')));
}
