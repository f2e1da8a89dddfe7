<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overflow-wrap: anywhere;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Forestry Time Timber needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
