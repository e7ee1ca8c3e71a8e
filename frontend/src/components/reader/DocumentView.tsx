import { hashText } from "@ggr/domain/hash";
import { gameOf } from "@ggr/domain/ids";
import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo, useState } from "react";
import { servedImages } from "../../data/reader/pageSource";
import type { Paper } from "../../theme/papers";
import { PageView } from "./PageView";
import { useFollowLink } from "./useFollowLink";
import { useDocumentPaper } from "./usePaper";

const PICTURE_ADDRESSES = /(?<=<img [^<>]*src=")\/media\/[^"]+/g;

interface Props {
  /** Drawn as the first heading, unless it is empty. */
  title: string;
  /** As publishing writes it: see `Page`. */
  html: string;
  /** In place of the one that suits the theme. */
  paper?: Paper;
}

/** One document, drawn as a guide's pages are. It fills its parent and scrolls by itself. */
export function DocumentView({ title, html, paper }: Props): ReactElement {
  const navigation = useNavigation();
  const usualPaper = useDocumentPaper();
  const [{ visit, fragment }, setPlace] = useState({ visit: 0, fragment: "" });
  const page = useMemo(() => {
    const images = servedImages(html.match(PICTURE_ADDRESSES) ?? []);
    return { key: `${title} ${hashText(html)}`, title, html, images };
  }, [title, html]);
  const follow = useFollowLink((pageId, to) =>
    pageId
      ? navigation.navigate("Reader", { id: gameOf(pageId), pageId, peek: "1" })
      : setPlace({ visit: visit + 1, fragment: to }),
  );
  return (
    <PageView
      page={page}
      paper={paper ?? usualPaper}
      visit={visit}
      target={() => ({ fragment })}
      onEvent={(event) => event.type === "link" && follow(event)}
    />
  );
}
