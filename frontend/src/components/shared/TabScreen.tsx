import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AccentFill } from "./AccentFill";
import { Icon } from "./Icon";
import { Screen, type ScreenProps } from "./Screen";
import { Row } from "./Stack";
import { Touch } from "./Touch";

const CENTERED = { alignItems: "center", justifyContent: "center" } as const;

/** One of the five home screens: the app's mark on one side, the way to the account on the other. */
export function TabScreen(props: Omit<ScreenProps, "leading" | "actions">): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const mark = (
    <Row
      width={36}
      height={36}
      marginLeft={6}
      borderRadius="small"
      overflow="hidden"
      justifyContent="center"
    >
      <AccentFill from="cyan" to="violet" />
      <Icon name="explore" size={24} color="onFill" />
    </Row>
  );
  const account = (
    <Touch
      aria-label={t("settings.title")}
      style={CENTERED}
      onPress={() => navigation.navigate("Settings")}
    >
      <Row
        width={36}
        height={36}
        borderRadius="pill"
        backgroundColor="cyan"
        justifyContent="center"
      >
        <Icon name="person" color="onFill" />
      </Row>
    </Touch>
  );
  return <Screen {...props} leading={mark} actions={account} />;
}
