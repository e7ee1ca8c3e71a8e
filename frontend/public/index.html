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
    </style>
  </head>
  <body>
    <noscript>Game Guide Reader needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
