import type { Category } from "@ggr/domain/content/map";
import { memo, type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { glyphInkOn } from "../../theme/mapInk";
import { RADIUS } from "../../theme/metrics";
import { Picture } from "../shared/Picture";
import { Text } from "../shared/Text";
import { CATEGORY_GLYPHS, GLYPH_SIDE, initialsShare, PICTURE_SHARE } from "./glyphs";

interface Props {
  category: Pick<Category, "icon" | "color" | "initials" | "iconUrl">;
  size?: number;
}

/** A category's pin as the map draws it. Decoration: put its name beside it. */
export const CategoryBadge = memo(function CategoryBadge({
  category,
  size = 32,
}: Props): ReactElement {
  const { icon, color, initials, iconUrl } = category;
  const [failedUrl, setFailedUrl] = useState<string>();
  const ink = glyphInkOn(color);
  const side = size * PICTURE_SHARE;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>
      {iconUrl && iconUrl !== failedUrl ? (
        <Picture
          url={iconUrl}
          contentFit="contain"
          onError={() => setFailedUrl(iconUrl)}
          style={{ width: side, height: side, backgroundColor: color }}
        />
      ) : initials ? (
        <Text
          type="button"
          allowFontScaling={false}
          style={{ color: ink, fontSize: size * initialsShare(initials), lineHeight: size }}
        >
          {initials}
        </Text>
      ) : (
        <Svg width={size * 0.6} height={size * 0.6} viewBox={`0 0 ${GLYPH_SIDE} ${GLYPH_SIDE}`}>
          <Path d={CATEGORY_GLYPHS[icon]} fill={ink} />
        </Svg>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
