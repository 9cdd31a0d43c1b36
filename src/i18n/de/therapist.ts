export const therapist = {} as const;
