import type { Page } from '@playwright/test';
import { button, inOneInstant, SIZES, skipTime, tap } from './support/device';
import {
  listen,
  picture,
  pictures,
  soundLog,
  stored,
  storedPractice,
  wrongPicture,
} from './support/exercise';
import { expect, test } from './support/fixtures';

async function tremble(page: Page, x: number, y: number, drift = 0): Promise<void> {
  await inOneInstant(page, async () => {
    await page.mouse.click(x, y);
    await page.mouse.click(x + drift, y);
  });
}

test('a double tap neither spends the retry nor skips the feedback', async ({
  therapist,
  openAsPatient,
}) => {
  const patient = await therapist.addPatient();
  await therapist.assign(patient, ['Apfel', 'Hund'], { area: 'reading' });
  await therapist.assign(patient, ['Apfel', 'Hund'], {
    area: 'speaking',
    difficulty: 3,
    name: 'Reden',
  });
  const page = await openAsPatient(patient);
  await tap(button(page, /Üben starten/));
  const wrong = (await wrongPicture(page, 'Apfel').boundingBox())!;
  const isLeft = wrong.x < (await picture(page, 'Apfel').boundingBox())!.x;
  await tremble(
    page,
    isLeft ? wrong.x + wrong.width - 10 : wrong.x + 10,
    wrong.y + 100,
    isLeft ? 30 : -30,
  );
  await expect(button(page, 'Noch ein Versuch.')).toBeVisible();
  await expect(picture(page, 'Apfel')).toBeEnabled();

  for (const step of ['Ende', 'Startseite', /^Sprechen/, /Reden/]) {
    await tap(button(page, step));
  }
  // "Lösung zeigen", "Richtig" and "Weiter" follow each other on the same spot.
  const spot = (await button(page, 'Lösung zeigen').boundingBox())!;
  const click = () => page.mouse.click(spot.x + spot.width - 30, spot.y + 30);
  for (const next of ['Richtig', 'Weiter', 'Lösung zeigen']) {
    await inOneInstant(page, async () => {
      await click();
      await button(page, next).waitFor();
      await click();
    });
  }
  await expect(button(page, 'Sagen Sie das Wort.')).toBeVisible();
  await expect(page.getByRole('heading', { name: /Aufgabe 2 von 2/ })).toBeVisible();
});

test('double letters are two quick taps, and a trembling tap lays one tile', async ({
  therapist,
  openAsPatient,
}) => {
  const patient = await therapist.addPatient();
  await therapist.assign(patient, ['Schlüssel'], { area: 'writing', difficulty: 2 });
  const page = await openAsPatient(patient);
  await tap(button(page, /Üben starten/));
  const tiles = button(page, 'Buchstabe S');
  const first = (await tiles.first().boundingBox())!;
  await tremble(page, first.x + 30, first.y + 30);
  await expect(page.getByRole('img', { name: 'Ihre Antwort: S________' })).toBeVisible();
  await tiles.nth(1).click();
  await expect(page.getByRole('img', { name: 'Ihre Antwort: SS_______' })).toBeVisible();
});

test('the keyboard gives nothing away, has umlauts, and does not cover the input', async ({
  therapist,
  openAsPatient,
}) => {
  const patient = await therapist.addPatient();
  await therapist.assign(patient, ['Käse'], { area: 'writing', difficulty: 4 });
  // As much of a phone as its keyboard leaves.
  const page = await openAsPatient(patient, '/', { viewport: { ...SIZES.phone, height: 420 } });
  await tap(button(page, /Üben starten/));
  const input = page.getByRole('textbox');
  await expect(input).toBeFocused();
  await expect(input).toBeInViewport({ ratio: 1 });
  for (const [name, value] of Object.entries({
    autocomplete: 'off',
    autocorrect: 'off',
    spellcheck: 'false',
    autocapitalize: 'none',
  })) {
    await expect(input).toHaveAttribute(name, value);
  }
  await page.keyboard.type('k');
  await tap(button(page, 'ä'));
  await page.keyboard.type('ze');
  await inOneInstant(page, async () => {
    await page.keyboard.press('Enter');
    await page.keyboard.press('Enter');
  });
  await expect(button(page, 'Noch ein Versuch.')).toBeAttached();
  await expect(input).toHaveValue('Käe');
  await page.keyboard.type('s');
  await expect(input).toHaveValue('Käse');
  await skipTime(page, 700);
  await page.keyboard.press('Enter');
  await expect(button(page, 'Richtig!')).toBeAttached();
});

test('a typed sentence stays whole in view, and Enter checks it', async ({
  therapist,
  openAsPatient,
}) => {
  const patient = await therapist.addPatient({ severity: 'mild' });
  const sentence = 'Der Laptop steht auf dem Tisch, unter dem der Drucker steht.';
  await therapist.assign(patient, [sentence], { area: 'writing' });
  const page = await openAsPatient(patient, '/', { viewport: SIZES.phone });
  await tap(button(page, /Üben starten/));
  await listen(page);
  const input = page.getByRole('textbox');
  await input.fill(sentence);
  expect(
    await input.evaluate(field => [
      field.scrollWidth - field.clientWidth,
      field.scrollHeight - field.clientHeight,
    ]),
  ).toEqual([0, 0]);
  await skipTime(page, 700);
  await input.press('Enter');
  await expect(button(page, 'Richtig!')).toBeVisible();
});

