import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { ActionButton } from '../../components/common/ActionButton';
import { Loaded } from '../../components/common/Loaded';
import { NothingYet } from '../../components/common/NothingYet';
import { PageFrame } from '../../components/common/PageFrame';
import { RoundBadge } from '../../components/common/RoundBadge';
import { WithPatient } from '../../components/patients/WithPatient';
import { ReportBody } from '../../components/report/ReportBody';
import { printer } from '../../device/printer';
import { useToday } from '../../hooks/useToday';
import type { TherapistScreenProps } from '../../navigation/routes';
import { reportQuery } from '../../services/reports';

export function PatientReportScreen({
  navigation,
  route,
}: TherapistScreenProps<'PatientReport'>): ReactElement {
  const { t } = useTranslation();
  const { patientId } = route.params;
  const today = useToday();
  const query = useQuery(reportQuery(patientId, today));
  const printButton = Platform.OS === 'web' && (
    <ActionButton
      label={t('report.print')}
      icon="printer"
      iconOnly
      tone="soft"
      onPress={() => printer.print('')}
    />
  );
  return (
    <WithPatient patientId={patientId}>
      {({ pseudonym }) => (
        <PageFrame
          title={t('report.title', { pseudonym })}
          onBack={navigation.goBack}
          action={printButton}
          maxWidth={1100}
        >
          <Loaded query={query}>
            {report =>
              report.sessions.length === 0 ? (
                <NothingYet
                  picture={<RoundBadge icon="chart-bar" size={128} />}
                  title={t('report.empty')}
                  hint={t('report.emptyHint')}
                />
              ) : (
                <ReportBody report={report} pseudonym={pseudonym} today={today} />
              )
            }
          </Loaded>
        </PageFrame>
      )}
    </WithPatient>
  );
}
