<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F7F8FA" />
    <meta name="color-scheme" content="only light" />
    <meta name="description" content="Sprache üben zu Hause, begleitet von Ihrer Logopädie." />
    <meta name="google" content="notranslate" />
    <title>Sprachweg</title>
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <link rel="stylesheet" href="./page.css" />
    <script type="module" src="./main.tsx"></script>
  </head>
  <body>
    <noscript>Bitte schalten Sie JavaScript ein, um Sprachweg zu benutzen.</noscript>
    <div id="root"></div>
  </body>
</html>
