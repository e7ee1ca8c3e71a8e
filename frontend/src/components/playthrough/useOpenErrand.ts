import type { Errand } from "@ggr/domain/content/playthrough";
import { gameOf, ownerOf } from "@ggr/domain/ids";
import { useNavigation } from "@react-navigation/native";

/** Opens a step on its page, without moving the reading place, or a marker on its map. */
export function useOpenErrand(): (errand: Errand) => void {
  const { navigate } = useNavigation();
  return ({ tickId, stepId, pageId }) => {
    if (!stepId || !pageId) return navigate("Map", { id: ownerOf(tickId), marker: tickId });
    navigate("Reader", { id: gameOf(pageId), pageId, step: stepId, peek: "1" });
  };
}
