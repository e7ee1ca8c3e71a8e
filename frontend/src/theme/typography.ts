import { Platform, type TextStyle } from "react-native";

/** On the web, text is drawn in the system's face until ours arrives. */
function family(name: string): string {
  return Platform.OS === "web" ? `"${name}", system-ui, sans-serif` : name;
}

export const FAMILIES = { heading: family("Space Grotesk"), body: family("Manrope") };

/**
 * Manrope would join "(c)", "(R)" and "->" into signs, which changes what people wrote. React
 * Native's types list these values, but its renderer rejects them.
 */
const AS_TYPED: TextStyle =
  Platform.OS === "web" ? { fontVariant: ["no-common-ligatures", "no-contextual"] } : {};

function style(
  fontFamily: string,
  fontWeight: TextStyle["fontWeight"],
  fontSize: number,
  lineHeight: number,
): TextStyle {
  return { fontFamily, fontWeight, fontSize, lineHeight, ...AS_TYPED };
}

export const TYPE = {
  display: style(FAMILIES.heading, "700", 26, 32),
  title: style(FAMILIES.heading, "700", 18, 24),
  body: style(FAMILIES.body, "400", 15, 22),
  strong: style(FAMILIES.body, "600", 15, 22),
  /** Below 16, Safari zooms the page when a field takes focus. */
  input: style(FAMILIES.body, "400", 16, 22),
  button: style(FAMILIES.body, "700", 15, 20),
  caption: style(FAMILIES.body, "400", 13, 18),
  label: style(FAMILIES.body, "700", 12, 16),
  eyebrow: { ...style(FAMILIES.body, "700", 12, 16), letterSpacing: 1, textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;
export type TypeName = keyof typeof TYPE;
