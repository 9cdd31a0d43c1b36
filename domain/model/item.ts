export const ITEM_TYPES = ['word', 'phrase', 'sentence', 'text'] as const;
export type ItemType = (typeof ITEM_TYPES)[number];

export const ARTICLES = ['der', 'die', 'das'] as const;
export type Article = (typeof ARTICLES)[number];

export const WORD_CLASSES = ['noun', 'verb', 'adjective'] as const;
export type WordClass = (typeof WORD_CLASSES)[number];

export const MEDIA_FIELDS = ['photoKey', 'audioKey', 'videoKey'] as const;
export type MediaField = (typeof MEDIA_FIELDS)[number];

export interface TextQuestion {
  id: string;
  itemId: string;
  prompt: string;
  answer: boolean;
}

/** What the distractor rules know about an item. Every list holds item ids. */
export interface ItemRelations {
  /** Words that are also true of it; for an own item, the library word its picture shows. */
  broader: string[];
  /** Words that can be seen in its picture. */
  visible: string[];
  /** Items it must never be paired with. */
  lookalikes: string[];
  /** Valid distractors that are closest in meaning. */
  close: string[];
  /** For a sentence: the words a picture must show for it to be true. */
  needs: string[];
  /** Sentences of one family differ in one thing and exclude each other. */
  family: string | null;
}

export interface Item {
  id: string;
  /** The therapist who made it; null in the library. */
  ownerId: string | null;
  /** Set where an own item is for one patient's eyes only. */
  patientId: string | null;
  type: ItemType;
  text: string;
  language: 'de';
  category: string;
  subcategory: string | null;
  /** Interests, the most fitting first. */
  tags: string[];
  syllables: number;
  /** 1 (rare) to 5 (most frequent). */
  frequencyBand: number;
  /** 1 to 5 where the catalogue states it: sentences by grammar, texts by length. */
  level: number | null;
  title: string | null;
  article: Article | null;
  plural: boolean;
  wordClass: WordClass | null;
  /** The stressed syllable, counted from 1. */
  stress: number | null;
  ipa: string | null;
  alternatives: string[];
  example: string | null;
  /** For a phrase: one line on when it is said. */
  situation: string | null;
  /** A phrase that no picture can decide, so it is never part of a picture choice. */
  vague: boolean;
  questions: TextQuestion[];
  relations: ItemRelations;
  /** Media keys end in their file extension, and a key's content never changes. */
  photoKey: string | null;
  pictureKind: 'photo' | 'drawing' | null;
  /** A human recording. */
  audioKey: string | null;
  recordingHasArticle: boolean;
  videoKey: string | null;
  /** The media fields of a library item that this therapist has replaced. */
  replacedMedia: MediaField[];
  /** Synthesised audio of the text, of the word with its article, and of the example. */
  speechKey: string;
  articleSpeechKey: string | null;
  exampleSpeechKey: string | null;
  /** No longer in the catalogue: kept for the sets that use it, and never offered. */
  retired: boolean;
}

/** As much of an item as a picture choice needs. */
export type Picture = Pick<Item, 'id' | 'text' | 'photoKey'>;

export interface ItemPage {
  items: Item[];
  nextCursor: string | null;
}

/** A text goes by its title, anything else by its wording. */
export function itemLabel(item: Pick<Item, 'title' | 'text'>): string {
  return item.title ?? item.text;
}

export function withArticle(item: Pick<Item, 'article' | 'text'>): string {
  return item.article ? `${item.article} ${item.text}` : item.text;
}
