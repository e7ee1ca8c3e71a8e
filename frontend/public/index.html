<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Walkthroughs, maps, checklists and achievements." />
    <meta name="theme-color" content="#0e0e13" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #0e0e13;
      }
      #root {
        display: flex;
      }
      /* What the server drew covers the app until that is ready: see beforeApp.web.ts. */
      #first-page,
      #first-page > div {
        position: fixed;
        inset: 0;
        z-index: 1;
        display: flex;
        background: inherit;
      }
      #first-page {
        display: none;
      }
      /*
       * The navigator takes a covered screen out of the layout. Its lists would then measure every
       * row as 0 high and lose their place, so it keeps its size and is only hidden.
       */
      #root [aria-hidden="true"][style*="display: none"]:has([role="banner"]) {
        display: flex !important;
        visibility: hidden;
      }
    </style>
    <noscript>
      <style>
        #first-page {
          display: flex;
        }
        #first-page iframe {
          display: none;
        }
        #first-page article {
          padding: 0 20px;
          overflow: auto;
          line-height: 1.6;
        }
      </style>
    </noscript>
  </head>
  <body>
    <noscript>Game Guide Reader needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
