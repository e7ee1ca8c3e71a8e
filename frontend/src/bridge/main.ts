/**
 * The one script that runs beside a page, in the WebView on phones and in a sandboxed frame on the
 * web. `buildBridge.js` turns it into the string that the page's document holds.
 */
import type { FrameCommand } from "@ggr/domain/reader/frameMessages";
import { connect } from "./channel";
import { retryPictures } from "./drawPage";
import { watchInput } from "./input";
import { Leaves } from "./leaves";
import { settings } from "./settings";

const leaves = new Leaves();

function obey(command: FrameCommand): void {
  switch (command.type) {
    case "look":
      Object.assign(settings, { turnBy: command.turnBy, words: command.words });
      return leaves.relayout(() => {
        for (const [name, value] of Object.entries(command.variables)) {
          document.documentElement.style.setProperty(name, value);
        }
      });
    case "font": {
      const { family, source, weight, style } = command.font;
      return leaves.relayout(() =>
        document.fonts.add(new FontFace(family, source, { weight, style, display: "swap" })),
      );
    }
    case "show":
      return leaves.show(command.page, command.target, command.visit);
    case "prepare":
      return leaves.prepare(command.pages);
    case "clear":
      return leaves.open?.hide();
    case "reconnected":
      return retryPictures();
    case "scroll":
      return leaves.open?.scrollBy(command.share);
    case "match":
      return leaves.open?.goToMatch(command.index);
    case "unmark":
      return leaves.open?.unmark();
  }
}

watchInput(leaves);
connect(obey);
