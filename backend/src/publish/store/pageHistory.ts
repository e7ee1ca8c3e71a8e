import { paragraphsOf } from "@ggr/domain/reader/pageText";
import { wordingOf } from "@ggr/domain/reader/paragraphs";
import { toJson } from "../../db/json";
import type { Tables } from "../../db/tables";

/** What to remember of the pages that the publish numbered `serial` edits or removes. */
export function endedRevisions(
  before: Tables["pages"][],
  after: Tables["pages"][],
  serial: number,
): Tables["pageHistory"][] {
  const revisions = new Map(after.map(({ id, revision }) => [id, revision]));
  return before
    .filter(({ id, revision }) => revisions.get(id) !== revision)
    .map(({ gameId, id, revision, html }) => ({
      gameId,
      pageId: id,
      revision,
      endedIn: serial,
      wording: toJson(paragraphsOf(html).map(wordingOf)),
    }));
}
