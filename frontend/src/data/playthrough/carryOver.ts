import type { Goals } from "@ggr/domain/content/goals";
import { type TickMove, tickMoves } from "@ggr/domain/playthrough/goals";
import { carryTicks, onTicks } from "../progress/ticks";

/** By game id. Moves are listed under the id that they copy from. */
const followed = new Map<string, { goals: Goals; moves: Map<string, TickMove[]> }>();

/**
 * Keeps ticks with their things when an editor links one to a marker or unlinks it: now, and
 * whenever a sync, a file or another run brings older ticks.
 */
export function carryOver(gameId: string, goals: Goals): void {
  if (followed.get(gameId)?.goals === goals) return;
  const all = tickMoves(goals);
  const moves = new Map<string, TickMove[]>();
  for (const move of all) moves.set(move.from, [...(moves.get(move.from) ?? []), move]);
  followed.set(gameId, { goals, moves });
  void carryTicks(all);
}

onTicks((changes) => {
  for (const { moves } of followed.values()) {
    const ids = changes === "all" ? [...moves.keys()] : changes.map(({ id }) => id);
    const due = ids.flatMap((id) => moves.get(id) ?? []);
    if (due.length > 0) void carryTicks(due);
  }
});
