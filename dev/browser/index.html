<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sayleaf</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./frame.css" />
  </head>
  <body>
    <iframe
      title="Sayleaf"
      src="./app.html"
      allow="microphone; clipboard-write"
    ></iframe>
    <aside id="dev-panel" aria-label="Development panel"></aside>
  </body>
</html>
