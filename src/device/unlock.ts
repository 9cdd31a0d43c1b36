import { Platform } from 'react-native';
import {
  ACCESSIBLE,
  ACCESS_CONTROL,
  STORAGE_TYPE,
  getGenericPassword,
  hasGenericPassword,
  isPasscodeAuthAvailable,
  setGenericPassword,
} from 'react-native-keychain';
import type { DeviceUnlock } from './types';

/** Android offers "biometrics or passcode" from this version on. */
const FIRST_ANDROID_API = 30;

// The entry holds no secret: being allowed to touch it is the proof.
const GATE = {
  service: 'de.sprachweg.app.unlock',
  accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
};

export const unlock: DeviceUnlock = {
  async isAvailable() {
    if (Platform.OS === 'android' && Platform.Version < FIRST_ANDROID_API) {
      return false;
    }
    return isPasscodeAuthAvailable().catch(() => false);
  },

  async confirm(title) {
    const options = { ...GATE, authenticationPrompt: { title } };
    try {
      // Without a passcode on the device there is nobody to ask.
      if (!(await unlock.isAvailable())) {
        return false;
      }
      if (!(await hasGenericPassword({ service: GATE.service }))) {
        await setGenericPassword('gate', 'gate', {
          ...options,
          accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
          storage: STORAGE_TYPE.AES_GCM,
        });
      }
      return (await getGenericPassword(options)) !== false;
    } catch {
      return false;
    }
  },
};
