import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { isOpen } from '../../../domain/exercise/step';
import { useKeys } from '../../hooks/useKeys';
import { usePageSize } from '../../hooks/usePageSize';
import { palette, space, typeSize } from '../../theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Row } from '../common/Row';
import { ChoiceCard } from './ChoiceCard';
import { useLiveTrial } from './liveTrial';
import { SCROLL_NOTICE_MS, stageStyles } from './stageStyles';
import type { TaskProps } from './taskProps';

const ANSWERS = [
  { choice: 'true', label: 'common.yes', icon: 'thumb-up', keys: ['1', 'j'] },
  { choice: 'false', label: 'common.no', icon: 'thumb-down', keys: ['2', 'n'] },
] as const;

function Question({ variant }: { variant: 'heading' | 'bold' }): ReactElement {
  return (
    <AppText aria-live="polite" variant={variant} centered>
      {useLiveTrial().trial.question?.prompt}
    </AppText>
  );
}

/** The text stays in view, at its scroll position, through all of its questions. */
export function TextQuestion({ trial, step, dispatch }: TaskProps): ReactElement {
  const { t } = useTranslation();
  const { wide } = usePageSize();
  const { item } = trial;
  const choose = (choice: string): void => dispatch({ type: 'chosen', choice });
  useKeys(key =>
    ANSWERS.forEach(
      ({ choice, keys }) => keys.some(shortcut => shortcut === key) && choose(choice),
    ),
  );

  return (
    <>
      <ScrollView
        tabIndex={0}
        nestedScrollEnabled
        persistentScrollbar
        scrollEventThrottle={SCROLL_NOTICE_MS}
        onScroll={() => dispatch({ type: 'touched' })}
        style={[stageStyles.panel, stageStyles.stretch, styles.page]}
        contentContainerStyle={styles.pageContent}
      >
        {item.title !== null && (
          <AppText variant="heading" headingLevel={2}>
            {item.title}
          </AppText>
        )}
        <AppText style={wide ? styles.wideText : styles.text}>{item.text}</AppText>
      </ScrollView>
      <View style={stageStyles.prompt}>
        <Question variant={wide ? 'heading' : 'bold'} />
      </View>
      <Row>
        {ANSWERS.map(({ choice, label, icon }) => (
          <ChoiceCard
            key={choice}
            trial={trial}
            step={step}
            choice={choice}
            label={t(label)}
            onChoose={choose}
            style={styles.answer}
          >
            <Row style={styles.answerContent}>
              {isOpen(step) && !step.wrongChoices.includes(choice) && (
                <Icon name={icon} size={34} color={palette.mutedInk} />
              )}
              <AppText variant="title">{t(label)}</AppText>
            </Row>
          </ChoiceCard>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  page: { minHeight: 150 },
  pageContent: {
    gap: space.s,
    padding: space.l,
    width: '100%',
    maxWidth: 860,
    alignSelf: 'center',
  },
  text: { lineHeight: 33 },
  wideText: { fontSize: typeSize.heading, lineHeight: 40 },
  answer: { minHeight: 72, borderColor: palette.outline },
  answerContent: { justifyContent: 'center' },
});
