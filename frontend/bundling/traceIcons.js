const { readdirSync, readFileSync } = require("node:fs");
const { join } = require("node:path");
const { parse } = require("opentype.js");
const writeGenerated = require("./writeGenerated");

const SOURCE = join(__dirname, "..", "src");
const ICONS = "@expo/vector-icons/build/vendor/react-native-vector-icons";
/** Whole numbers on this grid are a tenth of a pixel apart at an icon's usual size. */
const GRID = 240;

/** Writes the outlines of the icons whose names the source has in quotes, for the website. */
module.exports = function traceIcons() {
  const quoted = new Set(
    readdirSync(SOURCE, { recursive: true })
      .filter((name) => /\.tsx?$/.test(name) && !name.includes("__tests__"))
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
      return [name, outline.toPathData(0)];
    });
  writeGenerated("used.icons.json", {
    viewBox: `0 0 ${GRID} ${GRID}`,
    paths: Object.fromEntries(paths),
  });
};
