/** One draft for each item, and one for a new item of each patient. */
export function itemDraftName({
  itemId,
  patientId,
}: {
  itemId?: string;
  patientId?: string;
}): string {
  return `item-${itemId ?? `new-${patientId ?? 'general'}`}`;
}
