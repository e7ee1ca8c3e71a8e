import type { Guide } from "@ggr/domain/content/guide";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { useOffer } from "../../data/downloads/offer";
import { Button } from "../shared/Button";
import { Dialog } from "../shared/Dialog";
import { ErrorText } from "../shared/ErrorText";
import { Text } from "../shared/Text";
import { Toggle } from "../shared/Toggle";
import { sizeWords } from "./sizeWords";

interface Props {
  guide: Guide;
  onStart: (guide: Guide, withoutLargePictures: boolean) => void;
  onClose: () => void;
}

const COUNTED = ["page", "map", "checklist", "item", "creature", "achievement"] as const;

/** What a download holds and how large it is, before anything is fetched. */
export function OfferDialog({ guide, onStart, onClose }: Props): ReactElement {
  const { t } = useTranslation(["downloads", "guides", "common"]);
  const { data: offer, error, refetch, isFetching } = useOffer(guide.id);
  const [withLarge, setWithLarge] = useState(true);
  const contents = COUNTED.filter((kind) => guide[`${kind}Count`] > 0)
    .map((kind) => t(`guides:count.${kind}`, { count: guide[`${kind}Count`] }))
    .join(", ");
  const { bytes = 0, largePictureBytes = 0 } = offer ?? {};
  const size = sizeWords(withLarge ? bytes : bytes - largePictureBytes);

  return (
    <Dialog title={guide.title} onClose={onClose}>
      <Text color="muted">{t("holds", { contents })}</Text>
      {offer?.hasExtras && <Text color="muted">{t("withExtras")}</Text>}
      {largePictureBytes > 0 && (
        <>
          <Toggle
            label={t("largePictures", { size: sizeWords(largePictureBytes) })}
            value={withLarge}
            onChange={setWithLarge}
          />
          <Text type="caption" color="muted">
            {t("largePicturesHint")}
          </Text>
        </>
      )}
      {!offer && error && !isFetching ? (
        <>
          <ErrorText error={error} />
          <Button label={t("common:retry")} onPress={() => void refetch()} />
        </>
      ) : (
        <Button
          look="primary"
          icon="download"
          label={offer ? t("downloadSize", { size }) : t("measuring")}
          disabled={!offer}
          onPress={() => {
            onClose();
            onStart(guide, !withLarge);
          }}
        />
      )}
    </Dialog>
  );
}
