import {
  StackActions,
  useNavigation,
  useNavigationState,
  useRoute,
} from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { usePlace } from "../../data/reader/places";
import { IconButton } from "../shared/IconButton";

/** Leads to the reading place: back to the reader that is open there, or else to a new one. */
export function BackToReading({ gameId }: { gameId: string }): ReactNode {
  const { t } = useTranslation("map");
  const navigation = useNavigation();
  const place = usePlace(gameId);
  const { key } = useRoute();
  const screensBack = useNavigationState(({ routes }) => {
    const own = routes.findIndex((route) => route.key === key);
    const reader = routes.slice(0, own).findLastIndex(({ name, params }) => {
      const { id, peek } = Object(params) as { id?: string; peek?: string };
      return name === "Reader" && id === gameId && !(peek && place);
    });
    return reader < 0 ? 0 : own - reader;
  });
  if (!place && screensBack === 0) return null;
  return (
    <IconButton
      icon="menu-book"
      label={place ? t("backToPlace", { ...place }) : t("backToReading")}
      onPress={() =>
        screensBack > 0
          ? navigation.dispatch(StackActions.pop(screensBack))
          : navigation.navigate("Reader", { id: gameId })
      }
    />
  );
}
