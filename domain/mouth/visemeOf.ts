import type { Viseme } from '../model/mouth';

/** IPA letters by the shape they show, with the variants that loan words and the synthesiser use. */
const SOUNDS: [Viseme, string][] = [
  ['P', 'pb'],
  ['M', 'mɱ'],
  ['F', 'fvʋ'],
  ['T', 'tdθð'],
  ['K', 'kɡgŋ'],
  ['N', 'nɲ'],
  ['L', 'lɫ'],
  ['S', 'sz'],
  ['SCH', 'ʃʒ'],
  ['R', 'ʁʀrɹxχ'],
  ['J', 'jç'],
  ['I', 'iɪ'],
  ['E', 'eɛæ'],
  ['A', 'aɑʌ'],
  ['O', 'oɔɒ'],
  ['U', 'uʊw'],
  ['UE', 'yʏ'],
  ['OE', 'øœ'],
  // ɾ is how the synthesiser writes the r of "Uhr", which is spoken as a vowel.
  ['SCHWA', 'əɐɜɾ'],
];

const VISEME_BY_LETTER = new Map(
  SOUNDS.flatMap(([viseme, letters]) => [...letters].map(letter => [letter, viseme] as const)),
);

/** "eu" ends with the lips spread, however it is transcribed. */
const EU = /ɔ[øʏy]/g;

/**
 * The mouth shapes of one sound in IPA: two for a diphthong or an affricate, and none for a sound
 * that has no shape of its own (h, the glottal stop).
 */
export function visemesOf(sound: string): Viseme[] {
  // Nasal vowels lose their tilde here, while ç keeps its cedilla.
  const letters = sound
    .normalize('NFD')
    .replace(/\u0303/g, '')
    .normalize('NFC')
    .replace(EU, 'ɔɪ');
  return [...letters].flatMap(letter => VISEME_BY_LETTER.get(letter) ?? []);
}
