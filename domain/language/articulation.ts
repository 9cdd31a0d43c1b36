import type { Item } from '../model/item';
import { isSyllabicConsonant, isVowel, soundsOf } from './phonemes';

type Spoken = Pick<Item, 'text' | 'ipa' | 'syllables' | 'stress'>;

const AFFRICATE = /^(pf|ts|tʃ|dʒ)/;
/** Made with the lips, so they can be copied from a mouth. */
const LIP_SOUND = /^[mbp]$/;

const COST = { lipSound: 0.5, sound: 1, affricate: 2, cluster: 2.5, syllable: 1, lateStress: 2 };

/** Consonants that follow another within a syllable: 0 in Dose, 1 in Brot, 3 in Strumpf. */
function countClusters(sounds: readonly string[]): number {
  const runs = sounds
    .map(sound => (isVowel(sound) || isSyllabicConsonant(sound) ? ' ' : 'C'))
    .join('')
    .split(' ');
  return runs.reduce((sum, run, position) => {
    // Between two vowels a syllable break parts one pair, as in Lam-pe.
    const isInner = position > 0 && position < runs.length - 1;
    return sum + Math.max(0, run.length - (isInner ? 2 : 1));
  }, 0);
}

function soundsByWord({ text, ipa }: Spoken): string[][] {
  return (ipa ?? text).split(/\s+/).map(word => soundsOf({ text: word, ipa: ipa && word }));
}

export function clusterCount(item: Spoken): number {
  return soundsByWord(item).reduce((sum, sounds) => sum + countClusters(sounds), 0);
}

function soundCost(sound: string): number {
  if (AFFRICATE.test(sound)) {
    return COST.affricate;
  }
  return LIP_SOUND.test(sound) ? COST.lipSound : COST.sound;
}

/** How hard it is to say with apraxia of speech: Mama < Dose < Paket < Strumpf. */
export function articulationEffort(item: Spoken): number {
  const sounds = soundsByWord(item).reduce(
    (sum, word) =>
      sum + countClusters(word) * COST.cluster + word.reduce((all, s) => all + soundCost(s), 0),
    0,
  );
  const stress = (item.stress ?? 1) > 1 ? COST.lateStress : 0;
  return sounds + (item.syllables - 1) * COST.syllable + stress;
}
