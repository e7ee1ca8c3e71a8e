import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { unlist } from "../../data/downloads/syncedList";
import { useGuide } from "../../data/guides/guide";
import { Cover } from "../listing/Cover";
import { IconButton } from "../shared/IconButton";
import { ListRow } from "../shared/ListRow";
import { Section } from "../shared/Section";
import { Row } from "../shared/Stack";
import { COVER_WIDTH } from "./DownloadRow";
import { useStartDownload } from "./useStartDownload";

function OfferRow({ userId, guideId }: { userId: string; guideId: string }): ReactElement {
  const { t } = useTranslation(["downloads", "guides"]);
  const { data: guide, error } = useGuide(guideId);
  const start = useStartDownload();
  const title = guide?.title ?? guideId;
  return (
    <ListRow
      title={title}
      detail={guide ? t("guides:count.page", { count: guide.pageCount }) : error?.message}
      leading={<Cover game={guide ?? { id: guideId, title, coverUrl: null }} width={COVER_WIDTH} />}
      trailing={
        <Row>
          <IconButton
            icon="close"
            color="muted"
            label={t("actionOn", { label: t("unlist"), title })}
            onPress={() => void unlist(userId, guideId)}
          />
          {guide && (
            <IconButton
              icon="download"
              color="cyanText"
              label={t("actionOn", { label: t("download"), title })}
              onPress={() => start.choose(guide)}
            />
          )}
          {start.dialog}
        </Row>
      }
    />
  );
}

/** Offers the guides on the member's synced list that this device does not have. */
export function OtherDevices({ userId, ids }: { userId: string; ids: string[] }): ReactElement {
  const { t } = useTranslation("downloads");
  return (
    <Section title={t("elsewhere")}>
      {ids.map((id) => (
        <OfferRow key={id} userId={userId} guideId={id} />
      ))}
    </Section>
  );
}
