import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { helpsFor } from '../../../domain/exercise/helps';
import { trialAt, type Run } from '../../../domain/exercise/run';
import { isOpen } from '../../../domain/exercise/step';
import type { PatientSettings } from '../../../domain/model/patient';
import { HELPS, type Help } from '../../../domain/model/session';
import { useFocusOn } from '../../hooks/useFocusOn';
import { useMediaUri } from '../../hooks/useMediaUri';
import { usePageSize } from '../../hooks/usePageSize';
import type { Runner } from '../../services/practice/runner';
import { areaLook, space } from '../../theme';
import { flex } from '../common/Row';
import { Instruction } from '../patient/Instruction';
import { ExerciseBar } from './ExerciseBar';
import { HelpBar } from './HelpBar';
import { instructionFor, taskSentence } from './instructionFor';
import { NextPictures } from './NextPictures';
import { SCROLL_NOTICE_MS } from './stageStyles';
import { TaskActions } from './TaskActions';
import { TaskStage } from './TaskStage';
import type { TaskProps } from './taskProps';
import { useTrialAudio, type MouthKind } from './useTrialAudio';

/** Below this height, as with a keyboard open, the controls scroll along instead of covering the task. */
const CRAMPED_HEIGHT = 520;
const ONE_ROW_FOOTER_WIDTH = 900;

interface TrialViewProps {
  runner: Runner;
  run: Run;
  patient: PatientSettings;
}

export function TrialView({ runner, run, patient }: TrialViewProps): ReactElement {
  const { t } = useTranslation();
  const { width } = usePageSize();
  const [cramped, setCramped] = useState(false);
  const { set, trials, dispatch } = runner;
  const { position, step } = run;
  const trial = trialAt(trials, position);

  // A video that this device cannot play counts as missing.
  const [brokenKey, setBrokenKey] = useState<string | null>(null);
  const { videoKey } = trial.item;
  const videoUri = useMediaUri(videoKey === brokenKey ? null : videoKey);
  const hasVideo = videoUri !== null && trial.support.modelForm !== 'sentence';
  const mouth: MouthKind = hasVideo
    ? 'video'
    : patient.mouthAnimation && trial.item.type !== 'text'
      ? 'drawn'
      : null;
  const audio = useTrialAudio(runner, run, trial, mouth, t(`spoken.${taskSentence(trial)}`));
  const instruction = useFocusOn(
    isOpen(step) && trial.task !== 'type' && trial.task !== 'speak' && trial.key,
  );
  const task: TaskProps = { trial, step, audio, dispatch };

  // The help bar keeps its props from tap to tap, and so is not drawn again.
  const latestAudio = useRef(audio);
  latestAudio.current = audio;
  const giveHelp = useCallback(
    (help: Help) => {
      dispatch({ type: 'helpUsed', help });
      if (help === 'video') {
        latestAudio.current.openMouth();
      } else if (help === 'audio') {
        latestAudio.current.play();
      }
    },
    [dispatch],
  );
  const helpNames =
    step.phase === 'skipped' ? '' : helpsFor(trial, set.area, mouth !== null).join();
  const helps = useMemo(() => HELPS.filter(help => helpNames.includes(help)), [helpNames]);

  const inOneRow = width >= ONE_ROW_FOOTER_WIDTH;
  const footer = (
    <View style={[styles.footer, inOneRow && styles.footerRow]}>
      <HelpBar
        helps={helps}
        leadsWithMouth={patient.apraxia && set.area === 'speaking'}
        onHelp={giveHelp}
        style={inOneRow && flex.fill}
      />
      <TaskActions {...task} style={inOneRow && flex.fill} />
    </View>
  );
  const noteInteraction = (): void => dispatch({ type: 'touched' });

  return (
    <View
      style={flex.fill}
      onLayout={({ nativeEvent }) => setCramped(nativeEvent.layout.height < CRAMPED_HEIGHT)}
      onPointerDown={noteInteraction}
    >
      <ExerciseBar
        name={set.name}
        color={areaLook[set.area].color}
        position={position}
        total={trials.length}
        dispatch={dispatch}
      />
      <ScrollView
        keyboardShouldPersistTaps="always"
        scrollEventThrottle={SCROLL_NOTICE_MS}
        onScroll={noteInteraction}
        contentContainerStyle={flex.grow}
      >
        <View style={styles.stage}>
          <Instruction
            ref={instruction}
            {...instructionFor(set.area, trial, step, audio.blocked)}
          />
          <TaskStage
            {...task}
            videoUri={hasVideo ? videoUri : null}
            onVideoError={() => setBrokenKey(videoKey)}
          />
        </View>
        {cramped && footer}
      </ScrollView>
      {!cramped && footer}
      <NextPictures trial={trials[position + 1]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, gap: space.s, paddingHorizontal: space.m, paddingVertical: space.xs },
  footer: {
    gap: space.s,
    paddingHorizontal: space.m,
    paddingTop: space.xs,
    paddingBottom: space.m,
  },
  footerRow: { flexDirection: 'row', gap: space.xl },
});
