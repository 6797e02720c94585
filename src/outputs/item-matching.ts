/** Recognizes the same item in other words, to drop repeats and keep ticks. */
import { extractContentTerms } from '../text/content-terms';
import { findMaximum } from '../text/scoring';
import { formatItem } from './output-text';
import type { OutputItem } from './types';
import { extractFacts, type Fact } from './vocabulary';

interface ItemProfile {
  item: OutputItem;
  terms: ReadonlySet<string>;
  facts: ReadonlySet<Fact>;
}

const MIN_REPEAT_SIMILARITY = 0.75;
/** Two items from the same moment need less wording in common. */
const MIN_SAME_SEGMENT_SIMILARITY = 0.55;

function buildProfile(item: OutputItem, language: string): ItemProfile {
  const details = [item.owner, item.date].join(' ');
  return {
    item,
    terms: new Set(extractContentTerms(formatItem(item), language)),
    facts: new Set([
      ...extractFacts(item.text, language).flatMap<Fact>(fact =>
        typeof fact === 'number' ? fact : extractContentTerms(fact, language),
      ),
      ...extractContentTerms(details, language),
    ]),
  };
}

function countShared<Value>(
  a: ReadonlySet<Value>,
  b: ReadonlySet<Value>,
): number {
  return [...a].filter(value => b.has(value)).length;
}

/** The Dice coefficient, or 0 when each has a name or number the other lacks. */
function measureSimilarity(a: ItemProfile, b: ItemProfile): number {
  if (countShared(a.facts, b.facts) < Math.min(a.facts.size, b.facts.size)) {
    return 0;
  }
  if (a.item.text === b.item.text) {
    return 1;
  }
  const termCount = Math.max(1, a.terms.size + b.terms.size);
  return (2 * countShared(a.terms, b.terms)) / termCount;
}

/** Of equivalent items, keeps the first that has the most names and numbers. */
export function removeRepeats(
  items: readonly OutputItem[],
  language: string,
): OutputItem[] {
  const keptProfiles: ItemProfile[] = [];
  for (const profile of items.map(item => buildProfile(item, language))) {
    const earlier = keptProfiles.find(
      kept => measureSimilarity(kept, profile) >= MIN_REPEAT_SIMILARITY,
    );
    if (!earlier) {
      keptProfiles.push(profile);
    } else if (profile.facts.size > earlier.facts.size) {
      keptProfiles[keptProfiles.indexOf(earlier)] = profile;
    }
  }
  return keptProfiles.map(profile => profile.item);
}

/** Gives each of `items` the tick of its closest match in `previousItems`. */
export function carryOverTicks(
  previousItems: readonly OutputItem[],
  items: readonly OutputItem[],
  language: string,
): OutputItem[] {
  const previousProfiles = previousItems.map(item =>
    buildProfile(item, language),
  );
  return items.map(item => {
    const profile = buildProfile(item, language);
    const closest = findMaximum(previousProfiles, previous =>
      measureSimilarity(previous, profile),
    );
    const minSimilarity =
      closest?.item.startMs === item.startMs
        ? MIN_SAME_SEGMENT_SIMILARITY
        : MIN_REPEAT_SIMILARITY;
    return closest && measureSimilarity(closest, profile) >= minSimilarity
      ? { ...item, isDone: closest.item.isDone }
      : item;
  });
}
