<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Shopbell</title>
    <link rel="icon" href="../../assets/logo.svg" />
  </head>
  <body>
    <div id="app"></div>
    <aside id="panel" lang="en"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
