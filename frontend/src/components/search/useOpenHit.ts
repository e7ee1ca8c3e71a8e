import type { GameHit } from "@ggr/domain/api/search";
import { gameOf } from "@ggr/domain/ids";
import { useNavigation } from "@react-navigation/native";

const SCREEN = { item: "Item", creature: "Creature", achievement: "Achievement" } as const;

/** A page opens as a look-up, so no search moves the reading place. */
export function useOpenHit(): (hit: GameHit, query: string) => void {
  const { navigate } = useNavigation();
  return (hit, query) => {
    const { id } = hit;
    switch (hit.kind) {
      case "marker":
        return navigate("Map", {
          id: hit.mapId,
          ...(hit.count > 1 ? { named: hit.title } : { marker: id }),
        });
      case "step":
        return navigate("Reader", { id: gameOf(id), pageId: hit.pageId, step: id, peek: "1" });
      case "page":
        return navigate("Reader", { id: gameOf(id), pageId: id, find: query, peek: "1" });
      default:
        return navigate(SCREEN[hit.kind], { id });
    }
  };
}
