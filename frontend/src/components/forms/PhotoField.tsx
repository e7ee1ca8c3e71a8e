import { openSettings } from "expo-linking";
import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { choosePhoto, useGalleryDenied } from "../../data/forms/gallery";
import { Button } from "../shared/Button";
import { ErrorText } from "../shared/ErrorText";
import { Column, Row } from "../shared/Stack";
import { Text } from "../shared/Text";
import { PrivatePicture } from "../shared/PrivatePicture";

interface Props {
  label: string;
  /** A stored picture's address, or one on this device that is ready for `uploadPhoto`. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** Hears of a choice that is being made. The promise is false when it fails. */
  onChoosing?: (chosen: Promise<boolean>) => void;
  disabled?: boolean;
}

export function PhotoField({ label, value, onChange, onChoosing, disabled }: Props): ReactElement {
  const { t } = useTranslation("account", { keyPrefix: "photo" });
  const denied = useGalleryDenied();
  const [failed, setFailed] = useState(false);
  // A slow photo must not land on top of a later choice.
  const latest = useRef(0);
  function choose(): void {
    const choice = ++latest.current;
    setFailed(false);
    const chosen = choosePhoto().then(
      (uri) => {
        if (uri && choice === latest.current) onChange(uri);
        return true;
      },
      () => {
        setFailed(true);
        return false;
      },
    );
    onChoosing?.(chosen);
  }
  function remove(): void {
    latest.current++;
    onChange(null);
  }
  return (
    <Column gap={8}>
      <Text type="strong">{label}</Text>
      {value && <PrivatePicture url={value} alt={label} />}
      <Row gap={8} flexWrap="wrap">
        <Button
          icon="add-photo-alternate"
          label={t(value ? "change" : "choose")}
          disabled={disabled || denied}
          onPress={choose}
        />
        {value && <Button look="quiet" label={t("remove")} disabled={disabled} onPress={remove} />}
        {denied && (
          <Button look="quiet" label={t("settings")} onPress={() => void openSettings()} />
        )}
      </Row>
      {denied && (
        <Text type="caption" color="muted">
          {t("denied")}
        </Text>
      )}
      {failed && <ErrorText error={{ message: t("unreadable") }} />}
    </Column>
  );
}
