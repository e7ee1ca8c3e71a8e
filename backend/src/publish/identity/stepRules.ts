import { hashText } from "@ggr/domain/hash";
import { append } from "../directory";
import { looseName, safeName, shortHash } from "../names";
import {
  type Claimant,
  groupBy,
  type Holder,
  type Matching,
  type Rule,
  sameAndUnique,
} from "./matching";
import { likenessOf, type Wording, wordingOf } from "./stepLikeness";

/** What identifies a step or a checklist's row. */
export interface StepTraits {
  /** The id of its page or checklist. */
  home: string;
  /** The heading and the step that it stands under. */
  section: string;
  /** Its first words. */
  text: string;
  /** Hashes of all its words, and of those of its neighbours; 0 where it has none. */
  body: number;
  before: number;
  after: number;
  /** The marker whose tick it shares, or empty. */
  marker: string;
}

const KEPT_LETTERS = 240;
/** A word in more steps than this is no lead to any of them. */
const MOST_SHARERS = 40;
const MOST_COMPARED = 12;
/** How much more alike than any other a step must be. */
const CLEAR_LEAD = 0.1;
const GENERATED_ID_LENGTH = 6;

/** `editorId` is empty where the editor gave none. */
type Written = Pick<StepTraits, "section" | "text" | "marker"> & { editorId: string };

/** Takes each page's steps or each checklist's rows, in order. An id used twice is left unused. */
export function stepClaimants<Thing extends Written>(
  homes: { id: string; steps: Thing[] }[],
  onRepeatedId: (thing: Thing) => void,
): (Claimant<StepTraits> & { written: Thing })[] {
  const byEditorId = new Map<string, Thing[]>();
  for (const thing of homes.flatMap(({ steps }) => steps))
    append(byEditorId, thing.editorId, thing);
  byEditorId.delete("");
  for (const [, again] of byEditorId.values()) if (again) onRepeatedId(again);
  return homes.flatMap(({ id, steps }) =>
    stepTraits(id, steps).map((traits, index) => {
      const written = steps[index] as Thing;
      const editorId =
        byEditorId.get(written.editorId)?.length === 1 ? written.editorId : undefined;
      const wanted = (): string =>
        editorId ? safeName(editorId) : shortHash(`${id} ${written.text}`, GENERATED_ID_LENGTH);
      return { editorId, traits, wanted, written };
    }),
  );
}

function stepTraits(home: string, steps: Written[]): StepTraits[] {
  const bodies = steps.map(({ text }) => hashText(looseName(text)));
  return steps.map(({ section, text, marker }, index) => ({
    home,
    section: looseName(section).slice(0, KEPT_LETTERS),
    text: text.slice(0, KEPT_LETTERS),
    body: bodies[index] ?? 0,
    before: bodies[index - 1] ?? 0,
    after: bodies[index + 1] ?? 0,
    marker,
  }));
}

/** A key of the words together with more of the traits. */
function wordsAnd(...more: (keyof StepTraits)[]): (traits: StepTraits) => string {
  return (traits) =>
    [traits.body, looseName(traits.text), ...more.map((name) => traits[name])].join("\n");
}

/**
 * Guides repeat themselves ("Rest at the bonfire"), so equal words are one step only where nothing
 * else fits. Where it cannot be told, a step gets a new id: a lost tick is better than a wrong one.
 */
export const STEP_RULES: Rule<StepTraits>[] = [
  sameAndUnique(wordsAnd("home", "section", "before", "after")),
  sameAndUnique(wordsAnd()),
  sameAndUnique(wordsAnd("home"), false),
  sameAndUnique(wordsAnd("home", "section"), false),
  sameAndUnique((traits) => (traits.before ? wordsAnd("before")(traits) : ""), false),
  sameAndUnique((traits) => (traits.after ? wordsAnd("after")(traits) : ""), false),
  equallyMany,
  reworded,
  sameAndUnique(({ marker }) => marker, false),
];

