import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { refresh } from "../../data/api/queries";
import { useStartedGuides } from "../../data/shelf/startedGuides";
import { GuideRow } from "../guides/GuideRow";
import { RowGrid } from "../listing/RowGrid";
import { Button } from "../shared/Button";
import { Card } from "../shared/Card";
import { Section } from "../shared/Section";
import { Column } from "../shared/Stack";
import { Loading } from "../shared/States";
import { Text } from "../shared/Text";

const NO_TERMS: string[] = [];

/** The guides being read on this device, under an offer to sign in. */
export function GuestShelf(): ReactElement {
  const { t } = useTranslation("shelf", { keyPrefix: "guest" });
  const navigation = useNavigation();
  const { guides, loading } = useStartedGuides();
  const header = (
    <Column gap={12} paddingTop={12}>
      <Card>
        <Text type="title" heading={2}>
          {t("title")}
        </Text>
        <Text color="muted">{t("message")}</Text>
        <Button look="primary" label={t("signIn")} onPress={() => navigation.navigate("SignIn")} />
      </Card>
      <Section title={t("reading")}>
        {guides.length === 0 && (loading ? <Loading /> : <Text color="muted">{t("none")}</Text>)}
      </Section>
    </Column>
  );
  return (
    <RowGrid
      rows={guides}
      renderRow={(guide, index) => <GuideRow row={guide} index={index} terms={NO_TERMS} />}
      onRefresh={() => refresh("GET /api/guides/:id")}
      ListHeaderComponent={header}
    />
  );
}
