import { createObservable } from '../observable';
import type { SignedInUser } from './signedInUser';

export type SignOutCause = 'expired' | 'gone' | 'idle';

export type AccountState =
  | { stage: 'starting' }
  | { stage: 'broken'; error: unknown }
  | { stage: 'signedOut'; serverAddress: string | null; cause: SignOutCause | null }
  | { stage: 'pairing' | 'locked' | 'active'; user: SignedInUser };

export const accountState = createObservable<AccountState>({ stage: 'starting' });
