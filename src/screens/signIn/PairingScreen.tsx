import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { FailureNotice } from '../../components/common/FailureNotice';
import { ChooseLockStep } from '../../components/signIn/ChooseLockStep';
import { ConsentStep } from '../../components/signIn/ConsentStep';
import { SoundCheckStep } from '../../components/signIn/SoundCheckStep';
import { unlockAccount } from '../../services/account/account';
import { writeAppLock, type AppLock } from '../../services/account/appLock';
import type { SignedInUser } from '../../services/account/signedInUser';

interface PairingScreenProps {
  user: SignedInUser;
}

/** After the code: consent, the lock, a sound check. Interrupted, it starts again at the consent. */
export function PairingScreen({ user }: PairingScreenProps): ReactElement {
  const [consented, setConsented] = useState(false);
  const [lock, setLock] = useState<AppLock | null>(null);
  const finish = useMutation({
    mutationFn: (chosen: AppLock) => writeAppLock(user, chosen),
    onSuccess: () => unlockAccount(user),
  });

  if (!consented) {
    return <ConsentStep onDone={() => setConsented(true)} />;
  }
  if (!lock) {
    return <ChooseLockStep onDone={setLock} />;
  }
  return (
    <SoundCheckStep onDone={() => finish.mutate(lock)}>
      <FailureNotice error={finish.error} />
    </SoundCheckStep>
  );
}
