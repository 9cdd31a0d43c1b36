import type { ReactElement } from 'react';
import { ItemPicture } from '../common/ItemPicture';
import { BigPlayButton } from './BigPlayButton';
import { ListenButtons } from './ListenButtons';
import { MouthPanel, type MouthPanelProps } from './mouth/MouthPanel';
import { PictureChoice } from './PictureChoice';
import { SpeakingTask } from './SpeakingTask';
import { stageStyles } from './stageStyles';
import { TextQuestion } from './TextQuestion';
import { WritingTask } from './WritingTask';

/** The middle of the screen. In speaking the mouth joins the picture; elsewhere it takes the task's place. */
export function TaskStage({ videoUri, onVideoError, ...task }: MouthPanelProps): ReactElement {
  const { trial, step, audio } = task;
  if (step.phase === 'skipped') {
    return <ItemPicture photoKey={null} style={stageStyles.stretch} />;
  }
  if (audio.blocked && !step.heard) {
    return <BigPlayButton onPress={() => audio.play()} />;
  }
  const mouth = audio.mouthOpen ? (
    <MouthPanel {...task} videoUri={videoUri} onVideoError={onVideoError} />
  ) : null;
  if (trial.task === 'speak') {
    return <SpeakingTask {...task} mouth={mouth} />;
  }
  if (mouth) {
    return (
      <>
        {mouth}
        <ListenButtons audio={audio} />
      </>
    );
  }
  switch (trial.task) {
    case 'pickPicture':
      return <PictureChoice {...task} />;
    case 'answerQuestion':
      return <TextQuestion key={trial.item.id} {...task} />;
    default:
      return <WritingTask {...task} />;
  }
}
