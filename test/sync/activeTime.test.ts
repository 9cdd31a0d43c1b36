import { execFileSync } from 'node:child_process';

/** Seconds by day for a tap every 30 seconds. A process keeps its time zone, so Berlin gets its own. */
function practiceInBerlin(spans: [from: string, to: string][]): Record<string, number>[] {
  const script = `
    const { addActiveTime, wholeSecondsByDay } = require('./domain/exercise/activeTime');
    console.log(JSON.stringify(${JSON.stringify(spans)}.map(([from, to]) => {
      let msByDay = {};
      for (let at = Date.parse(from); at < Date.parse(to); at += 30000) {
        msByDay = addActiveTime(msByDay, at, at + 30000);
      }
      return wholeSecondsByDay(msByDay);
    })));`;
  const env = { ...process.env, TZ: 'Europe/Berlin' };
  return JSON.parse(
    execFileSync(process.execPath, ['--import', 'tsx', '-e', script], { env }).toString(),
  );
}

test('active time is split at local midnight, and both clock changes leave it true', () => {
  expect(
    practiceInBerlin([
      ['2027-01-03T23:54:50+01:00', '2027-01-04T00:04:50+01:00'],
      ['2027-03-28T01:55:00+01:00', '2027-03-28T03:05:00+02:00'],
      ['2027-10-31T02:55:00+02:00', '2027-10-31T02:05:00+01:00'],
      ['2027-10-31T23:59:00+01:00', '2027-11-01T00:01:00+01:00'],
    ]),
  ).toEqual([
    { '2027-01-03': 310, '2027-01-04': 290 },
    { '2027-03-28': 600 },
    { '2027-10-31': 600 },
    { '2027-10-31': 60, '2027-11-01': 60 },
  ]);
});
