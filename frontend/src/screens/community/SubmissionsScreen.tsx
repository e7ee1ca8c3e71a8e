import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { MembersOnly } from "../../components/shared/MembersOnly";
import { ConfirmButton } from "../../components/community/ConfirmButton";
import { PagedList } from "../../components/community/PagedList";
import { SubmissionCard } from "../../components/community/SubmissionCard";
import { Screen } from "../../components/shared/Screen";
import { Empty } from "../../components/shared/States";
import { useOwnSubmissions, withdrawMarker } from "../../data/community/submissions";

function OwnMarkers(): ReactElement {
  const { t } = useTranslation("community", { keyPrefix: "marker" });
  return (
    <PagedList
      list={useOwnSubmissions()}
      empty={<Empty icon="add-location-alt" title={t("emptyTitle")} message={t("emptyMessage")} />}
    >
      {(marker, index) => (
        <SubmissionCard marker={marker} stripe={index}>
          {marker.status === "pending" && (
            <ConfirmButton
              kind="marker.withdraw"
              quote={marker.title}
              action={() => withdrawMarker(marker.id)}
            />
          )}
        </SubmissionCard>
      )}
    </PagedList>
  );
}

export default function SubmissionsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t("settings.submissions")}>
      <MembersOnly>
        <OwnMarkers />
      </MembersOnly>
    </Screen>
  );
}
