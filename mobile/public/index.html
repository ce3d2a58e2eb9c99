<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F6F7FB" />
    <title>Study Whiteboard</title>
    <link rel="preload" href="/canvaskit.wasm" as="fetch" crossorigin />
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #f6f7fb;
      }
      #root {
        display: flex;
        flex: 1;
      }
    </style>
  </head>
  <body>
    <noscript>Study Whiteboard needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
