import { BENEFITS, type EntitlementKind } from "@ggr/domain/billing/benefits";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { HeldPlans } from "../../components/membership/HeldPlans";
import { PlanCard } from "../../components/membership/PlanCard";
import { PurchaseDialog } from "../../components/membership/PurchaseDialog";
import { Button } from "../../components/shared/Button";
import { ErrorText } from "../../components/shared/ErrorText";
import { ListRow } from "../../components/shared/ListRow";
import { openOutside } from "../../components/shared/openOutside";
import { Screen } from "../../components/shared/Screen";
import { Section } from "../../components/shared/Section";
import { Loaded } from "../../components/shared/States";
import { Text } from "../../components/shared/Text";
import { useMemberAction } from "../../components/shared/useMemberAction";
import { useOnline } from "../../data/api/connection";
import { useGuide } from "../../data/guides/guide";
import type { PricedProduct } from "../../data/membership/billing";
import { useHasExtras, useHoldings } from "../../data/membership/entitlements";
import {
  TAKES_NO_MONEY,
  useProducts,
  useRestore,
  useStoreAccepted,
} from "../../data/membership/shop";
import { showNotice } from "../../data/notices";
import { useUserId } from "../../data/session/session";
import type { RouteProps } from "../../navigation/screenTable";

const STORE_SETTINGS = [
  { os: "ios", name: "appStore", url: "https://apps.apple.com/account/subscriptions" },
  { os: "android", name: "googlePlay", url: "https://play.google.com/store/account/subscriptions" },
] as const;

export default function MembershipScreen({
  route: { params },
}: RouteProps<"Membership">): ReactElement {
  const { t } = useTranslation("membership");
  const gameId = params?.gameId;
  const game = useGuide(gameId).data?.title;
  const signedIn = useUserId() !== null;
  const holdings = useHoldings();
  const hasExtras = useHasExtras(gameId);
  const products = useProducts(hasExtras ? gameId : undefined);
  const accepted = useStoreAccepted();
  const online = useOnline();
  const restore = useRestore();
  const asMember = useMemberAction();
  const [buying, setBuying] = useState<PricedProduct | null>(null);
  const canBuy = online && accepted === true;
  const gives = (kind: EntitlementKind): boolean =>
    BENEFITS[kind].some((benefit) => benefit === params?.wants);
  const announce = ({ sent, held }: { sent: number; held: number }): void =>
    showNotice({ message: sent === 0 && held > 0 ? t("allHere") : t("restored", { count: sent }) });

  return (
    <Screen title={t("title")} scroll>
      <Section title={t("yourPlan")}>
        {signedIn ? (
          <Loaded query={holdings}>{({ items }) => <HeldPlans held={items} />}</Loaded>
        ) : (
          <HeldPlans held={[]} />
        )}
      </Section>
      <Section title={t("plans")} gap={12}>
        {params?.wants === "downloads" && <Text>{t("downloadsHint")}</Text>}
        {!online && <Text color="muted">{t("offline")}</Text>}
        {accepted === false && <Text color="muted">{t("unavailable")}</Text>}
        {accepted && TAKES_NO_MONEY && <Text color="limeText">{t("demo")}</Text>}
        <Loaded query={products}>
          {(all) =>
            [...new Set(all.map(({ kind }) => kind))]
              .sort((a, b) => Number(gives(b)) - Number(gives(a)))
              .map((kind, index) => (
                <PlanCard
                  key={kind}
                  kind={kind}
                  products={all.filter((product) => product.kind === kind)}
                  held={holdings.data?.items ?? []}
                  game={game}
                  stripe={index}
                  disabled={!canBuy}
                  onBuy={(product) => asMember(() => setBuying(product))}
                />
              ))
          }
        </Loaded>
        {!gameId && <Text color="muted">{t("passHint")}</Text>}
        <Button
          label={t("restore")}
          disabled={!canBuy}
          busy={restore.isPending}
          onPress={() => asMember(() => restore.mutate(undefined, { onSuccess: announce }))}
        />
        <ErrorText error={restore.error} />
      </Section>
      <Section title={t("manage")}>
        {STORE_SETTINGS.filter(({ os }) => Platform.OS === os || Platform.OS === "web").map(
          ({ name, url }) => (
            <ListRow
              key={name}
              icon="open-in-new"
              title={t(name)}
              onPress={() => openOutside(url)}
            />
          ),
        )}
      </Section>
      {buying && signedIn && (
        <PurchaseDialog
          product={buying}
          held={holdings.data?.items ?? []}
          onClose={() => setBuying(null)}
        />
      )}
    </Screen>
  );
}
