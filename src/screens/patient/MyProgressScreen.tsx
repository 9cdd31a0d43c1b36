import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { starWeek, wholeMinutes } from '../../../domain/progress/stars';
import { weeksByArea } from '../../../domain/progress/tally';
import { AreaCharts } from '../../components/charts/AreaCharts';
import { StarWeek } from '../../components/charts/StarWeek';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { PageFrame } from '../../components/common/PageFrame';
import { RoundBadge } from '../../components/common/RoundBadge';
import { flex, Row } from '../../components/common/Row';
import { Instruction } from '../../components/patient/Instruction';
import { usePracticeSnapshot } from '../../hooks/usePractice';
import { useToday } from '../../hooks/useToday';
import type { PatientScreenProps } from '../../navigation/routes';

export function MyProgressScreen({ navigation }: PatientScreenProps<'MyProgress'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { sessions, history } = usePracticeSnapshot();
  const seconds = sessions.reduce(
    (sum, { activeSeconds }) => sum + activeSeconds,
    history.earlierSeconds,
  );
  return (
    <PageFrame title={t('patient.progress')} onBack={navigation.goBack}>
      <Instruction icon="chart-bar" say="progress" />
      <Card title={t('progress.thisWeek')}>
        <StarWeek days={starWeek(sessions, today)} today={today} />
      </Card>
      <Card title={t('progress.total')}>
        <Row>
          <RoundBadge icon="clock-outline" size={64} />
          <AppText variant="title" style={flex.fill}>
            {t('common.minutes', { count: wholeMinutes(seconds) })}
          </AppText>
        </Row>
      </Card>
      <AreaCharts weeks={weeksByArea(sessions, today)} titleOf={area => t(`areas.${area}`)} />
    </PageFrame>
  );
}
