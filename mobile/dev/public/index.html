<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Tankwatt</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: clip;
      }
      #root {
        display: flex;
      }
      /* Fields draw their own focus border, as they do on a phone. */
      input,
      textarea {
        outline: none;
        min-width: 0;
      }
      * {
        scrollbar-width: none;
      }
      @media (min-width: 500px) {
        html {
          background: #d9d2c2;
        }
        html > body {
          width: 390px;
          margin: 0 auto;
          /* Makes the body the containing block of fixed elements, such as modals. */
          contain: paint;
          box-shadow: 0 0 40px rgb(0 0 0 / 15%);
        }
      }
      @media (min-width: 500px) and (prefers-color-scheme: dark) {
        html {
          background: #0e0d0b;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
