import { type Ref, useEffect, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

interface VideoProps {
  ref?: Ref<unknown>;
  source?: { uri?: string };
  paused?: boolean;
  testID?: string;
  onLoad?(event: { duration: number }): void;
  onEnd?(): void;
}

export const playedVideos: string[] = [];

const doNothing = () => undefined;

/** Loads and, unless paused, finishes at once. */
export default function Video(props: VideoProps) {
  const { ref, source, paused, testID } = props;
  const uri = source?.uri;
  const latest = useRef(props);
  latest.current = props;

  useImperativeHandle(ref, () => ({ seek: doNothing, pause: doNothing, resume: doNothing }));
  useEffect(() => latest.current.onLoad?.({ duration: 0.5 }), [uri]);
  useEffect(() => {
    if (uri && !paused) {
      playedVideos.push(uri);
      latest.current.onEnd?.();
    }
  }, [uri, paused]);

  return <View testID={testID} />;
}