test('blocked sound shows a large play button; a missing one skips the trial unscored', async ({
  server,
  therapist,
  openAsPatient,
}) => {
  const patient = await therapist.addPatient();
  await therapist.assign(patient, ['Apfel', 'Hund'], { area: 'understanding' });
  const page = await openAsPatient(patient);
  const refuseSound = (name: string | null) =>
    page.evaluate(refusal => {
      const scope = window as unknown as { realPlay?: () => Promise<void> };
      scope.realPlay ??= HTMLMediaElement.prototype.play;
      HTMLMediaElement.prototype.play = refusal
        ? () => Promise.reject(new DOMException('', refusal))
        : scope.realPlay;
    }, name);

  await refuseSound('NotAllowedError');
  await tap(button(page, /Üben starten/));
  await expect(page.getByText('Tippen Sie auf Anhören.')).toBeVisible();
  await expect(pictures(page)).toHaveCount(0);
  await refuseSound(null);
  await listen(page);
  await tap(picture(page, 'Apfel'));
  await refuseSound('NotSupportedError');
  await tap(button(page, 'Weiter'));
  await expect(page.getByText('Diese Aufgabe fällt aus.')).toBeVisible();
  await tap(button(page, 'Weiter'));
  await expect(page.getByText('1 von 1 richtig')).toBeVisible();
  const api = await server.redeem(await therapist.invite(patient));
  await expect.poll(async () => (await storedPractice(api)).attempts.length).toBe(1);
});

test('only a German voice on the device itself may speak', async ({ therapist, openAsPatient }) => {
  const patient = await therapist.addPatient();
  await therapist.assign(patient, ['Apfel'], { area: 'understanding' });
  const page = await openAsPatient(patient);
  await page.addInitScript(() => {
    const voices = [
      { voiceURI: 'English', lang: 'en-US', localService: true, default: true },
      { voiceURI: 'Remote', lang: 'de-DE', localService: false, default: false },
    ];
    speechSynthesis.getVoices = () => voices as SpeechSynthesisVoice[];
    speechSynthesis.speak = () => {
      throw new Error('An unfit voice was asked to speak');
    };
  });
  await page.reload();
  await tap(button(page, /Üben starten/));
  await listen(page);
  await tap(picture(page, 'Apfel'));
  await expect(button(page, 'Richtig!')).toBeVisible();
});

test('two sounds never play at once, and Pause ends them', async ({ therapist, openAsPatient }) => {
  const patient = await therapist.addPatient();
  const sentence = (await therapist.library())
    .filter(({ type }) => type === 'sentence')
    .sort((a, b) => b.text.length - a.text.length)[0];
  await therapist.assign(patient, [sentence], { area: 'understanding', distractors: 3 });
  const page = await openAsPatient(patient);
  await tap(button(page, /Üben starten/));
  await listen(page);
  await tap(wrongPicture(page, sentence.text));
  await tap(button(page, 'Noch ein Versuch.'));
  await tap(button(page, 'Langsam'));
  await expect.poll(async () => (await soundLog(page)).started.at(-1)).toBeLessThan(1);
  expect(await soundLog(page)).toMatchObject({ playing: 1, mostAtOnce: 1 });
  await tap(button(page, 'Pause'));
  await button(page, 'Weiter üben').waitFor();
  expect(await soundLog(page)).toMatchObject({ playing: 0 });
});

test('a video that is stopped before its first frame raises no error', async ({
  therapist,
  openAsPatient,
}) => {
  const patient = await therapist.addPatient();
  await therapist.filmMouth('Apfel');
  await therapist.assign(patient, ['Apfel'], { area: 'speaking', difficulty: 3 });
  const page = await openAsPatient(patient);
  await tap(button(page, /Üben starten/));
  await page.evaluate(() => {
    const { play } = HTMLVideoElement.prototype;
    HTMLVideoElement.prototype.play = function playAndStop() {
      this.load();
      const playing = play.call(this);
      this.pause();
      this.dataset.stopped = '';
      return playing;
    };
  });
  await tap(button(page, 'Mund'));
  await expect(page.locator('video[data-stopped]')).toHaveJSProperty('readyState', 4);
});

test("on an iPad the next item's field gets the focus within the tap, or no keyboard would open", async ({
  therapist,
  openAsPatient,
}) => {
  const patient = await therapist.addPatient();
  await therapist.assign(patient, ['Apfel', 'Hund'], { area: 'writing', difficulty: 4 });
  const page = await openAsPatient(patient);
  await page.addInitScript(() => {
    CSS.supports = () => true;
    addEventListener('click', () => (document.title = document.activeElement!.tagName));
  });
  await page.reload();
  await tap(button(page, /Üben starten/));
  await page.getByRole('textbox').fill('Apfel');
  await tap(button(page, 'Prüfen'));
  await page.locator('[inert] input').waitFor({ state: 'attached' });
  await stored(page);
  await tap(button(page, 'Weiter'));
  await expect(page).toHaveTitle('INPUT');
  await page.keyboard.type('Hund');
  await expect(page.getByRole('textbox')).toHaveValue('Hund');
});
