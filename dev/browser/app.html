<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sayleaf</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      main {
        display: flex;
        flex: 1;
        height: 100%;
        min-width: 0;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
      /* Phones draw no focus ring on a text field, and a white switch thumb. */
      input,
      textarea {
        outline: none;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        background: #fff !important;
      }
      /* A covered screen keeps its layout, as on a phone. Without a size, a
         virtualized list would render every row. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <main></main>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