/** Repeats of one line in one section, of which none came or went, are paired in their order. */
function equallyMany(matching: Matching<StepTraits>): void {
  const keyOf = wordsAnd("home", "section");
  const published = matching.freeHolders().filter(({ gone }) => !gone);
  const holdersByKey = groupBy(published, keyOf);
  for (const [key, claimants] of groupBy(matching.freeClaimants(), keyOf)) {
    const holders = holdersByKey.get(key) ?? [];
    if (holders.length !== claimants.length) continue;
    holders.forEach((holder, index) =>
      matching.pair(holder, claimants[index] as Claimant<StepTraits>),
    );
  }
}

interface Compared {
  holder: Holder<StepTraits>;
  claimant: Claimant<StepTraits>;
  score: number;
}

/** Pairs a step with the one that is clearly the most like it, when that is mutual. */
function reworded(matching: Matching<StepTraits>): void {
  const free = new Set(matching.freeHolders());
  const leadsFor = leadFinder(matching.holders.filter(({ gone }) => !gone));
  const rivals = new Map<object, Compared[]>();
  for (const claimant of matching.freeClaimants()) {
    const wording = wordingOf(claimant.traits.text);
    for (const [holder, was] of leadsFor(claimant.traits, wording)) {
      const score = plausibility(holder.traits, was, claimant.traits, wording);
      if (score === 0) continue;
      // One that is taken still counts as a rival: the new step may be its sibling.
      const compared = { holder, claimant, score };
      append(rivals, claimant, compared);
      append(rivals, holder, compared);
    }
  }
  const isClear = (compared: Compared, side: object): boolean =>
    (rivals.get(side) ?? []).every(
      (other) => other === compared || other.score <= compared.score - CLEAR_LEAD,
    );
  for (const claimant of matching.freeClaimants()) {
    const best = rivals.get(claimant)?.find((compared) => isClear(compared, claimant));
    if (best && free.has(best.holder) && isClear(best, best.holder))
      matching.pair(best.holder, claimant);
  }
}

type Lead = [holder: Holder<StepTraits>, wording: Wording];

/** The few earlier steps worth comparing with: those in its place, or with its rarer words. */
function leadFinder(
  holders: Holder<StepTraits>[],
): (traits: StepTraits, wording: Wording) => Lead[] {
  const cluesOf = ({ home, before, after }: StepTraits, { words }: Wording): string[] => [
    `${home} <${before}`,
    `${home} >${after}`,
    ...words,
    ...words.map((word) => `${home} ${word}`),
  ];
  const byClue = new Map<string, Lead[]>();
  for (const holder of holders) {
    const lead: Lead = [holder, wordingOf(holder.traits.text)];
    for (const clue of cluesOf(holder.traits, lead[1])) append(byClue, clue, lead);
  }
  return (traits, wording) => {
    const weights = new Map<Lead, number>();
    for (const clue of cluesOf(traits, wording)) {
      const leads = byClue.get(clue) ?? [];
      if (leads.length > MOST_SHARERS) continue;
      for (const lead of leads) weights.set(lead, (weights.get(lead) ?? 0) + 1 / leads.length);
    }
    const ranked = [...weights].sort(([, a], [, b]) => b - a);
    return ranked.slice(0, MOST_COMPARED).map(([lead]) => lead);
  };
}

/** 0 when they are two steps. The further a step has moved, the more of it must be left. */
function plausibility(was: StepTraits, before: Wording, now: StepTraits, after: Wording): number {
  // Equal words that the earlier rules left unpaired are repeats that cannot be told apart.
  if (was.body === now.body || (was.marker && now.marker && was.marker !== now.marker)) return 0;
  const likeness = likenessOf(before, after);
  if (!likeness) return 0;
  const { share, shared, swapsWords } = likeness;
  const stayed = was.home === now.home;
  const inPlace = stayed && (was.before === now.before || was.after === now.after);
  if (swapsWords) return shared >= 3 && share >= (inPlace ? 0.6 : stayed ? 0.7 : 0.8) ? share : 0;
  if (inPlace) return share >= 0.5 ? share + CLEAR_LEAD : 0;
  return shared >= 2 && share >= (stayed ? 0.6 : 0.7) ? share : 0;
}
