import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePageSize } from '../../hooks/usePageSize';
import { space } from '../../theme';
import { AppText } from '../common/AppText';
import { AnswerText } from './AnswerText';
import { CuePicture } from './CuePicture';
import { Hints } from './Hints';
import { ListenButtons } from './ListenButtons';
import { stageStyles } from './stageStyles';
import type { TaskProps } from './taskProps';

interface SpeakingTaskProps extends TaskProps {
  mouth: ReactElement | null;
}

export function SpeakingTask({ mouth, ...task }: SpeakingTaskProps): ReactElement {
  const { t } = useTranslation();
  const { width, height } = usePageSize();
  const { trial, step, audio } = task;
  const { item, support } = trial;
  const isRevealed = step.phase !== 'asking';
  const sideBySide = width > height * 0.7;
  return (
    <>
      <View style={[styles.pictures, sideBySide && styles.sideBySide]}>
        <CuePicture item={item} showsSituation={!mouth} style={sideBySide && styles.share} />
        {mouth && <View style={[styles.mouth, sideBySide && styles.share]}>{mouth}</View>}
      </View>
      <View style={stageStyles.prompt}>
        {isRevealed && support.modelForm === 'sentence' && (
          <AppText variant="muted" centered>
            {t('exercise.example')}
          </AppText>
        )}
        {isRevealed && <AnswerText text={support.model.text} />}
        <Hints {...task} />
      </View>
      {!mouth && support.playsFirst && <ListenButtons audio={audio} />}
    </>
  );
}

const styles = StyleSheet.create({
  pictures: { flexGrow: 1, gap: space.s },
  sideBySide: { flexDirection: 'row' },
  share: { flexBasis: 0 },
  mouth: { flexGrow: 2 },
});
