import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions } from "react-native";
import { DocumentView } from "../../components/reader/DocumentView";
import { PreferencesForm } from "../../components/reader/PreferencesForm";
import { usePaper } from "../../components/reader/usePaper";
import { Screen, ScrollColumn } from "../../components/shared/Screen";
import { Column } from "../../components/shared/Stack";

const PREVIEW = { tallest: 200, share: 0.26 };

export default function PreferencesScreen(): ReactElement {
  const { t } = useTranslation("reader", { keyPrefix: "preferences" });
  const { height } = useWindowDimensions();
  return (
    <Screen title={t("title")}>
      <Column
        height={Math.min(PREVIEW.tallest, height * PREVIEW.share)}
        borderTopWidth={1}
        borderBottomWidth={1}
        borderColor="border"
      >
        <DocumentView paper={usePaper()} title={t("preview")} html={`<p>${t("previewText")}</p>`} />
      </Column>
      <ScrollColumn>
        <PreferencesForm />
      </ScrollColumn>
    </Screen>
  );
}
