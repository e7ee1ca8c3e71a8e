import { ownerOf } from "@ggr/domain/ids";
import { parseLink } from "@ggr/domain/reader/links";
import { useNavigation } from "@react-navigation/native";
import type { Named } from "../glance/Glance";
import { openOutside } from "../shared/openOutside";

/** Opens a page's link over this screen, so that Back returns to the same sentence. */
export function useFollowLink(
  openPage: (pageId: string | null, fragment: string) => void,
  /** Shows these in place of their screens. */
  glanceAt?: (named: Named) => void,
): (tapped: { href: string; words: string }) => void {
  const navigation = useNavigation();
  return ({ href, words }) => {
    const link = parseLink(href);
    switch (link?.kind) {
      case "page":
        return openPage(link.pageId, link.fragment);
      case "marker":
        if (glanceAt) return glanceAt({ kind: "marker", id: link.id, words });
        return navigation.navigate("Map", { id: ownerOf(link.id), marker: link.id });
      case "item":
        if (glanceAt) return glanceAt({ kind: "item", id: link.id, words });
        return navigation.navigate("Item", { id: link.id });
      case "checklist":
        return navigation.navigate("Checklist", { id: link.id });
      case "outside":
        return openOutside(link.url);
    }
  };
}
