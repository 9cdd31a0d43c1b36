import { itemsWithIds, type ItemIndex } from '../library/itemIndex';
import type { Item } from '../model/item';
import type { Severity } from '../model/patient';
import { AREAS, type Area, type PracticeSet } from '../model/practiceSet';
import { defaultDifficulty, defaultDistractors } from '../sets/defaults';
import { proposeItems } from './propose';
import { standingOf } from './reasons';
import type { Bias } from './selection';
import type { ItemHistory, Proposal, ProposalPatient } from './types';

export interface ProposedSet extends Proposal {
  area: Area;
  difficulty: number;
  distractors: number;
}

/** Meant to take under ten minutes; writing is the slowest. */
const SET_SIZES: Record<Severity, { usual: number; writing: number }> = {
  severe: { usual: 8, writing: 6 },
  moderate: { usual: 12, writing: 10 },
  mild: { usual: 15, writing: 12 },
};

export function defaultSetSize(severity: Severity, area: Area): number {
  return SET_SIZES[severity][area === 'writing' ? 'writing' : 'usual'];
}

/** People improve on the words they practise, so this share of a set returns from other areas. */
const SHARED_WORDS: Record<Severity, number> = { severe: 0.6, moderate: 0.4, mild: 0.25 };
const OVERLAP_COST = 2;

function overlapBias(earlier: ReadonlySet<Item>, wanted: number): Bias {
  const isReturning = (item: Item): boolean => item.type === 'word' && earlier.has(item);
  return ({ item }, chosen) => {
    if (!earlier.has(item)) {
      return 0;
    }
    const returning = chosen.filter(option => isReturning(option.item)).length;
    return isReturning(item) && returning < wanted ? -OVERLAP_COST : OVERLAP_COST;
  };
}

/** Speaking is the most particular about its words, so the other areas follow it. */
const PLANNING_ORDER: Area[] = ['speaking', 'understanding', 'writing', 'reading'];

/**
 * The starter programme: one set per area, in the order of AREAS, at the severity's defaults.
 * Of what the patient's assigned sets hold in an area, only missed items are proposed again.
 */
export function proposeProgramme(
  patient: ProposalPatient & { severity: Severity },
  index: ItemIndex,
  history?: ItemHistory,
  existing: readonly Pick<PracticeSet, 'area' | 'status' | 'itemIds'>[] = [],
): ProposedSet[] {
  const { severity } = patient;
  const earlier = new Set<Item>();
  return PLANNING_ORDER.map(area => {
    const difficulty = defaultDifficulty(severity, area);
    const size = defaultSetSize(severity, area);
    const bias = overlapBias(earlier, size * SHARED_WORDS[severity]);
    const context = { patient, area, difficulty, history };
    const assigned = existing.filter(set => set.area === area && set.status === 'assigned');
    const rejectedIds = itemsWithIds(
      index,
      assigned.flatMap(set => set.itemIds),
    )
      .filter(item => standingOf(item, context) !== 'missed')
      .map(item => item.id);
    const proposal = proposeItems({ ...context, rejectedIds }, size, index, bias);
    proposal.items.forEach(({ item }) => earlier.add(item));
    return { ...proposal, area, difficulty, distractors: defaultDistractors(severity) };
  }).sort((a, b) => AREAS.indexOf(a.area) - AREAS.indexOf(b.area));
}
