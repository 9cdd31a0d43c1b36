import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MouthTrack } from '../../../../domain/model/mouth';

export interface MouthPlayback {
  /** `Date.now()` when the sound began. */
  startedAt: number;
  rate: number;
  /** The length of the sound at normal speed; it differs from the track's for a recording. */
  durationMs: number | null;
}

interface AnimatedMouthProps {
  track: MouthTrack | null;
  /** Null while nothing is said. */
  playback: MouthPlayback | null;
  label: string;
}

/** Fills its parent. */
export function AnimatedMouth({ label }: AnimatedMouthProps): ReactElement {
  return <View accessible role="img" aria-label={label} style={StyleSheet.absoluteFill} />;
}
