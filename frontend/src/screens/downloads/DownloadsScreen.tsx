import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { DeleteDialog } from "../../components/downloads/DeleteDialog";
import { DownloadRow } from "../../components/downloads/DownloadRow";
import { LapseCard } from "../../components/downloads/LapseCard";
import { OtherAccounts } from "../../components/downloads/OtherAccounts";
import { OtherDevices } from "../../components/downloads/OtherDevices";
import { sizeWords } from "../../components/downloads/sizeWords";
import { Button } from "../../components/shared/Button";
import { Screen } from "../../components/shared/Screen";
import { Section } from "../../components/shared/Section";
import { Empty } from "../../components/shared/States";
import { deleteDownload } from "../../data/downloads/actions";
import { useDownloadedElsewhere } from "../../data/downloads/syncedList";
import { copyBytes, useOwnDownloads } from "../../data/downloads/records";
import { useBenefit } from "../../data/membership/entitlements";
import { useUserId } from "../../data/session/session";

export default function DownloadsScreen(): ReactElement {
  const { t } = useTranslation("downloads");
  const navigation = useNavigation();
  const userId = useUserId();
  const allowed = useBenefit("downloads");
  const own = useOwnDownloads();
  const elsewhere = useDownloadedElsewhere();
  const [chosenId, choose] = useState<string | null>(null);
  const chosen = own.find(({ id }) => id === chosenId);
  const keepUntil = own[0]?.keepUntil;

  return (
    <Screen title={t("title")} scroll>
      {!!keepUntil && <LapseCard keepUntil={keepUntil} />}
      {own.length > 0 ? (
        <Section title={t("here", { size: sizeWords(copyBytes(own)) })}>
          {own.map((download) => (
            <DownloadRow
              key={download.id}
              download={download}
              onPress={() => choose(download.id)}
            />
          ))}
        </Section>
      ) : (
        <Empty icon="download" title={t("empty")} message={t(allowed ? "howTo" : "needsPremium")}>
          {!allowed && (
            <Button label={t("seePlans")} onPress={() => navigation.navigate("Membership")} />
          )}
        </Empty>
      )}
      {!!userId && elsewhere.length > 0 && <OtherDevices userId={userId} ids={elsewhere} />}
      <OtherAccounts />
      {chosen && (
        <DeleteDialog
          title={chosen.guide.title}
          message={t("deleteQuestion")}
          onDelete={() => deleteDownload(chosen)}
          onClose={() => choose(null)}
        >
          {chosen.copy && (
            <Button
              icon="menu-book"
              label={t("open")}
              onPress={() => {
                choose(null);
                navigation.navigate("GuideOverview", { id: chosen.guide.id });
              }}
            />
          )}
        </DeleteDialog>
      )}
    </Screen>
  );
}
