<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Sumbi preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: grid;
        place-items: center;
        min-height: 100vh;
        margin: 0;
        background: #dfe5e9;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 24px);
        border: 0;
        border-radius: 24px;
        box-shadow: 0 4px 24px #0003;
      }
    </style>
  </head>
  <body>
    <!-- The frame gives the app a phone-sized window, which sheets and dialogs measure. -->
    <iframe title="Sumbi"></iframe>
    <script>
      document.querySelector('iframe').src = `app.html${location.search}`;
    </script>
  </body>
</html>
