import { buildItemIndex, type ItemIndex } from '../../domain/library/itemIndex';
import { currentUser } from './account/currentUser';
import { failureCode } from './failure';
import { itemIndexQuery } from './items';
import { queryClient } from './queryClient';
import { removeDraftsOf } from './storage/drafts';
import { dropUploadsOf } from './uploads/uploadQueue';

/** Deletes a patient on the server, and whatever this device holds of them. */
export async function deletePatient(patientId: string): Promise<void> {
  const { client, media } = currentUser();
  await client.delete(`/patients/${patientId}`).catch(error => {
    // An earlier try arrived, but its answer did not; this device is still to be cleared.
    if (failureCode(error) !== 'not_found') {
      throw error;
    }
  });
  const items = queryClient.getQueryData<ItemIndex>(itemIndexQuery.queryKey)?.items ?? [];
  // Only library pictures are known to be nobody's; the rest is fetched again when needed.
  const harmless = new Set(
    items.filter(({ ownerId }) => ownerId === null).map(({ photoKey }) => photoKey),
  );
  const privateKeys = (await media.storedKeys()).filter(key => !harmless.has(key));
  await Promise.all([
    dropUploadsOf(patientId),
    removeDraftsOf(patientId),
    ...privateKeys.map(media.remove),
  ]);
}

/** Call it once the patient's screens are closed, or they would ask for the patient again. */
export function forgetPatient(patientId: string): void {
  queryClient.removeQueries({
    predicate: ({ queryKey }) => queryKey.includes(patientId) || queryKey[0] === 'sets',
  });
  queryClient.setQueryData<ItemIndex>(
    itemIndexQuery.queryKey,
    index => index && buildItemIndex(index.items.filter(item => item.patientId !== patientId)),
  );
  void queryClient.invalidateQueries({
    predicate: ({ queryKey }) => queryKey[1] === 'overview' || queryKey[0] === 'items',
  });
}
