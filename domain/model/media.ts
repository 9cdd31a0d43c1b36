import type { MediaField } from './item';

export type MediaKind = 'photo' | 'audio' | 'video';

export const KIND_BY_FIELD: Record<MediaField, MediaKind> = {
  photoKey: 'photo',
  audioKey: 'audio',
  videoKey: 'video',
};
