import type { AxiosInstance } from 'axios';
import { accountState } from './accountState';
import type { SignedInUser } from './signedInUser';

// A screen may render once more while it is being taken down; that user's client is closed by then.
let latest: SignedInUser | null = null;

accountState.subscribe(() => {
  const state = accountState.get();
  latest = 'user' in state ? state.user : latest;
});

/** For screens behind the sign-in. Work that outlives a screen keeps the user it started with. */
export function currentUser(): SignedInUser {
  if (!latest) {
    throw new Error('Nobody has signed in');
  }
  return latest;
}

export function api(): AxiosInstance {
  return currentUser().client;
}
