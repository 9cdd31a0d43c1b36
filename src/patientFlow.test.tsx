import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import App from '../App';
import { startDemoServer, type DemoServer } from '../test/jest/demoServer';
import { pulses } from '../test/jest/fakes/haptics';
import { speaker } from '../test/jest/fakes/sound';
import { synthesiser } from '../test/jest/fakes/tts';
import { currentUser } from './services/account/currentUser';
import { queryClient } from './services/queryClient';

// With a cold cache, Jest compiles each lazily loaded screen while the test waits.
const SLOW = { timeout: 120_000 };
const SETS = [
  { name: 'Hören', area: 'understanding', difficulty: 1, tile: /^Verstehen/ },
  { name: 'Erkennen', area: 'reading', difficulty: 1, tile: /^Lesen/ },
  { name: 'Benennen', area: 'speaking', difficulty: 3, tile: /^Sprechen/ },
  { name: 'Legen', area: 'writing', difficulty: 2, tile: /^Schreiben/ },
  { name: 'Tippen', area: 'writing', difficulty: 3, tile: /^Schreiben/ },
];

let server: DemoServer;
let skippedMs = 0;

beforeAll(async () => {
  server = await startDemoServer();
  const realNow = Date.now.bind(Date);
  Date.now = () => realNow() + skippedMs;
});

afterAll(async () => {
  currentUser().close();
  queryClient.clear();
  await server.stop();
});

async function tap(name: string | RegExp): Promise<void> {
  const target = await screen.findByRole('button', { name, disabled: false }, SLOW);
  // A patient's screen ignores a tap that follows another at once.
  skippedMs += 700;
  await act(async () => fireEvent.press(target));
}

async function prepareAsTherapist() {
  const api = axios.create({ baseURL: server.address, proxy: false });
  const email = 'jest@praxis.example';
  await api.post('/auth/therapist/code', { email });
  const { accessToken } = (await api.post('/auth/therapist/verify', { email, code: '123456' }))
    .data;
  api.defaults.headers.common.Authorization = `Bearer ${accessToken}`;
  const patient = (await api.post('/patients', { pseudonym: 'Herr K', severity: 'severe' })).data;
  let house;
  for (let cursor; !house;) {
    const { items, nextCursor } = (await api.get('/items', { params: { cursor } })).data;
    house = items.find((item: { text: string }) => item.text === 'Haus');
    cursor = nextCursor;
  }
  for (const { name, area, difficulty } of SETS) {
    await api.post('/sets', {
      name,
      area,
      difficulty,
      patientId: patient.id,
      status: 'assigned',
      itemIds: [house.id],
    });
  }
  return { api, patient };
}

const ANSWERS: Record<string, () => Promise<void>> = {
  Hören: async () => {
    const timesSaid = () => synthesiser.spoken.filter(({ text }) => text === 'Haus').length;
    const saidMoreThan = (times: number) =>
      waitFor(() => expect(timesSaid()).toBeGreaterThan(times), SLOW);
    await saidMoreThan(0);
    // A miss says the word again. So does a tap in the word's first frame, which is not yet judged.
    for (let taps = 0; taps < 3 && pulses.length === 0; taps++) {
      const before = timesSaid();
      await tap(/^Bild: (?!Haus$)/);
      await saidMoreThan(before);
    }
    await screen.findByText('Noch ein Versuch.', {}, SLOW);
    expect(speaker.played.map(({ uri }) => uri).join()).toContain('tone-wrong.wav');
    await tap('Bild: Haus');
  },
  Erkennen: async () => {
    for (const step of ['Pause', 'Weiter üben', 'Bild: Haus']) {
      await tap(step);
    }
  },
  Benennen: async () => {
    await tap('Mund');
    await screen.findByText('Animation', {}, SLOW);
    await tap('Lösung zeigen');
    await tap('Richtig');
  },
  Legen: async () => {
    for (const letter of 'HAUS') {
      await tap(`Buchstabe ${letter}`);
    }
    await tap('Prüfen');
  },
  Tippen: async () => {
    fireEvent.changeText(await screen.findByLabelText('Ihre Antwort', {}, SLOW), 'das haus');
    await tap('Prüfen');
  },
};

test('a patient pairs the phone app and practises in all four areas', async () => {
  const { api, patient } = await prepareAsTherapist();
  render(<App />);
  fireEvent.changeText(
    await screen.findByLabelText('Server-Adresse', {}, SLOW),
    `${server.address}/`,
  );
  await tap('Weiter');
  await tap('Ich bin Patient/in');
  await screen.findByText('Er steht auf Ihrem Blatt: 8 Zeichen.', {}, SLOW);
  fireEvent.changeText(screen.getByLabelText('Ihr Code'), patient.inviteCode.toLowerCase());
  for (const step of [
    'Weiter',
    'Ja, einverstanden',
    ...'25802580',
    'Ton abspielen',
    'Ja, ich höre es',
  ]) {
    await tap(step);
  }
  await screen.findByLabelText('Schreiben, 2 offene Übungen', {}, SLOW);

  for (const { name, tile } of SETS) {
    await tap(tile);
    await tap(new RegExp(`^${name}`));
    await ANSWERS[name]();
    await screen.findByText('Richtig!', {}, SLOW);
    await tap('Weiter');
    await screen.findByText('1 von 1 richtig', {}, SLOW);
    await tap('Startseite');
  }

  expect(pulses).toHaveLength(SETS.length + 1);
  await waitFor(async () => {
    const { sessions } = (await api.get(`/reports/${patient.id}`)).data;
    expect(sessions.filter(({ state }: { state: string }) => state === 'finished')).toHaveLength(
      SETS.length,
    );
  }, SLOW);
}, 480_000);
