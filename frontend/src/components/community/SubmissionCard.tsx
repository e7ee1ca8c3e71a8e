import type { Submission } from "@ggr/domain/api/community";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { PrivatePicture } from "../shared/PrivatePicture";
import { Button } from "../shared/Button";
import { Card } from "../shared/Card";
import { Column } from "../shared/Stack";
import { Text } from "../shared/Text";

const STATUS_COLORS = { pending: "violetText", approved: "success", rejected: "error" } as const;

interface Props {
  marker: Submission;
  stripe: number;
  /** What can be done with it. */
  children?: ReactNode;
}

export function SubmissionCard({ marker, stripe, children }: Props): ReactElement {
  const { t } = useTranslation("community", { keyPrefix: "marker" });
  const navigation = useNavigation();
  const { id, mapId, title, description, imageUrl, status, rejectReason, categoryName } = marker;
  return (
    <Card stripe={stripe}>
      <Column gap={2}>
        <Text type="eyebrow" color={STATUS_COLORS[status]}>
          {t(status)}
        </Text>
        <Text type="title" heading={2}>
          {title}
        </Text>
        <Text type="caption" color="muted">
          {[marker.gameTitle, marker.mapName, categoryName ?? t("unplaced")].join(" · ")}
        </Text>
      </Column>
      {!!description && <Text>{description}</Text>}
      {imageUrl && <PrivatePicture url={imageUrl} alt={t("photoOf", { title })} />}
      {rejectReason && <Text type="strong">{t("reason", { reason: rejectReason })}</Text>}
      {status !== "rejected" && categoryName && (
        <Button
          icon="map"
          label={t("showOnMap")}
          onPress={() => navigation.navigate("Map", { id: mapId, marker: id })}
        />
      )}
      {children}
    </Card>
  );
}
