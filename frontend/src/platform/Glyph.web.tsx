import type MaterialIcons from "@expo/vector-icons/MaterialIcons";
import type { ComponentProps, ReactElement } from "react";
import icons from "../../generated/used.icons.json";

type Props = Pick<ComponentProps<typeof MaterialIcons>, "name"> & { size: number; color: string };

const PATHS: Record<string, string> = icons.paths;

/** An icon's outline, so that the website neither fetches the font nor waits for it. */
export function Glyph({ name, size, color }: Props): ReactElement {
  return (
    <svg viewBox={icons.viewBox} width={size} height={size} fill={color}>
      <path d={PATHS[name]} />
    </svg>
  );
}
