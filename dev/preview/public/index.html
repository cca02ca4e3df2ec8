<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>GalliHaat preview</title>
    <link rel="icon" href="/logo.png" />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/frame.css" />
  </head>
  <body>
    <div id="root"><main>Building the app. The first build takes about a minute.</main></div>
    <script src="/app.js"></script>
  </body>
</html>
