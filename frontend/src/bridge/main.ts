/**
 * The one script that runs beside a page, in the WebView on phones and in a sandboxed frame on the
 * web. `buildBridge.js` turns it into the string that the page's document holds.
 */
import type { FrameCommand } from "@ggr/domain/reader/frameMessages";
import { connect, tell } from "./channel";
import { watchInput } from "./input";
import { Leaves } from "./leaves";
import { retryPictures } from "./pictures";
import { settings } from "./settings";
import { found } from "./steps";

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
      found.clear();
      for (const id of command.found) found.add(id);
      return leaves.show(command);
    case "steps":
      return leaves.relayout(() => leaves.open?.steps.setLook(command.steps));
    case "ticks":
      for (const change of command.changes) found[change.found ? "add" : "delete"](change.id);
      return leaves.relayout(() => leaves.open?.steps.paint());
    case "changes":
      return tell({ type: "changes", count: leaves.open?.changes.mark(command.former) ?? 0 });
    case "nextChange":
      return leaves.open?.goToChange();
    case "watchMarkers":
      settings.watchesMarkers = command.on;
      return leaves.open?.watchMarkers();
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
