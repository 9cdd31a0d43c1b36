import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignOutButton } from '../../components/account/SignOutButton';
import { ActionButton } from '../../components/common/ActionButton';
import { Card } from '../../components/common/Card';
import { FailureNotice } from '../../components/common/FailureNotice';
import { PageFrame } from '../../components/common/PageFrame';
import { DeletionRequest } from '../../components/patient/DeletionRequest';
import { fileExport } from '../../device/fileExport';
import { usePractice } from '../../hooks/usePractice';
import type { PatientScreenProps } from '../../navigation/routes';
import { fetchOwnData } from '../../services/privacy';

export function PatientOptionsScreen({
  navigation,
}: PatientScreenProps<'PatientOptions'>): ReactElement {
  const { t } = useTranslation();
  const { sync } = usePractice();
  const download = useMutation({
    mutationFn: async () => {
      await sync();
      await fileExport.offer(
        t('patient.options.exportFile'),
        await fetchOwnData(),
        'application/json',
      );
    },
  });
  return (
    <PageFrame title={t('patient.options.title')} onBack={navigation.goBack} maxWidth={640}>
      <Card>
        <ActionButton
          label={t('patient.sources.title')}
          icon="information-outline"
          tone="outline"
          onPress={() => navigation.navigate('Sources')}
        />
        <SignOutButton />
      </Card>
      <Card title={t('signIn.consent.title')}>
        <ActionButton
          label={t('patient.options.export')}
          icon="download"
          tone="outline"
          busy={download.isPending}
          onPress={download.mutate}
        />
        <FailureNotice error={download.error} />
        <DeletionRequest />
      </Card>
    </PageFrame>
  );
}
