import { shareName } from '../distractors/conflicts';
import { libraryTwins, linkedTo } from '../distractors/meaning';
import { itemsWithIds, type ItemIndex } from '../library/itemIndex';
import { nameOf, stemsOf, withoutUmlauts } from '../library/names';
import type { Item } from '../model/item';
import { materialOf, mixFor } from './levelFit';
import { interestsServed, sourceOf } from './reasons';
import { isFillUp, shortlistFor, type Option } from './shortlist';
import type { ProposalContext } from './types';

/** A further cost that a caller puts on an option, given those chosen so far. */
export type Bias = (option: Option, chosen: readonly Option[]) => number;

const COST = {
  /** For missed and own items, until each fills half of the set. */
  personal: -14,
  uncoveredInterest: -10,
  beyondInterestShare: 0.8,
  beyondMaterialShare: 3,
  /** Verbs and phrases need no interest only within their share. */
  beyondFreeShare: 8,
  sameGroup: 0.5,
  sameFamily: 3,
};

function isVerbOf(verb: Item, noun: Item): boolean {
  return verb.wordClass === 'verb' && stemsOf(nameOf(verb)).includes(withoutUmlauts(nameOf(noun)));
}

/** One set should not hold synonyms, look-alikes, Säge and sägen, or an own word and its namesake. */
function areInterchangeable(a: Item, b: Item, index: ItemIndex): boolean {
  return (
    a.id === b.id ||
    (a.type !== 'text' && b.type !== 'text' && a.photoKey === b.photoKey) ||
    shareName(a, b) ||
    isVerbOf(a, b) ||
    isVerbOf(b, a) ||
    (a.wordClass === b.wordClass && linkedTo(a, 'lookalikes', index).includes(b)) ||
    libraryTwins(a, index).includes(b) ||
    libraryTwins(b, index).includes(a)
  );
}

type Member = Omit<Option, 'cost'>;

function countBy<Key>(members: readonly Member[], keyOf: (m: Member) => Key): (key: Key) => number {
  const counts = new Map<Key, number>();
  members.forEach(member => counts.set(keyOf(member), (counts.get(keyOf(member)) ?? 0) + 1));
  return key => counts.get(key) ?? 0;
}

/** What an option costs a set that holds `members` and is to hold `size` items. */
function balanceCost(
  members: readonly Member[],
  size: number,
  context: ProposalContext,
): (option: Option) => number {
  const mix = mixFor(context);
  const ofSource = countBy(members, member => member.source);
  const ofMaterial = countBy(members, member => member.material);
  const ofInterest = countBy(members, member => member.interest);
  const ofGroup = countBy(members, member => member.item.subcategory);
  const ofFamily = countBy(members, member => member.item.relations.family);
  const interestShare = size / Math.max(1, context.patient.interests.length);

  return ({ item, source, material, interest }) => {
    const isPersonal = source === 'missed' || source === 'own';
    if (isPersonal && ofSource(source) < size / 2) {
      return COST.personal;
    }
    const excess = ofMaterial(material) + 1 - Math.round((mix[material] ?? 0) * size);
    // Where words are all that is left, their share must not send the set to everyday material.
    let cost = excess > 0 ? COST.beyondMaterialShare + Math.min(excess, 3) : 0;
    if (excess > 0 && source === 'everyday' && !isFillUp({ source, material })) {
      cost += COST.beyondFreeShare;
    }
    if (interest !== null) {
      const load = ofInterest(interest);
      cost +=
        load === 0
          ? COST.uncoveredInterest
          : Math.min(3, Math.max(0, load + 1 - interestShare)) * COST.beyondInterestShare;
    }
    if (item.subcategory !== null) {
      cost += Math.min(3, ofGroup(item.subcategory)) * COST.sameGroup;
    }
    return item.relations.family === null
      ? cost
      : cost + ofFamily(item.relations.family) * COST.sameFamily;
  };
}

/** Takes the cheapest option `count` times, each time weighed against what the set holds by then. */
export function selectOptions(
  context: ProposalContext,
  count: number,
  index: ItemIndex,
  bias: Bias = () => 0,
): Option[] {
  const members = itemsWithIds(index, context.itemIds ?? []).map((item): Member => {
    const interest = interestsServed(item, context, index)[0] ?? null;
    const source = sourceOf(item, interest !== null, context);
    return { item, interest, source, material: materialOf(item) };
  });
  const size = members.length + count;
  const open = new Set(shortlistFor(context, index));
  const chosen: Option[] = [];

  while (chosen.length < count) {
    const costInSet = balanceCost(members, size, context);
    let best: Option | undefined;
    let lowest = Infinity;
    for (const option of open) {
      const cost = option.cost + costInSet(option) + bias(option, chosen);
      if (cost >= lowest) {
        continue;
      }
      if (members.some(({ item }) => areInterchangeable(option.item, item, index))) {
        open.delete(option);
      } else {
        best = option;
        lowest = cost;
      }
    }
    if (!best) {
      break;
    }
    chosen.push(best);
    members.push(best);
  }
  return chosen;
}
