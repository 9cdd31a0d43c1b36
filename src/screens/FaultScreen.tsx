import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FailureNotice } from '../components/common/FailureNotice';
import { PageFrame } from '../components/common/PageFrame';

interface FaultScreenProps {
  error: unknown;
  onRetry: () => void;
}

export function FaultScreen({ error, onRetry }: FaultScreenProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PageFrame title={t('common.appName')} maxWidth={600}>
      <FailureNotice error={error} onRetry={onRetry} />
    </PageFrame>
  );
}
