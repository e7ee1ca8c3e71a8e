import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { lapseWords } from "../../data/downloads/lapse";
import { Button } from "../shared/Button";
import { Card } from "../shared/Card";
import { Text } from "../shared/Text";

export function LapseCard({ keepUntil }: { keepUntil: number }): ReactElement {
  const { t } = useTranslation("downloads");
  const navigation = useNavigation();
  return (
    <Card stripe={0}>
      <Text>{lapseWords(keepUntil)}</Text>
      <Button label={t("renew")} onPress={() => navigation.navigate("Membership")} />
    </Card>
  );
}
