import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { share } from "../../data/share";
import { IconButton } from "./IconButton";

interface Props {
  title: string;
  /** A function, where the address depends on the moment of the press. Undefined while loading. */
  address: string | (() => string) | undefined;
  tint?: string;
}

export function ShareButton({ title, address, tint }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <IconButton
      icon={Platform.OS === "ios" ? "ios-share" : "share"}
      label={t("share")}
      tint={tint}
      disabled={!address}
      onPress={() => address && share(title, typeof address === "string" ? address : address())}
    />
  );
}
