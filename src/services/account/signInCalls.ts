import { Platform } from 'react-native';
import type { SignInAnswer } from '../../../domain/model/account';
import { Failure } from '../failure';
import { createOpenClient } from '../http/client';
import { acceptSignIn, deviceId } from './account';

export async function requestEmailCode(serverAddress: string, email: string): Promise<void> {
  await createOpenClient(serverAddress).post('/auth/therapist/code', { email });
}

export async function signInWithEmailCode(
  serverAddress: string,
  email: string,
  code: string,
  ownDevice: boolean,
): Promise<void> {
  const { data } = await createOpenClient(serverAddress).post<SignInAnswer>(
    '/auth/therapist/verify',
    { email, code },
  );
  await acceptSignIn(data, serverAddress, ownDevice);
}

export async function redeemInvite(serverAddress: string, inviteCode: string): Promise<void> {
  const { data } = await createOpenClient(serverAddress).post<SignInAnswer>(
    '/auth/patient/redeem',
    {
      inviteCode,
      deviceId: await deviceId(),
      deviceName: Platform.select({ ios: 'iPad / iPhone', android: 'Android', default: 'Browser' }),
    },
  );
  await acceptSignIn(data, serverAddress, true);
}

/** Rejects unless one of our servers answers at the address. */
export async function checkServer(serverAddress: string): Promise<void> {
  const { data } = await createOpenClient(serverAddress).get<{ serverId?: string }>('/health');
  if (!data.serverId) {
    throw new Failure('unreachable');
  }
}
