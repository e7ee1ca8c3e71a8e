import { type ReactElement, useMemo, useState } from "react";
import { StyleSheet, Text, View } from "react-native";
import { COVER_LETTERING } from "../../theme/coverArt";
import { RADIUS } from "../../theme/metrics";
import { Picture } from "../shared/Picture";
import { drawLandscape, letterCover } from "./generatedCover";

const HEIGHT_PER_WIDTH = 1.4;

export interface CoverProps {
  game: { id: string; title: string; coverUrl: string | null };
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
export function Cover({ game, width }: CoverProps): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const url = game.coverUrl;
  const frame = {
    width,
    height: Math.round(width * HEIGHT_PER_WIDTH),
    borderRadius: Math.min(RADIUS.tile, width / 7),
  };
  return (
    <View aria-hidden style={[styles.frame, frame]}>
      {url && url !== failedUrl ? (
        <Picture url={url} style={StyleSheet.absoluteFill} onError={() => setFailedUrl(url)} />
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
