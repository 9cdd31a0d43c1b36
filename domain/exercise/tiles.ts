import { shuffled, type Random } from '../random';
import { isLetter } from './answers';

const EXTRA_TILES = 2;
const ALPHABET = [...'ABCDEFGHIKLMNOPRSTUVWZ'];
const SHUFFLE_TRIES = 20;

/** One word of the answer, and the tiles to spell it with. */
export interface TileWord {
  letters: string[];
  tiles: string[];
}

/** Per word and letter: the index of the tile that lies there. */
export type Slots = (number | null)[][];

export interface Board {
  slots: Slots;
  /** The right letters of the first try, which stay. */
  fixed: Slots;
}

/** Upper case, but ß stays one tile. */
export function tileLetter(character: string): string {
  return character === 'ß' ? character : character.toUpperCase();
}

function spellsInOrder(tiles: string[], letters: string[]): boolean {
  return (
    tiles.reduce((matched, tile) => matched + Number(tile === letters[matched]), 0) >=
    letters.length
  );
}

function dealWord(letters: string[], random: Random): TileWord {
  const extras = shuffled(
    ALPHABET.filter(letter => !letters.includes(letter)),
    random,
  ).slice(0, EXTRA_TILES);
  let tiles = shuffled([...letters, ...extras], random);
  for (let tries = 0; tries < SHUFFLE_TRIES && spellsInOrder(tiles, letters); tries++) {
    tiles = shuffled(tiles, random);
  }
  return { letters, tiles };
}

export function dealTiles(text: string, random: Random): TileWord[] {
  return text
    .split(/\s+/)
    .map(word => [...word].filter(isLetter).map(tileLetter))
    .filter(letters => letters.length > 0)
    .map(letters => dealWord(letters, random));
}

export function emptyBoard(words: readonly TileWord[]): Board {
  const slots = words.map(({ letters }) => letters.map(() => null));
  return { slots, fixed: slots };
}

export function isBoardFull({ slots }: Board): boolean {
  return slots.every(word => !word.includes(null));
}

/** The word being spelt: the first with a gap, or else the last. */
export function activeWord({ slots }: Board): number {
  const withGap = slots.findIndex(word => word.includes(null));
  return withGap < 0 ? slots.length - 1 : withGap;
}

function withSlot(board: Board, word: number, slot: number, tile: number | null): Board {
  const slots = board.slots.map((row, rowIndex) =>
    row.map((old, index) => (rowIndex === word && index === slot ? tile : old)),
  );
  return { ...board, slots };
}

/** Lays a tile of the active word into its first gap. */
export function placeTile(board: Board, tile: number): Board {
  const word = activeWord(board);
  const row = board.slots[word] ?? [];
  return row.includes(tile) || !row.includes(null)
    ? board
    : withSlot(board, word, row.indexOf(null), tile);
}

function lastLooseSlot({ slots, fixed }: Board): { word: number; slot: number } | undefined {
  return slots
    .flatMap((row, word) =>
      row.flatMap((tile, slot) =>
        tile !== null && fixed[word]?.[slot] === null ? [{ word, slot }] : [],
      ),
    )
    .pop();
}

export function canTakeBack(board: Board): boolean {
  return lastLooseSlot(board) !== undefined;
}

export function takeBackTile(board: Board): Board {
  const last = lastLooseSlot(board);
  return last ? withSlot(board, last.word, last.slot, null) : board;
}

/** Returns the wrong tiles; a board that is still full afterwards was right. */
export function keepRightTiles(board: Board, words: readonly TileWord[]): Board {
  const slots = words.map(({ letters, tiles }, word) =>
    letters.map((letter, slot) => {
      const tile = board.slots[word]?.[slot] ?? null;
      return tile !== null && tiles[tile] === letter ? tile : null;
    }),
  );
  return { slots, fixed: slots };
}
