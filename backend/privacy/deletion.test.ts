import { sql } from 'kysely';
import { mkdir, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS } from '../clock';
import { backUp, restore } from '../operations/backup';
import { practiceOf, setScene, type Scene } from '../testing/scene';
import { serverPerTest } from '../testing/serverPerTest';
import { removePatientRows } from './deletion';

const server = serverPerTest();

/** Every table's rows, and every file's name and bytes. */
async function everythingStored(): Promise<string> {
  const { db, config } = server().services;
  const parts = [];
  for (const { name } of await db.introspection.getTables()) {
    parts.push(JSON.stringify((await sql`select * from ${sql.table(name)}`.execute(db)).rows));
  }
  for (const file of await readdir(config.dataDir, { recursive: true, withFileTypes: true })) {
    parts.push(
      file.name,
      file.isFile() ? await readFile(join(file.parentPath, file.name), 'latin1') : '',
    );
  }
  return parts.join('\n');
}

async function practisingPatient(): Promise<Scene & { traces: string[] }> {
  const scene = await setScene(server());
  const { item, set, device } = scene;
  const practice = practiceOf(scene);
  await device.ok('POST', '/sessions/sync', practice);
  await device.ok('POST', '/consent', { version: 1 });
  await device.ok('GET', `/media/${item.speechKey}`);
  const keys = [item.photoKey!, item.speechKey].map(key => key.split('.')[0]);
  const traces = [
    'Bello',
    item.id,
    set.id,
    practice.sessions[0].id,
    practice.attempts[0].id,
    device.account!.userId,
    ...keys,
  ];
  const stored = await everythingStored();
  expect(traces.filter(trace => !stored.includes(trace))).toEqual([]);
  return { ...scene, traces };
}

async function expectGone({ traces, device }: Scene & { traces: string[] }): Promise<void> {
  const stored = await everythingStored();
  expect(traces.filter(trace => stored.includes(trace))).toEqual([]);
  expect((await device.call('GET', '/sets?since=')).status).toBe(410);
  expect(
    (await device.call('POST', '/auth/refresh', { refreshToken: device.account!.refreshToken }))
      .status,
  ).toBe(410);
}

test('deleting leaves nothing of the patient in the database or the data folder', async () => {
  const scene = await practisingPatient();
  const other = await setScene(server(), scene.therapist, 'Minka');
  await scene.therapist.ok('DELETE', `/patients/${scene.patient.id}`);
  await expectGone(scene);
  expect((await other.device.call('GET', `/media/${other.item.photoKey}`)).status).toBe(200);
});

test('a deletion cut short is finished at the next start', async () => {
  const scene = await practisingPatient();
  await removePatientRows(server().services, scene.patient.id);
  await server().restart();
  await expectGone(scene);
});

test("a patient's request is carried out by itself within 30 days", async () => {
  const scene = await practisingPatient();
  await scene.device.ok('POST', '/deletion-request', {});
  server().advanceClock(29 * DAY_MS);
  await server().restart();
  await expectGone(scene);
});

test('a restore brings back the data, but not a patient deleted since', async () => {
  const scene = await practisingPatient();
  const other = await setScene(server(), scene.therapist, 'Minka');
  const { config, log } = server().services;
  const folder = await mkdtemp(join(tmpdir(), 'sprachweg-backup-'));
  await mkdir(join(config.deletionsDir, 'lost+found'));
  await backUp(config, folder, log);
  const newcomer = await server().pairPatient(scene.therapist);
  await scene.therapist.ok('DELETE', `/patients/${newcomer.patient.id}`);
  await scene.therapist.ok('DELETE', `/patients/${scene.patient.id}`);
  await scene.therapist.ok('PATCH', `/patients/${other.patient.id}`, { pseudonym: 'Später' });
  await server().stop();
  await restore(config, folder, true, log).finally(() => server().start());
  await rm(folder, { recursive: true });

  expect((await scene.therapist.ok('GET', '/patients')).patients).toMatchObject([
    { pseudonym: 'Herr Minkasen' },
  ]);
  expect((await other.device.call('GET', `/media/${other.item.photoKey}`)).status).toBe(200);
  await expectGone(scene);
  expect((await newcomer.device.call('GET', '/sets?since=')).status).toBe(410);
});

test('codes and tokens are stored as hashes, and logs hold none of them', async () => {
  const { patient, device, therapist } = await setScene(server());
  await therapist.call('POST', '/patients', { pseudonym: 'Herr Bellosen' });
  const secrets = [
    patient.inviteCode!,
    ...[device, therapist].flatMap(({ account }) => [account!.accessToken, account!.refreshToken]),
  ];
  const stored = await everythingStored();
  expect(secrets.filter(secret => stored.includes(secret))).toEqual([]);
  const logged = server().logLines.join();
  expect([...secrets, 'Bello', '@praxis'].filter(secret => logged.includes(secret))).toEqual([]);
});
