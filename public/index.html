<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f4f2ee" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#161512" media="(prefers-color-scheme: dark)" />
    <meta name="description" content="An offline ledger and planner for prepaid class passes." />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/icon-192.png" />
    <title>Punchbook</title>
    <style>
      /* The page colors of src/data/palette.json, shown until the bundle renders. */
      html {
        background: light-dark(#f4f2ee, #161512);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      html :focus-visible {
        outline: 2px solid var(--color-strong);
        outline-offset: 2px;
      }
      html :is(input, textarea):focus-visible {
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>Punchbook needs JavaScript.</noscript>
    <div id="root"></div>
    <script>
      // The first use of each blocks on loading its data. Here that overlaps with fetching the bundle.
      new Intl.DateTimeFormat(undefined, { weekday: "long", timeZone: "UTC" }).format();
      try {
        localStorage.key(0);
      } catch {
        /* The app reports blocked storage. */
      }
    </script>
  </body>
</html>
