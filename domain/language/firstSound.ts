import type { Item } from '../model/item';
import { soundsOf } from './phonemes';
import { withoutArticle } from './spelling';

/** Sounds that German writes otherwise than their IPA letter; the first match counts. */
const SPELLINGS: [RegExp, string][] = [
  [/^a[ɪi]/, 'Ei'],
  [/^a[ʊu]/, 'Au'],
  [/^ɔ[ɪʏy]/, 'Eu'],
  [/^pf/, 'Pf'],
  [/^ts/, 'Z'],
  [/^tʃ/, 'Tsch'],
  [/^dʒ/, 'Dsch'],
  [/^[ʃʒ]/, 'Sch'],
  [/^[çxχ]/, 'Ch'],
  [/^[ɑɐã]/, 'A'],
  [/^[ɛəæ]/, 'E'],
  [/^ɪ/, 'I'],
  [/^ɔ/, 'O'],
  [/^ʊ/, 'U'],
  [/^[øœ]/, 'Ö'],
  [/^[yʏ]/, 'Ü'],
  [/^[ʁʀɹ]/, 'R'],
  [/^ɡ/, 'G'],
  [/^v/, 'W'],
  [/^z/, 'S'],
];

const START_LENGTH = 12;

/** The first sound in its usual spelling: F for Vogel, Sch for Stuhl. Empty where there is none. */
export function firstSound({ text, ipa }: Pick<Item, 'text' | 'ipa'>): string {
  const [sound = ''] = soundsOf({
    text: withoutArticle(text).slice(0, START_LENGTH),
    ipa: ipa && ipa.slice(0, START_LENGTH),
  });
  return SPELLINGS.find(([pattern]) => pattern.test(sound))?.[1] ?? sound.charAt(0).toUpperCase();
}
