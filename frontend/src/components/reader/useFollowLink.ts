import { ownerOf } from "@ggr/domain/ids";
import { parseLink } from "@ggr/domain/reader/links";
import { useNavigation } from "@react-navigation/native";
import { openOutside } from "../shared/openOutside";

/** Opens a page's link over this screen, so that Back returns to the same sentence. */
export function useFollowLink(
  openPage: (pageId: string | null, fragment: string) => void,
): (href: string) => void {
  const navigation = useNavigation();
  return (href) => {
    const link = parseLink(href);
    switch (link?.kind) {
      case "page":
        return openPage(link.pageId, link.fragment);
      case "marker":
        return navigation.navigate("Map", { id: ownerOf(link.id), marker: link.id });
      case "item":
        return navigation.navigate("Item", { id: link.id });
      case "checklist":
        return navigation.navigate("Checklist", { id: link.id });
      case "outside":
        return openOutside(link.url);
    }
  };
}
