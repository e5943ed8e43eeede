<!doctype html>
<!-- The preview's redirect URI. It hands its URL to the window that opened it. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Signing in to Platen</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <script>
      opener.postMessage(location.href, location.origin);
    </script>
  </body>
</html>
