import type { GameHit, GameSearchResults, HitKind } from "../api/search";
import type { Work } from "../chunks";
import type { Concordance } from "../reader/concordance";
import {
  type IndexedPage,
  type IndexedStep,
  pageHit,
  rankPages,
  stepSnippet,
} from "../reader/guideSearch";
import { Horizon, type Story } from "../spoilers/horizon";
import { eachMatch } from "../text/keyList";
import { CLOSENESS, Phrase } from "../text/phrase";
import type { EntryKind, EntryList, EntryNames } from "./entryNames";
import { findMarkers, markerHit, type MarkerNames } from "./markerNames";
import { Shortlist } from "./shortlist";

/** All that one viewer may find in a game. The server and a download each put one together. */
export interface GameIndex {
  story: Story;
  pages: readonly IndexedPage[];
  /** Worth its making only where it serves many players. */
  concordance?: Concordance;
  maps: readonly MarkerNames[];
  entries: EntryNames;
}

/** `reached` is the number of the furthest page read. */
export function* searchGame(
  { story, pages, concordance, maps, entries }: GameIndex,
  query: string,
  reached?: number,
): Work<GameSearchResults> {
  const phrase = new Phrase(query);
  const horizon = new Horizon(story, reached);
  const results: GameSearchResults = { items: [], counts: [] };
  if (phrase.terms.length === 0) return results;

  function* list<Match>(
    kind: HitKind,
    found: Shortlist<Match>,
    hitOf: (match: Match, isAhead: boolean) => GameHit,
  ): Work {
    if (found.total > 0) results.counts.push({ kind, total: found.total, ahead: found.ahead });
    for (const { match, isAhead } of found.best()) {
      results.items.push(hitOf(match, isAhead));
      yield;
    }
  }
  function* listEntries(kind: EntryKind): Work {
    yield* list(kind, yield* findEntries(entries[kind], phrase, horizon), (hit, isAhead) => ({
      ...hit,
      isAhead,
    }));
  }

  yield* list("marker", yield* findMarkers(maps, phrase, horizon), (match, isAhead) => {
    return { ...markerHit(match, horizon), isAhead };
  });
  yield* listEntries("item");
  yield* listEntries("creature");

  const ahead = new Set(pages.filter(({ id }) => horizon.hidesPage(id)));
  const ranked = yield* rankPages(pages, phrase, concordance, (page) => ahead.has(page));
  const matching = new Set(ranked);
  const inOrder = pages.filter((page) => matching.has(page));
  yield* list("step", yield* findSteps(inOrder, phrase, ahead), ([page, step], isAhead) => {
    const words = { title: page.title.text, snippet: stepSnippet(page, step, phrase) };
    return { kind: "step", id: step.id, tickId: step.tickId, pageId: page.id, ...words, isAhead };
  });
  const best = new Shortlist<IndexedPage>();
  for (const page of ranked) best.add(page, CLOSENESS.name, ahead.has(page));
  yield* list("page", best, (page, isAhead) => {
    return { kind: "page", id: page.id, ...pageHit(page, phrase), isAhead };
  });
  yield* listEntries("achievement");
  return results;
}

function* findEntries(list: EntryList, phrase: Phrase, horizon: Horizon): Work<Shortlist<GameHit>> {
  const found = new Shortlist<GameHit>();
  yield* eachMatch(list, phrase, (place) => {
    const { hit, key, pageId } = list.entries[place]!;
    const byName = phrase.closeness(key);
    found.add(hit, byName < 0 ? CLOSENESS.anywhere : byName, !!pageId && horizon.hidesPage(pageId));
  });
  return found;
}

function* findSteps(
  pages: readonly IndexedPage[],
  phrase: Phrase,
  ahead: ReadonlySet<IndexedPage>,
): Work<Shortlist<[IndexedPage, IndexedStep]>> {
  const found = new Shortlist<[IndexedPage, IndexedStep]>();
  for (const page of pages) {
    const isAhead = ahead.has(page);
    yield* eachMatch(page.stepKeys, phrase, (step, closeness) =>
      found.add([page, page.steps[step]!], closeness, isAhead),
    );
  }
  return found;
}
