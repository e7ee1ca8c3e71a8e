import type { Tag } from "@ggr/domain/content/playthrough";
import type { ReactElement } from "react";
import { setTagOn, useOffTags } from "../../data/playthrough/stepSettings";
import { Column } from "../shared/Stack";
import { Toggle } from "../shared/Toggle";

/** The reader's own filter: a tag that is off is out of the pages and out of the totals. */
export function TagSwitches({ gameId, tags }: { gameId: string; tags: Tag[] }): ReactElement {
  const off = useOffTags(gameId, tags);
  return (
    <Column>
      {tags.map(({ id, name }) => (
        <Toggle
          key={id}
          label={name}
          value={!off.has(id)}
          onChange={(on) => setTagOn(gameId, id, on)}
        />
      ))}
    </Column>
  );
}
