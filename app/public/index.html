<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#3e60ab" />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #e5e7eb;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 480px;
        margin: 0 auto;
        overflow: hidden;
        background: #f9fafb;
        box-shadow: 0 0 24px rgb(17 24 39 / 12%);
      }
      /* A covered screen keeps its layout. With rows of no height its list would mount them all. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
    <script src="/workOffline.js" defer></script>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
