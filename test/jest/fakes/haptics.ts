export const pulses: string[] = [];

export default { trigger: (kind: string) => pulses.push(kind) };
