const { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } = require("node:fs");
const { dirname, join } = require("node:path");

/** Writes JSON into frontend/generated/, only when it differs, and returns the file's path. */
module.exports = function writeGenerated(name, value) {
  const path = join(__dirname, "..", "generated", name);
  const json = JSON.stringify(value);
  if (!existsSync(path) || readFileSync(path, "utf8") !== json) {
    mkdirSync(dirname(path), { recursive: true });
    // Metro and Jest may start together, and neither may read half a file.
    writeFileSync(`${path}.${process.pid}`, json);
    renameSync(`${path}.${process.pid}`, path);
  }
  return path;
};
