<!doctype html>
<!-- The phone frame. The app runs in an iframe, so its window is the phone. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Platen preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        height: 100dvh;
        margin: 0;
        background: light-dark(#dfe4ec, #05070f);
      }
      iframe {
        width: 100%;
        height: 100%;
        border: 0;
      }
      @media (min-width: 500px) {
        iframe {
          width: 390px;
          height: min(844px, 100dvh - 48px);
          border: 10px solid #0b0d12;
          border-radius: 52px;
          outline: 2px solid #0b0d12;
          outline-offset: -11px;
          box-shadow:
            0 0 0 2px #3b4252,
            0 24px 64px #0f172a59;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Platen" allow="clipboard-write"></iframe>
    <script>
      document.querySelector('iframe').src = `/app.html${location.search}`;
    </script>
  </body>
</html>
