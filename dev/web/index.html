<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Mintgauge</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./preview.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="second-tab-notice" role="alert" hidden>
      <h1>Mintgauge is open in another tab</h1>
      <p>Close that tab and Mintgauge will start here.</p>
    </div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
