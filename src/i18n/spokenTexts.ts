import { spoken } from './de/spoken';
import { i18next } from './index';

export type SpokenKey = keyof typeof spoken;

export function spokenInterfaceTexts(): string[] {
  return (Object.keys(spoken) as SpokenKey[]).map(key => i18next.t(`spoken.${key}`));
}
