import { LIMITS } from '../limits';
import { ownItemSchema } from '../schemas/item';
import { emptyForm, fileObstacle, inputOf, syllablesOf, type OwnItemForm } from './ownItemForm';

const ID = '00000000-0000-4000-8000-000000000001';
const form = (fields: Partial<OwnItemForm>) => ({ ...emptyForm(ID, null, true), ...fields });
const sent = (fields: Partial<OwnItemForm>) => ownItemSchema.validateSync(inputOf(form(fields)));

it.each(['der Rollator', ' Der  Rollator ', 'der\u00a0Rollator', 'der\tRollator'])(
  'takes the article out of "%s"',
  text => {
    expect(sent({ text })).toMatchObject({ article: 'der', text: 'Rollator', wordClass: 'noun' });
    expect(syllablesOf(form({ text }))).toBe(3);
  },
);

it('leaves the article in a phrase, and a word that only begins like one', () => {
  expect(sent({ type: 'phrase', text: 'das Übliche' }).text).toBe('das Übliche');
  expect(sent({ text: 'Dienstag' })).toMatchObject({ text: 'Dienstag', article: null });
});

it("splits a word's alternatives at commas too, and a phrase's only at lines", () => {
  const alternatives = 'ja, bitte\r\n\ngern ';
  expect(sent({ text: 'a', alternatives }).alternatives).toEqual(['ja', 'bitte', 'gern']);
  expect(sent({ text: 'a', type: 'phrase', alternatives }).alternatives).toEqual([
    'ja, bitte',
    'gern',
  ]);
});

it('sends no questions once a text has become a sentence', () => {
  const questions = [{ id: ID, prompt: '', answer: true }];
  expect(sent({ type: 'sentence', text: 'Es regnet.', questions }).questions).toEqual([]);
});

it.each([
  ['photo', 'image/jpeg', LIMITS.photoBytes, null],
  ['photo', 'image/jpeg', LIMITS.photoBytes + 1, 'too_large'],
  ['video', 'video/mp4', LIMITS.photoBytes + 1, null],
  ['photo', '', 1, null],
  ['audio', 'video/webm', 1, null],
  ['photo', 'image/png', 0, 'broken_file'],
  ['photo', 'image/heic', 1, 'heic_not_supported'],
  ['photo', 'application/pdf', 1, 'unsupported_file'],
  ['audio', 'image/png', 1, 'wrong_media_kind'],
] as const)('as a %s, %s of %d bytes meets %s', (kind, mimeType, size, obstacle) => {
  expect(fileObstacle(kind, { mimeType, size })).toBe(obstacle);
});
