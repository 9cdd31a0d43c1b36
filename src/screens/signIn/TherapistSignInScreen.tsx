import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailCodeForm } from '../../components/signIn/EmailCodeForm';
import { EmailForm } from '../../components/signIn/EmailForm';
import { SignInFrame } from '../../components/signIn/SignInFrame';

interface TherapistSignInScreenProps {
  serverAddress: string;
  onBack: () => void;
}

export function TherapistSignInScreen({
  serverAddress,
  onBack,
}: TherapistSignInScreenProps): ReactElement {
  const { t } = useTranslation();
  const [{ email, sent }, setRequest] = useState({ email: '', sent: false });
  return (
    <SignInFrame icon="clipboard-account" title={t('signIn.therapist.title')} onBack={onBack}>
      {sent ? (
        <EmailCodeForm
          serverAddress={serverAddress}
          email={email}
          onAgain={() => setRequest({ email, sent: false })}
        />
      ) : (
        <EmailForm
          serverAddress={serverAddress}
          email={email}
          onSent={address => setRequest({ email: address, sent: true })}
        />
      )}
    </SignInFrame>
  );
}
