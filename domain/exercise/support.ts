import { withArticle, type Item } from '../model/item';
import { HIGHEST_LEVEL, type Area } from '../model/practiceSet';

const LAST_TILE_LEVEL = 2;

/** Something to say, with the voices that can say it. */
export interface Utterance {
  text: string;
  recordingKey: string | null;
  speechKey: string;
}

export type ModelForm = 'plain' | 'withArticle' | 'sentence';

/** What a level gives without being asked. None of it is recorded as help. */
export interface Support {
  modelForm: ModelForm;
  /** The answer as it is shown and spoken. */
  model: Utterance;
  /** The model is heard before the answer, so hearing it again is part of the task. */
  playsFirst: boolean;
  showsMouth: boolean;
  showsFirstLetter: boolean;
  showsWordToCopy: boolean;
  showsLetterCount: boolean;
  keepsRightLetters: boolean;
}

export function usesTiles(difficulty: number): boolean {
  return difficulty <= LAST_TILE_LEVEL;
}

function modelOf(item: Item, speakingLevel: number): Pick<Support, 'modelForm' | 'model'> {
  const { audioKey, recordingHasArticle, articleSpeechKey, example, exampleSpeechKey } = item;
  if (speakingLevel === 5 && item.type === 'word' && example && exampleSpeechKey) {
    return {
      modelForm: 'sentence',
      model: { text: example, recordingKey: null, speechKey: exampleSpeechKey },
    };
  }
  if (speakingLevel >= 4 && articleSpeechKey) {
    const recordingKey = recordingHasArticle ? audioKey : null;
    return {
      modelForm: 'withArticle',
      model: { text: withArticle(item), recordingKey, speechKey: articleSpeechKey },
    };
  }
  // The drawn mouth follows the synthesised audio, so that must say what the recording says.
  const speechKey = (recordingHasArticle && articleSpeechKey) || item.speechKey;
  return { modelForm: 'plain', model: { text: item.text, recordingKey: audioKey, speechKey } };
}

export function supportFor(area: Area, difficulty: number, item: Item): Support {
  const speaking = area === 'speaking' ? difficulty : 0;
  const writing = area === 'writing' ? difficulty : 0;
  // No picture settles the exact wording of a phrase or sentence, so they are dictated.
  const dictated = area === 'writing' && item.type !== 'word';
  return {
    ...modelOf(item, speaking),
    playsFirst: area === 'understanding' || speaking === 1 || dictated,
    showsMouth: speaking === 1,
    showsFirstLetter: speaking === 2,
    showsWordToCopy: writing === 1,
    showsLetterCount: writing === 3,
    keepsRightLetters: writing !== HIGHEST_LEVEL,
  };
}
