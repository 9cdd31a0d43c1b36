import type { UseQueryOptions } from '@tanstack/react-query';
import { api } from './account/currentUser';

export interface LibraryCredits {
  photoCount: number;
  credits: { credit: string; licence: string; fileCount: number }[];
}

export const libraryCreditsQuery: UseQueryOptions<LibraryCredits> = {
  queryKey: ['libraryCredits'],
  queryFn: async () => (await api().get<LibraryCredits>('/library/credits')).data,
};
