import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { starWeek } from '../../../domain/progress/stars';
import { StarWeek } from '../../components/charts/StarWeek';
import { Card } from '../../components/common/Card';
import { PageFrame } from '../../components/common/PageFrame';
import { Instruction } from '../../components/patient/Instruction';
import { usePracticeSnapshot } from '../../hooks/usePractice';
import { useToday } from '../../hooks/useToday';
import type { PatientScreenProps } from '../../navigation/routes';

export function MyProgressScreen({ navigation }: PatientScreenProps<'MyProgress'>): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const { sessions } = usePracticeSnapshot();
  return (
    <PageFrame title={t('patient.progress')} onBack={navigation.goBack}>
      <Instruction icon="chart-bar" say="progress" />
      <Card title={t('progress.thisWeek')}>
        <StarWeek days={starWeek(sessions, today)} today={today} />
      </Card>
    </PageFrame>
  );
}
