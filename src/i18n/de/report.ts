export const progress = {} as const;

export const report = {} as const;
