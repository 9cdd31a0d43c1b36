export * from '../../../node_modules/react-native-keychain/src/enums';

interface Options {
  service: string;
  accessible?: string;
  accessControl?: string;
}

export const keychain = {
  entries: new Map<
    string,
    Options & { username: string; password: string; isInvalidated?: boolean }
  >(),
  hasPasscode: false,
  ownerConfirms: true,
};

export const isPasscodeAuthAvailable = async () => keychain.hasPasscode;
export const hasGenericPassword = async ({ service }: Options) => keychain.entries.has(service);

export async function setGenericPassword(username: string, password: string, options: Options) {
  keychain.entries.set(options.service, { ...options, username, password });
  return { service: options.service };
}

export async function getGenericPassword({ service }: Options) {
  const entry = keychain.entries.get(service);
  if (entry?.accessControl && !keychain.ownerConfirms) {
    throw Object.assign(new Error('Canceled'), { code: 'E_AUTH_CANCELED' });
  }
  if (entry?.isInvalidated) {
    throw Object.assign(new Error('Invalidated'), { code: 'E_AUTH_INVALIDATED' });
  }
  return entry ?? false;
}

export async function resetGenericPassword({ service }: Options) {
  keychain.entries.delete(service);
  return true;
}
