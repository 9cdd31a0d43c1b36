const NUCLEUS = /eau|[ae][iy]|oy|[aeä]u|ie|aa|ee|oo|ou|[aeiouyäöüéèêàâ]/g;

/** Respellings, after which each match of NUCLEUS is one spoken syllable. */
const RESPELLINGS: [RegExp, string][] = [
  [/qu/g, 'kw'],
  [/^y(?=[aeiou])/, 'j'],
  // Vowels that only look like one sound: Muse-um, Feri-en, ge-impft.
  [/(e|ä)(ums?)$/, '$1-$2'],
  [/([aeiouy].*[lnrstz]i)(en)$/, '$1-$2'],
  [/^(be|ge)(?=imp|inh|irr|urt|url|unr|ein|end|erd|ehr|eil|eig)/, '$1-'],
  // An i before another vowel is a glide: Sta-tion, Mil-lion.
  [/(t|s|ll|g|n)i(?=on|ös)/g, '$1j'],
  // Umlauts typed as ae, oe and ue.
  [/(^|[^aeiouäq])([aou])e(?=[^aeiou])(?!ll|tt)/g, '$1$2'],
];

const ONES = [1, 1, 1, 1, 1, 1, 1, 2, 1, 1, 1, 1, 1];

function numberSyllables(value: number): number {
  if (value <= 12) {
    return ONES[value] ?? 1;
  }
  if (value < 100) {
    return value < 20 || value % 10 === 0 ? 2 : numberSyllables(value % 10) + 3;
  }
  const unit = value < 1000 ? 100 : 1000;
  const rest = value % unit;
  return numberSyllables(Math.floor(value / unit)) + 2 + (rest > 0 ? numberSyllables(rest) : 0);
}

const LONGEST_NUMBER = 6;

function wordSyllables(word: string): number {
  if (/^\d/.test(word)) {
    return word.length > LONGEST_NUMBER ? word.length : numberSyllables(Number(word));
  }
  const spelling = RESPELLINGS.reduce(
    (letters, [pattern, replacement]) => letters.replace(pattern, replacement),
    word.toLowerCase(),
  );
  // Without a vowel it is spelt out, like Lkw.
  return spelling.match(NUCLEUS)?.length ?? word.length;
}

/** The spoken syllables of any German text, estimated from its spelling; at least 1. */
export function countSyllables(text: string): number {
  const words =
    text
      .normalize('NFC')
      .replace(/['’\p{Cf}]/gu, '')
      .match(/\p{L}+|\d+/gu) ?? [];
  return Math.max(
    1,
    words.reduce((sum, word) => sum + wordSyllables(word), 0),
  );
}
