<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Einsatzblick</title>
    <meta
      name="description"
      content="Öffentlich gemeldete Feuerwehreinsätze in Österreich auf einer Karte. Unabhängig und kein offizieller Alarmierungsdienst."
    />
    <meta name="theme-color" content="#ffffff" />
    <style>
      html {
        color-scheme: light dark;
        background-color: light-dark(#ffffff, #151718);
        -webkit-text-size-adjust: 100%;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        /* Dragging the sheet or the map must not reload the page. */
        overscroll-behavior-y: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Two colors contrast with any fill. Scroll containers would clip a ring outside a row. */
      :focus-visible {
        outline: 2px solid;
        outline-color: light-dark(#11181c, #ecedee);
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px light-dark(#ffffff, #151718);
      }
      #splash {
        max-width: 24em;
        margin: auto;
        padding: 1.5em;
        font:
          1rem/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
    </style>
    <script src="/initial-theme.js"></script>
    <link rel="icon" href="/favicon.png" sizes="48x48" />
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
  </head>
  <body>
    <div id="root">
      <div id="splash">
        <img src="/favicon.svg" width="72" height="72" alt="Einsatzblick" />
        <noscript>
          <p>
            Einsatzblick braucht JavaScript. Schalte es in deinem Browser ein und lade die Seite
            neu.
          </p>
          <p lang="en">
            Einsatzblick needs JavaScript. Turn it on in your browser and reload the page.
          </p>
          <p>Kein offizieller Alarmierungsdienst<br />Notruf 122</p>
        </noscript>
      </div>
    </div>
  </body>
</html>
