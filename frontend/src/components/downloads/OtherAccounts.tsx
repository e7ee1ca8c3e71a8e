import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { deleteOthersDownloads } from "../../data/downloads/actions";
import { copyBytes, downloads } from "../../data/downloads/records";
import { useUserId } from "../../data/session/session";
import { Icon } from "../shared/Icon";
import { ListRow } from "../shared/ListRow";
import { DeleteDialog } from "./DeleteDialog";
import { sizeWords } from "./sizeWords";

/** Whoever holds the device may free this space, but is told neither whose it is nor what. */
export function OtherAccounts(): ReactElement | null {
  const { t } = useTranslation("downloads");
  const [asking, setAsking] = useState(false);
  const userId = useUserId();
  const others = downloads.useValue().filter((download) => download.userId !== userId);
  if (others.length === 0) return null;
  return (
    <>
      <ListRow
        icon="lock"
        title={t("signedOut")}
        detail={t("signedOutDetail", { size: sizeWords(copyBytes(others)) })}
        trailing={<Icon name="delete-outline" color="muted" />}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <DeleteDialog
          title={t("signedOut")}
          message={t("deleteSignedOut")}
          onDelete={() => deleteOthersDownloads(userId)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
