<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Foyer</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      #root:empty::before {
        content: 'Bundling the app. The first time takes about a minute.';
        margin: auto;
        padding: 48px;
        color: #5b6b82;
        font:
          15px/1.5 system-ui,
          sans-serif;
        text-align: center;
      }
      /* As on a phone: no scroll bars, and a text field draws its own focus border. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
