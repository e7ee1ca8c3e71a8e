import type { Guide } from "@ggr/domain/content/guide";
import { useNavigation } from "@react-navigation/native";
import { useEnqueue } from "../../data/downloads/actions";

/** Without Premium or Legend, it opens the membership screen instead. */
export function useStartDownload(): (guide: Guide) => void {
  const navigation = useNavigation();
  const enqueue = useEnqueue();
  return (guide) =>
    void enqueue(guide).then(
      (queued) => queued || navigation.navigate("Membership", { wants: "downloads" }),
    );
}
