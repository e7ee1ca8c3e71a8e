import { gameOf, ownerOf } from "@ggr/domain/ids";
import { travels } from "@ggr/domain/progress/file";
import { FIRST_RUN, parseKind, scopeOf, storedKind, valueCheck } from "@ggr/domain/progress/kinds";
import type {
  ProgressKind,
  ProgressRecord,
  ProgressValues,
  StoredRecord,
} from "@ggr/domain/progress/record";
import { type ListedRun, listRuns, parseRunKey, runKey } from "@ggr/domain/progress/runs";
import type { Change, RecordStore } from "./recordStore";

/** An empty list means that anything may differ, as in another run or account. */
export type ProgressListener = (changed: ProgressRecord[]) => void;

const CHOOSES_RUN = new Set(["run", "playing", "playingHere"]);

/** One player's progress as screens see it: for each game, the run that is being played. */
export class ProgressBook {
  private readonly currentRuns = new Map<string, string>();

  constructor(
    readonly store: RecordStore,
    listener: ProgressListener,
  ) {
    store.onChange((changed) => {
      if (changed === "all") this.currentRuns.clear();
      if (changed === "all" || this.switchesRun(changed)) return listener([]);
      const shown = this.shownOf(changed);
      if (shown.length > 0) listener(shown);
    });
  }

  get<Kind extends ProgressKind>(kind: Kind, id: string): ProgressValues[Kind] | undefined {
    const values = this.store.within(this.kindFor(kind, id), ownerOf(id));
    return values.get(id) as ProgressValues[Kind] | undefined;
  }

  /** By id: a map's ticks, a guide's bookmarks or, with no owner, every guide's position. */
  within<Kind extends ProgressKind>(
    kind: Kind,
    ownerId = "",
  ): ReadonlyMap<string, ProgressValues[Kind]> {
    if (ownerId || scopeOf(kind) !== "run") {
      const values = this.store.within(this.kindFor(kind, ownerId), ownerId);
      return values as ReadonlyMap<string, ProgressValues[Kind]>;
    }
    const withRuns = [...this.within("run").keys()].map((key) => parseRunKey(key).gameId);
    return new Map(
      [...this.store.within(kind, "").keys(), ...withRuns].flatMap((gameId) => {
        const value = this.get(kind, gameId);
        return value === undefined ? [] : [[gameId, value]];
      }),
    );
  }

  record<Kind extends ProgressKind>(kind: Kind, id: string): ProgressRecord<Kind> | undefined {
    const stored = this.store.record(this.kindFor(kind, id), id);
    return stored && { kind, id, updatedAt: stored.updatedAt, value: this.get(kind, id) ?? null };
  }

  /** The player's own change to one id or many. Null removes. Resolves once the save has ended. */
  async set<Kind extends ProgressKind>(
    kind: Kind,
    ids: string | readonly string[],
    value: ProgressValues[Kind] | null,
  ): Promise<void> {
    const list = typeof ids === "string" ? [ids] : ids;
    const games = scopeOf(kind) === "run" ? [...new Set(list.map(gameOf))] : [];
    // Once a run is played here, a switch on another device leaves this one in it.
    const kept = games
      .filter((id) => this.get("playingHere", id) !== this.currentRun(id))
      .map((id) => ({ kind: "playingHere", id, value: this.currentRun(id) }));
    await this.store.set([...this.changes(kind, list, value), ...kept]);
  }

  /** What `set` would store now. Made later, they still reach this run, as an Undo must. */
  changes<Kind extends ProgressKind>(
    kind: Kind,
    ids: readonly string[],
    value: ProgressValues[Kind] | null,
  ): Change[] {
    return ids.map((id) => ({ kind: this.kindFor(kind, id), id, value }));
  }

  runs(gameId: string): ListedRun[] {
    const first = this.store.record("run", runKey(gameId, FIRST_RUN));
    return listRuns(gameId, this.within("run"), first?.value === null);
  }

  currentRun(gameId: string): string {
    let runId = this.currentRuns.get(gameId);
    if (runId === undefined) {
      const ids = this.runs(gameId).map(({ id }) => id);
      const chosen = [this.get("playingHere", gameId), this.get("playing", gameId)];
      runId = chosen.find((id) => id && ids.includes(id)) ?? ids[0]!;
      this.currentRuns.set(gameId, runId);
    }
    return runId;
  }

  /** What the player would take elsewhere: all that is set, but for deleted runs' records. */
  async belongings(): Promise<StoredRecord[]> {
    const isLive = (kind: string, id: string): boolean =>
      scopeOf(kind) !== "run" ||
      this.runs(gameOf(id)).some((run) => run.id === parseKind(kind).runId);
    const [byGuide, owned] = await Promise.all([
      this.store.records("set", ({ kind, ownerId }) => travels(kind) && !ownerId),
      this.store.records(
        "set",
        ({ kind, ownerId }) => travels(kind) && !!ownerId && isLive(kind, ownerId),
      ),
    ]);
    return byGuide.filter(({ kind, id }) => isLive(kind, id)).concat(owned);
  }

  /** The kind as it is stored for this id's game, in the run being played. */
  kindFor(kind: ProgressKind, id: string): string {
    return scopeOf(kind) === "run" ? storedKind(kind, this.currentRun(gameOf(id))) : kind;
  }

  private switchesRun(changed: StoredRecord[]): boolean {
    const choices = changed.filter(({ kind }) => CHOOSES_RUN.has(kind));
    const switched = choices.filter(({ id }) => {
      const { gameId } = parseRunKey(id);
      const before = this.currentRuns.get(gameId);
      this.currentRuns.delete(gameId);
      return before !== undefined && before !== this.currentRun(gameId);
    });
    return switched.length > 0;
  }

  private shownOf(changed: StoredRecord[]): ProgressRecord[] {
    const shown: ProgressRecord[] = [];
    for (const record of changed) {
      const kind = parseKind(record.kind).kind as ProgressKind;
      if (!scopeOf(kind) || this.kindFor(kind, record.id) !== record.kind) continue;
      const value = valueCheck(kind)(record.value) ? record.value : null;
      shown.push({ ...record, kind, value } as ProgressRecord);
    }
    return shown;
  }
}
