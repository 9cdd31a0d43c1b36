import { mediaKeysOf } from '../../../domain/exercise/trials';
import type { PlayableSet } from '../../../domain/model/practiceSet';
import { spokenInterfaceTexts } from '../../i18n/spokenTexts';
import { interfaceSpeech } from '../audio/interfaceSpeech';
import { TONE_KEYS } from '../audio/tones';
import { failureCode } from '../failure';
import type { MediaCache } from '../media/mediaCache';

/** Leaves a lane free for whatever a screen asks for meanwhile. */
const PARALLEL_DOWNLOADS = 3;

export interface DownloadProgress {
  done: number;
  total: number;
}

/** Makes the device hold exactly the files that these sets and the spoken instructions need. */
export async function keepMediaOffline(
  media: MediaCache,
  sets: readonly PlayableSet[],
  onProgress: (progress: DownloadProgress) => void,
): Promise<void> {
  const instructions = spokenInterfaceTexts().map(interfaceSpeech);
  const setKeys = new Set(sets.flatMap(mediaKeysOf));
  const wanted = new Set([
    ...setKeys,
    ...instructions.map(({ speechKey }) => speechKey),
    ...TONE_KEYS,
  ]);
  const stored = new Set(await media.storedKeys());
  await Promise.all([...stored].filter(key => !wanted.has(key)).map(media.remove));

  const queue = [...setKeys].filter(key => !stored.has(key));
  const progress = { done: 0, total: queue.length };
  async function work(): Promise<void> {
    for (let key = queue.shift(); key !== undefined; key = queue.shift()) {
      await media.download(key).catch((error: unknown) => {
        // One file that the server lacks must not hold up the others.
        if (['unreachable', 'storage', 'signed_out', 'unauthorized'].includes(failureCode(error))) {
          queue.length = 0;
          throw error;
        }
      });
      progress.done++;
      onProgress({ ...progress });
    }
  }
  const outcomes = await Promise.allSettled(Array.from({ length: PARALLEL_DOWNLOADS }, work));
  const failed = outcomes.find(
    (outcome): outcome is PromiseRejectedResult => outcome.status === 'rejected',
  );
  if (failed) {
    throw failed.reason;
  }
  for (const { speechKey, speechPath } of instructions.filter(
    instruction => !stored.has(instruction.speechKey),
  )) {
    await media.download(speechKey, speechPath);
  }
}
