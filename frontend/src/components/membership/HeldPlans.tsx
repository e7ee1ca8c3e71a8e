import type { Entitlement } from "@ggr/domain/api/billing";
import { needlessBeside } from "@ggr/domain/billing/products";
import { format } from "date-fns/format";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useGuide } from "../../data/guides/guide";
import { ListRow } from "../shared/ListRow";

export function HeldPlans({ held }: { held: Entitlement[] }): ReactElement {
  const { t } = useTranslation("membership");
  const active = held.filter((entitlement) => entitlement.active);
  if (active.length === 0)
    return <ListRow icon="person" title={t("free")} detail={t("freeDetail")} />;
  const needless = needlessBeside(active, active);
  return (
    <>
      {active.map((entitlement, index) =>
        entitlement.gameId ? (
          <HeldPass key={index} gameId={entitlement.gameId} />
        ) : (
          <HeldPlan key={index} {...entitlement} isNeedless={needless.includes(entitlement)} />
        ),
      )}
    </>
  );
}

function HeldPlan({
  kind,
  period,
  renewsAt,
  endsAt,
  isNeedless,
}: Entitlement & { isNeedless: boolean }): ReactElement {
  const { t } = useTranslation(["membership", "guides"]);
  const date =
    endsAt &&
    t(renewsAt ? "renews" : "ends", { date: format(endsAt, t("guides:dateFormat.long")) });
  return (
    <ListRow
      icon="workspace-premium"
      title={t(`kind.${kind}`)}
      detail={[t(`period.${period}`), date, isNeedless && t("needless")]
        .filter(Boolean)
        .join(" · ")}
    />
  );
}

function HeldPass({ gameId }: { gameId: string }): ReactElement {
  const { t } = useTranslation("membership");
  const game = useGuide(gameId).data?.title ?? gameId;
  return <ListRow icon="map" title={t("kind.mappass")} detail={`${game} · ${t("period.life")}`} />;
}
