import { derived, groupedBy } from '../library/derived';
import { matchesOfInterest, type InterestMatches } from '../library/interestMatches';
import type { ItemIndex } from '../library/itemIndex';
import { foldQuickly, isOwn } from '../library/names';
import { INTERESTS } from '../model/interests';
import type { Item } from '../model/item';

export interface Topic {
  interest: string;
  matches: InterestMatches;
}

/** Word beginnings of common pastimes that no library word names, in folded spelling. */
const PASTIMES: Partial<Record<(typeof INTERESTS)[number], RegExp>> = {
  Familie: /\b(enkel|urenkel)/,
  Natur: /\b(imker|jagd|jagen|jaeger)/,
  Reisen: /\b(camping|kreuzfahrt|italien|spanien|frankreich|griechenland)/,
  Musik: /\b(opern?\b|operette|klassik|jazz|schlager|orchester)/,
  Fußball: /\b(fc|bvb|hsv|vfb|borussia|schalke|werder|eintracht|bundesliga)\b/,
  Handwerk: /\b(schreiner|tischler|heimwerk|schlosser|modellbau)/,
  Spiele: /\b(skat\b|doppelkopf|schafkopf|romme|canasta|raetsel|kreuzwort)/,
  Kultur: /\b(kunst|geschichte|krimi|literatur)/,
  Landleben: /\blandwirt/,
};

const FURTHER = { near: 2, far: 5 };

/** The library interest around a free tag: Tiere for "Hunde", with the other pets nearest. */
function findWiderTopic(tag: string, index: ItemIndex): Topic | null {
  const words = [...matchesOfInterest(tag, index)]
    .filter(([item, looseness]) => looseness === 0 && item.type === 'word' && !isOwn(item))
    .map(([item]) => item);
  const byFirstTag = [...groupedBy(words, word => word.tags.slice(0, 1))];
  const interest =
    INTERESTS.find(known => PASTIMES[known]?.test(foldQuickly(tag))) ??
    byFirstTag.sort(([, a], [, b]) => b.length - a.length)[0]?.[0];
  if (interest === undefined) {
    return null;
  }
  const isNear = (item: Item): boolean =>
    words.length === 0 ||
    words.some(
      word =>
        word.subcategory === item.subcategory ||
        word.tags.some(other => other !== interest && item.tags.includes(other)),
    );
  return {
    interest,
    matches: new Map(
      [...matchesOfInterest(interest, index)].map(([item, looseness]) => [
        item,
        looseness + (isNear(item) ? FURTHER.near : FURTHER.far),
      ]),
    ),
  };
}

const knownTopics = derived(
  (_index: ItemIndex) => new Map<string, Topic | null>(INTERESTS.map(name => [name, null])),
);

function widerTopicOf(tag: string, index: ItemIndex): Topic | null {
  const known = knownTopics(index);
  if (!known.has(tag)) {
    known.set(tag, findWiderTopic(tag, index));
  }
  return known.get(tag) ?? null;
}

/** What a proposal draws on before everyday material: the interests, then what lies around them. */
export function topicsOf(interests: readonly string[], index: ItemIndex): Topic[] {
  return [
    ...interests.map(interest => ({ interest, matches: matchesOfInterest(interest, index) })),
    ...interests
      .flatMap(tag => widerTopicOf(tag, index) ?? [])
      .filter(({ interest }) => !interests.includes(interest)),
  ];
}
