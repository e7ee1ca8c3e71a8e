import type { FrameCommand } from "@ggr/domain/reader/frameMessages";
import { openingOf, withoutSpoilers, wordsOf } from "@ggr/domain/site/publicPage";
import type { ComponentProps, ReactElement } from "react";
import { pageDocument } from "../../components/reader/pageDocument";
import type { PageView as AppPageView } from "../../components/reader/PageView";
import { useLookCommand } from "../../components/reader/useFrameLook";
import { FRAME_FILL } from "../../platform/PageFrame.web";
import { FRAME_SANDBOX } from "../../platform/startFrameAhead.web";
import { TYPE } from "../../theme/typography";

/** The website's own policy, which the frame inherits, allows only the website's pictures. */
const DOCUMENT = pageDocument("* data:");

/**
 * The app sends a page to its frame from effects. Here the frame carries its document and those
 * commands, and `beforeApp.web.ts` sends them. Outside the sandbox, the editor's words are only
 * ever text.
 */
export function PageView({
  page,
  paper,
  steps,
}: ComponentProps<typeof AppPageView>): ReactElement | null {
  const look = useLookCommand(paper, false);
  if (!page) return null;
  const { key, title, layout } = page;
  const html = withoutSpoilers(openingOf(page.html));
  const images = Object.fromEntries(
    Object.entries(page.images).filter(([url]) => html.includes(url)),
  );
  const commands: FrameCommand[] = [
    look,
    {
      type: "show",
      visit: 0,
      page: { key, title, layout, html, images },
      target: {},
      found: [],
      steps,
    },
  ];
  return (
    <>
      <iframe
        title={title}
        sandbox={FRAME_SANDBOX}
        data-document={DOCUMENT}
        style={FRAME_FILL}
        data-commands={JSON.stringify(commands)}
      />
      <article style={{ color: paper.ink, fontFamily: TYPE.body.fontFamily }}>
        {wordsOf(html).map((text, at) => (
          <p key={at}>{text}</p>
        ))}
      </article>
    </>
  );
}
