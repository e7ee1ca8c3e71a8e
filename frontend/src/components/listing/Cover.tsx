import { type ReactElement, useEffect, useMemo, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { useOnline } from "../../data/api/connection";
import { COVER_LETTERING } from "../../theme/coverArt";
import { RADIUS } from "../../theme/metrics";
import { Picture } from "../shared/Picture";
import { drawLandscape, letterCover } from "./generatedCover";

const HEIGHT_PER_WIDTH = 1.4;

export interface CoverProps {
  game: { id: string; title: string; coverUrl: string | null };
  /** Shown in place of the game's cover, as a map's own picture is. */
  pictureUrl?: string;
  width: number;
}

function GeneratedCover({ game: { id, title }, width }: CoverProps): ReactElement {
  const inset = Math.round(width * 0.09);
  const { url, scene } = useMemo(() => drawLandscape(id), [id]);
  const { lines, fontSize } = letterCover(title, width - 2 * inset);
  return (
    <View style={[styles.generated, { padding: inset, backgroundColor: scene.ground }]}>
      <Picture url={url} style={[StyleSheet.absoluteFill, { backgroundColor: scene.ground }]} />
      <Text
        allowFontScaling={false}
        style={[COVER_LETTERING, { fontSize, lineHeight: Math.round(fontSize * 1.12) }]}
      >
        {lines.join("\n")}
      </Text>
    </View>
  );
}

/** A game's cover art, or a generated one where it has none or that fails to load. Decoration. */
export function Cover({ game, pictureUrl, width }: CoverProps): ReactElement {
  const [failed, setFailed] = useState<readonly string[]>([]);
  const online = useOnline();
  // What could not be loaded offline is tried again.
  useEffect(() => setFailed((urls) => (online && urls.length > 0 ? [] : urls)), [online]);
  const url = [pictureUrl, game.coverUrl].find((each) => each && !failed.includes(each));
  const frame = {
    width,
    height: Math.round(width * HEIGHT_PER_WIDTH),
    borderRadius: Math.min(RADIUS.tile, width / 7),
  };
  return (
    <View aria-hidden style={[styles.frame, frame]}>
      {url ? (
        <Picture
          url={url}
          style={StyleSheet.absoluteFill}
          onError={() => setFailed([...failed, url])}
        />
      ) : (
        <GeneratedCover game={game} width={width} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  generated: { flex: 1, justifyContent: "flex-end" },
});
