import { withArticle, type Item } from '../model/item';
import { derivedInIndex } from './derived';
import { isOwn } from './names';

/**
 * An own word that only puts a private photo on a library word keeps that word's pronunciation,
 * example, recording and mouth video, as far as it has none of its own.
 */
export const withBorrowedVoice = derivedInIndex((item, index): Item => {
  const word = isOwn(item) ? index.byId.get(item.relations.broader[0] ?? '') : undefined;
  if (!word || withArticle(word) !== withArticle(item)) {
    return item;
  }
  const { ipa, speechKey, articleSpeechKey, example, exampleSpeechKey } = word;
  const { audioKey, recordingHasArticle } = item.audioKey === null ? word : item;
  return {
    ...item,
    ...{ ipa, speechKey, articleSpeechKey, example, exampleSpeechKey },
    audioKey,
    recordingHasArticle,
    videoKey: item.videoKey ?? word.videoKey,
  };
});
