import { articulationEffort, clusterCount } from '../language/articulation';
import { derived } from '../library/derived';
import type { Item } from '../model/item';
import type { ProposalContext } from './types';

export const MATERIALS = ['word', 'verb', 'phrase', 'sentence', 'text'] as const;
export type Material = (typeof MATERIALS)[number];
export type Mix = Partial<Record<Material, number>>;

export function materialOf(item: Item): Material {
  return item.type === 'word' && item.wordClass === 'verb' ? 'verb' : item.type;
}

type Range = readonly [least: number, most: number];

interface Level {
  /** Shares of a set; what is not listed is not proposed. */
  mix: Mix;
  readingMix?: Mix;
  writingMix?: Mix;
  apraxiaMix?: Mix;
  /** Words outside these are never proposed; within them, nearer to the ideal is better. */
  bands: Range;
  idealBands: Range;
  syllables: Range;
  idealSyllables: Range;
  /** The most syllables of a phrase that costs nothing extra. */
  phraseSyllables: number;
  /** With apraxia, the articulation effort above which a word ranks lower. */
  effort: number;
  /** The most letters to write; at levels 1 and 2 each is a tile. */
  letters: number;
}

const VERY_FAMILIAR: Level = {
  mix: { word: 1 },
  bands: [3, 5],
  idealBands: [5, 5],
  syllables: [1, 2],
  idealSyllables: [1, 2],
  phraseSyllables: 3,
  effort: 4,
  letters: 6,
};

/** The material column of the level table. */
const LEVELS: Record<number, Level> = {
  1: VERY_FAMILIAR,
  2: {
    ...VERY_FAMILIAR,
    mix: { word: 0.8, phrase: 0.2 },
    writingMix: { word: 1 },
    apraxiaMix: { word: 0.6, verb: 0.2, phrase: 0.2 },
    idealBands: [4, 5],
    phraseSyllables: 4,
    effort: 5,
    letters: 8,
  },
  3: {
    mix: { word: 0.6, verb: 0.2, phrase: 0.2 },
    writingMix: { word: 0.7, verb: 0.2, phrase: 0.1 },
    apraxiaMix: { word: 0.5, verb: 0.25, phrase: 0.25 },
    bands: [2, 5],
    idealBands: [3, 4],
    syllables: [1, 3],
    idealSyllables: [1, 3],
    phraseSyllables: 6,
    effort: 6,
    letters: 20,
  },
  4: {
    mix: { word: 0.6, sentence: 0.4 },
    readingMix: { word: 0.45, sentence: 0.4, text: 0.15 },
    writingMix: { word: 0.75, sentence: 0.25 },
    apraxiaMix: { word: 0.5, verb: 0.15, phrase: 0.15, sentence: 0.2 },
    bands: [1, 3],
    idealBands: [2, 2],
    syllables: [1, Infinity],
    idealSyllables: [2, 4],
    phraseSyllables: 9,
    effort: 14,
    letters: 50,
  },
  5: {
    mix: { word: 0.5, sentence: 0.5 },
    readingMix: { word: 0.35, sentence: 0.45, text: 0.2 },
    writingMix: { word: 0.65, sentence: 0.35 },
    apraxiaMix: { word: 0.5, verb: 0.1, phrase: 0.1, sentence: 0.3 },
    bands: [1, 3],
    idealBands: [1, 1],
    syllables: [1, Infinity],
    idealSyllables: [3, Infinity],
    phraseSyllables: Infinity,
    effort: Infinity,
    letters: Infinity,
  },
};

function levelOf({ difficulty }: ProposalContext): Level {
  return LEVELS[difficulty] ?? VERY_FAMILIAR;
}

export function ranksByArticulation({ patient, area }: ProposalContext): boolean {
  return patient.apraxia && area === 'speaking';
}

export function mixFor(context: ProposalContext): Mix {
  const level = levelOf(context);
  const special = {
    understanding: undefined,
    speaking: context.patient.apraxia ? level.apraxiaMix : undefined,
    reading: level.readingMix,
    writing: level.writingMix,
  }[context.area];
  return special ?? level.mix;
}

function distance(value: number, [least, most]: Range): number {
  return Math.max(0, least - value, value - most);
}

export function isTooLongToWrite(item: Item, context: ProposalContext): boolean {
  return context.area === 'writing' && item.text.length > levelOf(context).letters;
}

/** Whether the level table proposes such an item at all. */
export function suitsLevel(item: Item, context: ProposalContext): boolean {
  const level = levelOf(context);
  if (mixFor(context)[materialOf(item)] === undefined) {
    return false;
  }
  if (item.type !== 'word') {
    return true;
  }
  return (
    distance(item.frequencyBand, level.bands) === 0 &&
    distance(item.syllables, level.syllables) === 0 &&
    (item.wordClass !== 'adjective' || context.difficulty > 2)
  );
}

/** A picture shows a quality less plainly than a thing. */
const ADJECTIVE_MISFIT = 2;
const UNUSUAL_FORM_MISFIT = 2;
const UNUSUAL_SPELLING = /[-y]|\p{Lu}{2}/u;

/** The first levels want a plain singular, and in print no T-Shirt, CD or Handy. */
function isUnusualForm({ plural, text }: Item, { area, difficulty }: ProposalContext): boolean {
  const isInPrint = area === 'reading' || area === 'writing';
  return difficulty <= 2 && (plural || (isInPrint && UNUSUAL_SPELLING.test(text)));
}

/** How far an item is from its level's ideal, in steps of about one frequency band. */
export function levelMisfit(item: Item, context: ProposalContext): number {
  const level = levelOf(context);
  if (item.type === 'word') {
    // A verb is about as hard as a noun that is one band rarer.
    const band = item.frequencyBand - Number(item.wordClass === 'verb');
    return (
      distance(band, level.idealBands) +
      distance(item.syllables, level.idealSyllables) +
      (isUnusualForm(item, context) ? UNUSUAL_FORM_MISFIT : 0) +
      (item.wordClass === 'adjective' ? ADJECTIVE_MISFIT : 0)
    );
  }
  if (item.type === 'phrase') {
    return (5 - item.frequencyBand) * 0.5 + distance(item.syllables, [1, level.phraseSyllables]);
  }
  return Math.abs((item.level ?? context.difficulty) - context.difficulty) * 2;
}

export const effortOf = derived((item: Item) => articulationEffort(item));
const clustersOf = derived((item: Item) => clusterCount(item));

/** The part of the misfit that needs an item's sounds, and so is asked of few items. */
export function soundMisfit(item: Item, context: ProposalContext): number {
  if (ranksByArticulation(context)) {
    const words = item.text.split(' ').length;
    return Math.min(4, Math.max(0, effortOf(item) / words - levelOf(context).effort) * 0.5);
  }
  if (item.type !== 'word') {
    return 0;
  }
  if (context.difficulty === 1) {
    return Math.min(clustersOf(item), 2) * 1.5;
  }
  return context.difficulty >= 4 && item.syllables < 3 && clustersOf(item) === 0 ? 0.75 : 0;
}
