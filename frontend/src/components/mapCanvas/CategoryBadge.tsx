import type { Category } from "@ggr/domain/content/map";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { glyphInkOn } from "../../theme/mapInk";
import { CATEGORY_GLYPHS, GLYPH_SIDE } from "./glyphs";

const RADIUS = 20;
const CORNER = GLYPH_SIDE / 2 - RADIUS;

interface Props {
  category: Pick<Category, "icon" | "color">;
  size?: number;
}

/** A category's pin as the map draws it. Decoration: put its name beside it. */
export function CategoryBadge({ category, size = 32 }: Props): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`${CORNER} ${CORNER} ${2 * RADIUS} ${2 * RADIUS}`}>
        <Circle cx={GLYPH_SIDE / 2} cy={GLYPH_SIDE / 2} r={RADIUS} fill={category.color} />
        <Path d={CATEGORY_GLYPHS[category.icon]} fill={glyphInkOn(category.color)} />
      </Svg>
    </View>
  );
}
