import type { Point } from "@ggr/domain/content/map";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { randomId } from "../../data/randomId";
import type { MapSession } from "../map/session";
import { Button } from "../shared/Button";
import { Sheet } from "../shared/Sheet";
import { Text } from "../shared/Text";
import { useMemberAction } from "../shared/useMemberAction";

interface Props {
  session: MapSession;
  point: Point;
  onHeight: (height: number) => void;
}

/** Stays open while the player moves the pin. It is also the way to a note without a long press. */
export function PlacingSheet({ session, point, onHeight }: Props): ReactElement {
  const { t } = useTranslation("community");
  const navigation = useNavigation();
  const asMember = useMemberAction();
  const { map, floor, open, close } = session;
  const describe = (): void => {
    close();
    const [x, y] = [point[0].toFixed(7), point[1].toFixed(7)];
    navigation.navigate("AddMarker", { mapId: map.id, floorId: floor.id, x, y });
  };
  return (
    <Sheet seeThrough title={t("marker.add")} onClose={close} onHeight={onHeight}>
      <Text color="muted">{t("marker.placeHint")}</Text>
      <Button look="primary" label={t("marker.useSpot")} onPress={() => asMember(describe)} />
      <Button
        look="quiet"
        label={t("note.instead")}
        onPress={() => asMember(() => open({ kind: "note", id: randomId(), point }))}
      />
    </Sheet>
  );
}
