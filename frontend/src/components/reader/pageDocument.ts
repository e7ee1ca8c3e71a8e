import bridge from "../../../generated/page.bridge.json";
import { SERVER_ADDRESS } from "../../platform/serverAddress";
import { PAGE_CSS } from "../../theme/pageCss";
import { STEP_CSS } from "../../theme/stepCss";

/** The bridge is the only script that may run. */
const policy = (pictureSources: string): string =>
  [
    "default-src 'none'",
    `script-src '${bridge.hash}'`,
    "style-src 'unsafe-inline'",
    `img-src ${pictureSources}`,
    "font-src data:",
    "base-uri 'none'",
    "form-action 'none'",
  ].join("; ");

/** The document in every page frame. It holds no content: pages are sent to its bridge script. */
export const pageDocument = (pictureSources: string): string => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy(pictureSources)}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${PAGE_CSS}${STEP_CSS}</style>
</head>
<body><script>${bridge.code}</script></body>
</html>`;

/** Only our own pictures may load. */
export const PAGE_DOCUMENT = pageDocument(`${SERVER_ADDRESS}/ file: blob: data:`);
