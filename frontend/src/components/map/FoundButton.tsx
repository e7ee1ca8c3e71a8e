import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { setFound, useFound } from "../../data/progress/ticks";
import { usePalette } from "../../theme/usePalette";
import { Button } from "../shared/Button";

interface Props {
  markerId: string;
  title: string;
  onFound?: () => void;
  /** Hears a tick and an untick alike. */
  onToggle?: () => void;
  onUndo?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The map's main action. */
export function FoundButton(props: Props): ReactElement {
  const { markerId, title, onFound, onToggle, onUndo, style } = props;
  const { t } = useTranslation("map");
  const { selected, cyanText } = usePalette();
  const found = useFound(markerId);

  function toggle(): void {
    setFound(markerId, !found, title, onUndo);
    onToggle?.();
    if (!found) onFound?.();
  }

  return (
    <Button
      role="checkbox"
      subject={markerId}
      aria-checked={found}
      look={found ? "outline" : "primary"}
      icon={found ? "check-box" : "check-box-outline-blank"}
      label={t("found")}
      onPress={toggle}
      style={[style, found && { backgroundColor: selected, borderColor: cyanText }]}
    />
  );
}
