const PHONEME = /(?:a[ɪʊiu]\u032f?|ɔ[ɪʏy]\u032f?|pf|ts|tʃ|dʒ|\p{L})[\p{M}ːˑ]*/gu;
/** Stress marks, tie bars, the glottal stop and sounds that may be left out. */
const NOT_A_SOUND = /[ˈˌʔ\u035c\u0361]|\([^)]*\)/gu;
const VOWEL = /^[aɑɐeɛəiɪoɔuʊyʏøœæʌɒãõẽ]/u;
const SYLLABIC = /[\u0329\u030d]/u;

/**
 * The sounds of a German transcription. A diphthong or an affricate (pf, ts, tʃ, dʒ) is one,
 * and each keeps its length mark and diacritics: "ˈapfl̩" gives a, pf, l̩.
 */
function splitPhonemes(ipa: string): string[] {
  // A stress mark or glottal stop parts two sounds that would otherwise be read as one.
  return (
    ipa
      .normalize('NFC')
      .replace(/[\u035c\u0361]/gu, '')
      .replace(NOT_A_SOUND, ' ')
      .match(PHONEME) ?? []
  );
}

export function isVowel(phoneme: string): boolean {
  return VOWEL.test(phoneme);
}

/** A consonant that carries a syllable, like the l of Apfel. */
export function isSyllabicConsonant(phoneme: string): boolean {
  return SYLLABIC.test(phoneme);
}

/** Applied in order; capitals stand for finished sounds, so that later rules leave them alone. */
const SOUND_RULES: [RegExp, string][] = [
  [/tsch/g, 'Tʃ'],
  [/sch|\bs(?=[pt])/g, 'ʃ'],
  [/chs|x/g, 'KS'],
  [/ch/g, 'X'],
  [/ck|c/g, 'K'],
  [/qu/g, 'KV'],
  [/ph|v/g, 'F'],
  [/w/g, 'V'],
  [/tz|z/g, 'TS'],
  [/th|dt/g, 'T'],
  [/ng/g, 'ŋ'],
  [/ß/g, 'S'],
  [/([aeiouäöü])h(?![aiou])/g, '$1'],
  [/[ae][iy]/g, 'Aɪ\u032f'],
  [/[eä]u/g, 'ɔɪ\u032f'],
  [/au/g, 'Aʊ\u032f'],
  [/ie/g, 'Iː'],
  [/er\b/g, 'ɐ'],
  [/e\b/g, 'ə'],
  [/([a-z])\1/g, '$1'],
  [/ä/g, 'ɛ'],
  [/ö/g, 'ø'],
  [/ü/g, 'y'],
  [/r/g, 'ʁ'],
  [/g/g, 'ɡ'],
];

/** The sounds of a wording: from its transcription, or else estimated from its spelling. */
export function soundsOf({ text, ipa }: { text: string; ipa: string | null }): string[] {
  if (ipa !== null) {
    return splitPhonemes(ipa);
  }
  const estimate = SOUND_RULES.reduce(
    (spelling, [letters, sound]) => spelling.replace(letters, sound),
    text.normalize('NFC').toLowerCase(),
  );
  return splitPhonemes(estimate.toLowerCase());
}
