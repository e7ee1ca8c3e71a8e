/**
 * Turns `import { mdiKey } from "@mdi/js"` into that one path. The package is 2.7 MB, and Metro
 * would bundle all of it.
 */
module.exports = ({ types }) => ({
  name: "inline-glyphs",
  visitor: {
    Program(program) {
      for (const statement of program.get("body")) {
        if (!statement.isImportDeclaration() || statement.node.source.value !== "@mdi/js") continue;
        const glyphs = require("@mdi/js");
        const constants = statement.node.specifiers.map(({ imported, local }) => {
          const path = glyphs[imported?.name];
          if (!path) throw statement.buildCodeFrameError("Import each glyph by its name.");
          return types.variableDeclarator(local, types.stringLiteral(path));
        });
        statement.replaceWith(types.variableDeclaration("const", constants));
        program.scope.crawl();
      }
    },
  },
});
