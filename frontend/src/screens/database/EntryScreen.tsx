import { entryAddress } from "@ggr/domain/site/addresses";
import type { DatabaseEntry } from "@ggr/domain/api/database";
import { groupsOf, numberLabel } from "@ggr/domain/database/entryFinder";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Artwork } from "../../components/database/Artwork";
import { EntryTick } from "../../components/database/EntryTick";
import { EvolutionChain } from "../../components/database/EvolutionChain";
import { Locations } from "../../components/database/Locations";
import { MatchupGrid } from "../../components/database/MatchupGrid";
import { StatTable } from "../../components/database/StatTable";
import { Card } from "../../components/shared/Card";
import { Screen } from "../../components/shared/Screen";
import { Section } from "../../components/shared/Section";
import { Column, Row } from "../../components/shared/Stack";
import { Loaded } from "../../components/shared/States";
import { Text } from "../../components/shared/Text";
import { useEntry } from "../../data/database/database";
import type { RouteProps } from "../../navigation/screenTable";
import { ShareButton } from "../../components/shared/ShareButton";

function Entry({ entry }: { entry: DatabaseEntry }): ReactElement {
  const { t } = useTranslation("database");
  const { id, name, description, stats } = entry;
  return (
    <>
      <Card>
        <Row gap="gutter" flexWrap="wrap">
          <Artwork entry={entry} size={entry.artUrl ? 128 : 64} alt={t("artwork", { name })} />
          <Column flexGrow={1} flexShrink={1} flexBasis={150} gap={4}>
            <Text type="display" heading={2}>
              {name}
            </Text>
            <Text type="strong" color="cyanText">
              {[numberLabel(entry), ...groupsOf(entry)].filter(Boolean).join(" · ")}
            </Text>
          </Column>
        </Row>
        {description !== "" && <Text>{description}</Text>}
        <Column alignSelf="flex-start" marginLeft={-10}>
          <EntryTick entry={entry} kind={entry.kind} />
        </Column>
      </Card>
      {stats.length > 0 && (
        <Section title={t("stats")}>
          <StatTable stats={stats} />
        </Section>
      )}
      {entry.kind === "creature" && (
        <>
          {entry.chain.length > 0 && <EvolutionChain chain={entry.chain} currentId={id} />}
          <MatchupGrid creature={entry} />
        </>
      )}
      {entry.markerIds.length > 0 && <Locations key={id} entryId={id} name={entry.name} />}
    </>
  );
}

/** Markers and pages link to items and creatures alike, so both routes show either. */
export default function EntryScreen({ route }: RouteProps<"Item" | "Creature">): ReactElement {
  const { t } = useTranslation("database");
  const query = useEntry(route.params.id);
  return (
    <Screen
      scroll
      title={query.data?.name ?? t("title")}
      actions={
        query.data && (
          <ShareButton
            title={query.data.name}
            address={entryAddress(query.data.kind, query.data.id)}
          />
        )
      }
    >
      <Loaded query={query}>{(entry) => <Entry entry={entry} />}</Loaded>
    </Screen>
  );
}
