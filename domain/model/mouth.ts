/** Mouth shapes that can be told apart from the front, named after a typical German sound. */
export const VISEMES = [
  'rest',
  'P',
  'M',
  'F',
  'T',
  'K',
  'N',
  'L',
  'S',
  'SCH',
  'R',
  'J',
  'I',
  'E',
  'A',
  'O',
  'U',
  'UE',
  'OE',
  'SCHWA',
] as const;
export type Viseme = (typeof VISEMES)[number];

export interface MouthCue {
  viseme: Viseme;
  startMs: number;
  endMs: number;
}

/** The mouth shapes of one synthesised utterance, in order, timed to its audio. */
export interface MouthTrack {
  durationMs: number;
  cues: MouthCue[];
}

/** A speech key's track is served as media under the same name. */
export function mouthTrackKey(speechKey: string): string {
  return speechKey.replace(/\.\w+$/, '.json');
}
