const { createHash } = require("node:crypto");
const { readdirSync, readFileSync } = require("node:fs");
const { join } = require("node:path");
const writeGenerated = require("./writeGenerated");

/** The code that decides the shape of an answer: the API's declarations, and what reads them. */
const FOLDERS = ["../../domain/src", "../src/data"];

/** Names this build, so that it restores no answer that another build kept on the device. */
module.exports = function stampBuild() {
  const hash = createHash("sha256");
  for (const folder of FOLDERS.map((path) => join(__dirname, path))) {
    for (const file of readdirSync(folder, { recursive: true }).sort()) {
      if (/\.tsx?$/.test(file) && !file.includes("__tests__")) {
        hash.update(readFileSync(join(folder, file)));
      }
    }
  }
  writeGenerated("this.build.json", { id: hash.digest("hex").slice(0, 12) });
};
