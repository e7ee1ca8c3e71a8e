const { readdirSync, readFileSync } = require("node:fs");
const { join } = require("node:path");
const { parse } = require("opentype.js");
const writeGenerated = require("./writeGenerated");

const SOURCE = join(__dirname, "..", "src");
const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";
/** Whole numbers on this grid are a tenth of a pixel apart at an icon's usual size. */
const GRID = 240;

/** Steps from point to point repeat, and so compress to half the size of the points. */
function relativePath(commands) {
  let at = [0, 0];
  return commands
    .filter(({ type }) => type !== "Z")
    .map(({ type, x, y, x1, y1 }) => {
      const points = (type === "Q" ? [x1, y1, x, y] : [x, y]).map(Math.round);
      const steps = points.map((value, index) => value - at[index % 2]);
      at = points.slice(-2);
      if (type === "L" && steps[1] === 0) return steps[0] === 0 ? "" : `h${steps[0]}`;
      if (type === "L" && steps[0] === 0) return `v${steps[1]}`;
      return type.toLowerCase() + steps.join(" ").replaceAll(" -", "-");
    })
    .join("");
}

/** Writes the outlines of the icons whose names screens and components have in quotes, for the website. */
module.exports = function traceIcons() {
  const quoted = new Set(
    readdirSync(SOURCE, { recursive: true })
      .filter(
        (name) => /^(components|screens)\b.*\.tsx?$/.test(name) && !name.includes("__tests__"),
      )
      .flatMap(
        (name) => readFileSync(join(SOURCE, name), "utf8").match(/(?<=")[\w-]+(?=")/g) ?? [],
      ),
  );
  const file = readFileSync(require.resolve(`${ICONS}/Fonts/MaterialIcons.ttf`));
  const font = parse(new Uint8Array(file).buffer);
  const paths = Object.entries(require(`${ICONS}/glyphmaps/MaterialIcons.json`))
    .filter(([name]) => quoted.has(name))
    .map(([name, code]) => {
      const outline = font.charToGlyph(String.fromCodePoint(code)).getPath(0, GRID, GRID);
      return [name, relativePath(outline.commands)];
    });
  writeGenerated("used.icons.json", {
    viewBox: `0 0 ${GRID} ${GRID}`,
    paths: Object.fromEntries(paths),
  });
};
