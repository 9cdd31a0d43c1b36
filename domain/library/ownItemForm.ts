import { countSyllables } from '../language/syllables';
import { LIMITS } from '../limits';
import type { Article, Item, ItemType, WordClass } from '../model/item';
import type { MediaKind } from '../model/media';
import type { OwnItemInput } from '../schemas/item';
import { toNewText } from './pastedList';

/** An own item as the therapist types it. */
export interface OwnItemForm {
  id: string;
  patientId: string | null;
  /** Nothing is shared with all patients unless the therapist has said so. */
  isOwnerChosen: boolean;
  type: ItemType;
  text: string;
  title: string;
  article: Article | null;
  wordClass: WordClass | null;
  category: string | null;
  /** Null until the count from the spelling is corrected. */
  syllables: number | null;
  frequencyBand: number;
  tags: string[];
  /** One a line; words also with commas. */
  alternatives: string;
  showsItemId: string | null;
  questions: { id: string; prompt: string; answer: boolean }[];
}

export function emptyForm(
  id: string,
  patientId: string | null,
  isOwnerChosen: boolean,
): OwnItemForm {
  return {
    id,
    patientId,
    isOwnerChosen,
    type: 'word',
    text: '',
    title: '',
    article: null,
    wordClass: null,
    category: null,
    syllables: null,
    frequencyBand: 3,
    tags: [],
    alternatives: '',
    showsItemId: null,
    questions: [],
  };
}

export function formOf(item: Item): OwnItemForm {
  return {
    ...emptyForm(item.id, item.patientId, true),
    type: item.type,
    text: item.text,
    title: item.title ?? '',
    article: item.article,
    wordClass: item.wordClass,
    category: item.category,
    syllables: item.syllables === countSyllables(item.text) ? null : item.syllables,
    frequencyBand: item.frequencyBand,
    tags: item.tags,
    alternatives: item.alternatives.join('\n'),
    showsItemId: item.relations.broader[0] ?? null,
    questions: item.questions.map(({ id, prompt, answer }) => ({ id, prompt, answer })),
  };
}

/** A library item as one patient's own, to carry a photo that nobody else may see. */
export function privateCopyForm(item: Item, id: string, patientId: string): OwnItemForm {
  return { ...formOf(item), id, patientId, showsItemId: item.type === 'word' ? item.id : null };
}

type Wording = Pick<OwnItemForm, 'type' | 'text' | 'article'>;

/** "der Rollator" is the word Rollator with its article. */
export function splitArticle({ type, text, article }: Wording): Omit<Wording, 'type'> {
  const typed = toNewText(text.replace(/\s+/g, ' ').trim());
  return type === 'word' && typed.article
    ? { text: typed.text, article: typed.article }
    : { text, article };
}

export function syllablesOf(form: Wording & Pick<OwnItemForm, 'syllables'>): number {
  return form.syllables ?? countSyllables(splitArticle(form).text);
}

/** What is sent, before `ownItemSchema` judges it. Fields of another type are left out. */
export function inputOf(form: OwnItemForm): OwnItemInput {
  const { id, patientId, type, category, frequencyBand, tags } = form;
  const { text, article } = splitArticle(form);
  const isText = type === 'text';
  const alternatives = isText ? [] : form.alternatives.split(type === 'word' ? /[\n,;]/ : '\n');
  return {
    ...{ id, patientId, type, category, frequencyBand, tags, text, article },
    title: isText ? form.title : null,
    wordClass: article ? 'noun' : form.wordClass,
    syllables: form.syllables ?? undefined,
    alternatives: alternatives.map(entry => entry.trim()).filter(entry => entry !== ''),
    showsItemId: isText ? null : form.showsItemId,
    questions: isText ? form.questions : [],
  };
}

export type FileObstacle =
  'broken_file' | 'too_large' | 'heic_not_supported' | 'unsupported_file' | 'wrong_media_kind';

/** What is plain before a file is sent. The server judges its content. */
export function fileObstacle(
  kind: MediaKind,
  { size, mimeType }: { size: number; mimeType: string },
): FileObstacle | null {
  if (size === 0) {
    return 'broken_file';
  }
  if (/^image\/hei[cf]/.test(mimeType)) {
    return 'heic_not_supported';
  }
  if (/^text\/|\/(pdf|zip|msword)$|officedocument/.test(mimeType)) {
    return 'unsupported_file';
  }
  // Sound often comes in a container that is named as video.
  if ((kind === 'photo' ? /^(audio|video)\// : /^image\//).test(mimeType)) {
    return 'wrong_media_kind';
  }
  return size > (kind === 'photo' ? LIMITS.photoBytes : LIMITS.uploadBytes) ? 'too_large' : null;
}
