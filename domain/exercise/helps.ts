import type { Help } from '../model/session';
import type { Area } from '../model/practiceSet';
import type { Trial } from './trials';

/** The helps that can add something to a trial. `hasMouth`: a video, or the drawn mouth. */
export function helpsFor({ task, item, support }: Trial, area: Area, hasMouth: boolean): Help[] {
  if (task === 'unplayable') {
    return [];
  }
  const isWritten = area === 'reading' || support.showsWordToCopy;
  const applies: [Help, boolean][] = [
    ['video', hasMouth],
    ['audio', !support.playsFirst],
    ['firstLetter', !isWritten && !support.showsFirstLetter],
    ['syllables', item.type === 'word' || item.type === 'phrase'],
  ];
  return applies.filter(([, applied]) => applied).map(([help]) => help);
}
