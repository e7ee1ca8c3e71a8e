import type { Guide } from "@ggr/domain/content/guide";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useDownload } from "../../data/downloads/records";
import { IconButton } from "../shared/IconButton";
import { useStartDownload } from "./useStartDownload";

/** For the overview's top bar. Once there is a download, it leads to the list of them. */
export function DownloadButton({ guide }: { guide: Guide }): ReactElement {
  const { t } = useTranslation("downloads");
  const navigation = useNavigation();
  const download = useDownload(guide.id);
  const start = useStartDownload();
  if (!download) {
    return (
      <>
        <IconButton icon="download" label={t("download")} onPress={() => start.choose(guide)} />
        {start.dialog}
      </>
    );
  }
  return (
    <IconButton
      icon={download.copy ? "download-done" : "downloading"}
      color="cyanText"
      label={t("title")}
      onPress={() => navigation.navigate("Downloads")}
    />
  );
}
