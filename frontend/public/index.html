<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="Walkthroughs, maps, checklists and achievements." />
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
      /*
       * The navigator takes a covered screen out of the layout. Its lists would then measure every
       * row as 0 high and lose their place, so it keeps its size and is only hidden.
       */
      #root [aria-hidden="true"][style*="display: none"]:has([role="banner"]) {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Game Guide Reader needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
