import { lightFormat } from 'date-fns/lightFormat';

export function dateText(moment: Date | string | number): string {
  return lightFormat(moment, 'dd.MM.yyyy');
}
