import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { isOpen, rightChoiceOf } from '../../../domain/exercise/step';
import { corner, palette, space } from '../../theme';
import { RoundBadge } from '../common/RoundBadge';
import { Tappable } from '../common/Tappable';
import type { TaskProps } from './taskProps';

const MARKS = {
  right: { icon: 'check-bold', color: palette.right, label: 'exercise.markedRight' },
  wrong: { icon: 'close-thick', color: palette.wrong, label: 'exercise.markedWrong' },
} as const;

interface ChoiceCardProps extends Pick<TaskProps, 'trial' | 'step'> {
  choice: string;
  label: string;
  onChoose: (choice: string) => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** One option of a choice, with its tick or cross once that is due. */
export function ChoiceCard({
  trial,
  step,
  choice,
  label,
  onChoose,
  style,
  children,
}: ChoiceCardProps): ReactElement {
  const { t } = useTranslation();
  const isSolution = !isOpen(step) && choice === rightChoiceOf(trial);
  const mark = isSolution ? MARKS.right : step.wrongChoices.includes(choice) ? MARKS.wrong : null;
  const isOut = !isSolution && (mark !== null || !isOpen(step));
  return (
    <Tappable
      aria-label={mark ? t(mark.label, { label }) : label}
      disabled={isOut || isSolution}
      onPress={() => onChoose(choice)}
      style={[styles.card, style, mark && { borderColor: mark.color }]}
    >
      <View style={[styles.content, isOut && styles.faded]}>{children}</View>
      {mark && (
        <View style={styles.mark}>
          <RoundBadge icon={mark.icon} size={56} fill={mark.color} />
        </View>
      )}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    borderWidth: 4,
    borderColor: palette.hairline,
    borderRadius: corner.card,
    backgroundColor: palette.card,
  },
  content: { flexGrow: 1, alignItems: 'stretch', justifyContent: 'center', padding: space.xs },
  faded: { opacity: 0.4 },
  mark: { position: 'absolute', top: space.xs, left: space.xs },
});
