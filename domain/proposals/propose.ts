import { compareText } from '../library/derived';
import type { ItemIndex } from '../library/itemIndex';
import { LIMITS } from '../limits';
import type { Item } from '../model/item';
import { effortOf, materialOf, MATERIALS, ranksByArticulation } from './levelFit';
import { interestsServed, toReason } from './reasons';
import { selectOptions, type Bias } from './selection';
import { isFillUp, type Option } from './shortlist';
import type { Proposal, ProposalContext, ProposedItem } from './types';

function toProposed({ item, interest }: Option, context: ProposalContext): ProposedItem {
  return { item, reason: toReason(item, interest, context) };
}

/** Proposes a new set, or more items for the one in `context.itemIds`. */
export function proposeItems(
  context: ProposalContext,
  count: number,
  index: ItemIndex,
  bias?: Bias,
): Proposal {
  const present = context.itemIds ?? [];
  const room = LIMITS.setItems - present.length;
  const options = selectOptions(context, Math.min(count, room), index, bias);

  const hardness = (item: Item): number =>
    ranksByArticulation(context) ? effortOf(item) : item.syllables - item.frequencyBand;
  options.sort(
    ({ item: a }, { item: b }) =>
      MATERIALS.indexOf(materialOf(a)) - MATERIALS.indexOf(materialOf(b)) ||
      hardness(a) - hardness(b) ||
      compareText(a.id, b.id),
  );
  return {
    items: options.map(option => toProposed(option, context)),
    fillUpCount: context.patient.interests.length > 0 ? options.filter(isFillUp).length : 0,
  };
}

const SWAP_COST = { otherMaterial: 25, otherInterest: 3 };

/** One item to take the place of another: of the same kind and interest where there is one. */
export function proposeSwap(
  context: ProposalContext,
  itemId: string,
  index: ItemIndex,
): ProposedItem | null {
  const leaving = index.byId.get(itemId);
  const interests = leaving ? interestsServed(leaving, context, index) : [];
  const [option] = selectOptions(
    {
      ...context,
      itemIds: context.itemIds?.filter(id => id !== itemId),
      rejectedIds: [...(context.rejectedIds ?? []), itemId],
    },
    1,
    index,
    ({ material, interest }) =>
      (leaving && material !== materialOf(leaving) ? SWAP_COST.otherMaterial : 0) +
      (interests.length > 0 && interest !== interests[0] ? SWAP_COST.otherInterest : 0),
  );
  return option ? toProposed(option, context) : null;
}
