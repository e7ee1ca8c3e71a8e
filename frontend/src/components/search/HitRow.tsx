import type { GameHit, HitOf } from "@ggr/domain/api/search";
import { gameOf } from "@ggr/domain/ids";
import type { Phrase } from "@ggr/domain/text/phrase";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGameMaps } from "../../data/maps/maps";
import { setFound, useFound, useFoundCount } from "../../data/progress/ticks";
import { useSecret } from "../../data/spoilers/secrets";
import { CategoryBadge } from "../mapCanvas/CategoryBadge";
import { Badge, BADGE_SIZE } from "../playthrough/TallyRow";
import { Tick } from "../shared/Tick";
import { NamesakesRow, ResultRow } from "./ResultRow";

interface Props<Hit> {
  hit: Hit;
  phrase: Phrase;
  onPress: () => void;
}

export function HitRow({ hit, ...row }: Props<GameHit>): ReactElement {
  const { t } = useTranslation("search");
  const { title, snippet } = hit;
  switch (hit.kind) {
    case "marker":
      return <MarkerRow hit={hit} {...row} />;
    case "step":
      return <StepRow hit={hit} {...row} />;
    case "achievement":
      return <AchievementRow hit={hit} {...row} />;
    case "page":
      return <ResultRow {...row} title={title} detail={hit.inSpoiler ? t("inSpoiler") : snippet} />;
    default: {
      const badge = <Badge icon={hit.kind === "item" ? "inventory-2" : "pets"} fill="cyan" />;
      return <ResultRow {...row} title={title} detail={snippet} badge={badge} />;
    }
  }
}

function MarkerRow({ hit, ...row }: Props<HitOf<"marker">>): ReactElement {
  const { t } = useTranslation("search");
  const { title, snippet, mapId, count, markerIds } = hit;
  const maps = useGameMaps(gameOf(mapId)).data?.items ?? [];
  const map = maps.find(({ id }) => id === mapId);
  const category = map?.categories.find(({ id }) => id === hit.categoryId);
  const mapName = maps.length > 1 ? map?.name : undefined;
  const found = useFoundCount(markerIds);
  const badge = category ? (
    <CategoryBadge category={category} size={BADGE_SIZE} />
  ) : (
    <Badge icon="place" fill="cyan" />
  );
  if (count === 1) {
    const detail = [snippet, mapName, found > 0 && t("found")].filter(Boolean).join(" · ");
    return <ResultRow {...row} title={title} detail={detail} badge={badge} />;
  }
  // A hit lists only so many ids, and a part of the ticks would be a wrong count.
  const counts = { count, found: markerIds.length === count ? found : 0, ahead: hit.aheadCount };
  return <NamesakesRow {...row} {...counts} title={title} badge={badge} mapName={mapName} />;
}

function StepRow({ hit, ...row }: Props<HitOf<"step">>): ReactElement {
  const { title, snippet, tickId } = hit;
  const checked = useFound(tickId);
  const tick = (
    <Tick
      label={snippet}
      subject={tickId}
      checked={checked}
      onChange={(done) => setFound(tickId, done)}
    />
  );
  return <ResultRow {...row} isProse title={snippet} detail={title} trailing={tick} />;
}

function AchievementRow({ hit, ...row }: Props<HitOf<"achievement">>): ReactElement {
  const { t } = useTranslation("search");
  const { veiled, reveal } = useSecret(hit);
  const badge = <Badge icon={veiled ? "visibility-off" : "emoji-events"} fill="violet" />;
  return veiled ? (
    <ResultRow title={t("secret")} detail={t("secretDetail")} badge={badge} onPress={reveal} />
  ) : (
    <ResultRow {...row} title={hit.title} detail={hit.snippet} badge={badge} />
  );
}
