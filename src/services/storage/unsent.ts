/** Key prefixes of work that exists only on this device, and so outlasts signing out. */
export const UNSENT = {
  sessions: 'outbox/session/',
  attempts: 'outbox/attempt/',
  uploads: 'upload/',
  drafts: 'draft/',
} as const;
