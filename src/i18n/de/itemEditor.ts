export const itemEditor = {} as const;
