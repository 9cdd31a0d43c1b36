import { countSyllables } from '../language/syllables';
import type { Item, ItemRelations } from '../model/item';
import type { PracticeSet } from '../model/practiceSet';

export type ItemFields = Partial<Omit<Item, 'relations'>> & { relations?: Partial<ItemRelations> };

/** A library word with a drawing. Its id is its text, so relations read as words. */
export function makeItem(text: string, fields: ItemFields = {}): Item {
  const id = fields.id ?? text;
  const type = fields.type ?? 'word';
  return {
    id,
    ownerId: null,
    patientId: null,
    type,
    text,
    language: 'de',
    category: 'Wohnen',
    subcategory: null,
    tags: [],
    syllables: countSyllables(text),
    frequencyBand: 4,
    level: null,
    title: null,
    article: null,
    plural: false,
    wordClass: type === 'word' ? 'noun' : null,
    stress: null,
    ipa: null,
    alternatives: [],
    example: null,
    situation: null,
    vague: false,
    questions: [],
    photoKey: `${id}.png`,
    pictureKind: fields.photoKey === null ? null : 'drawing',
    audioKey: null,
    recordingHasArticle: false,
    videoKey: null,
    replacedMedia: [],
    speechKey: `${id}.wav`,
    articleSpeechKey: null,
    exampleSpeechKey: null,
    retired: false,
    ...fields,
    relations: {
      broader: [],
      visible: [],
      lookalikes: [],
      close: [],
      needs: [],
      family: null,
      ...fields.relations,
    },
  };
}

/** A therapist's own item with a photo, for the patient of `makeSet`. */
export function makeOwnItem(text: string, fields: ItemFields = {}): Item {
  return makeItem(text, {
    id: `own ${text}`,
    ownerId: 'therapist',
    patientId: 'patient',
    category: 'Eigene',
    frequencyBand: 3,
    wordClass: null,
    pictureKind: fields.photoKey === null ? null : 'photo',
    ...fields,
  });
}

export function makeSet(fields: Partial<PracticeSet> = {}): PracticeSet {
  return {
    id: 'set',
    therapistId: 'therapist',
    patientId: 'patient',
    name: 'Übung',
    area: 'understanding',
    difficulty: 3,
    distractors: 3,
    itemIds: [],
    waitingItemIds: [],
    vetoes: {},
    status: 'assigned',
    revision: 1,
    updatedAt: '2026-01-05T10:00:00.000Z',
    ...fields,
  };
}
