<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kokoden preview</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="device">
      <p id="notice">Browser preview · sample spots are fictional</p>
      <div id="root"></div>
    </div>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
