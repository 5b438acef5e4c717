<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Spolia stand-in</title>
    <style>
      body {
        font:
          16px/1.5 system-ui,
          sans-serif;
        margin: 3rem auto;
        max-width: 30rem;
        padding: 0 1rem;
        overflow-wrap: anywhere;
      }
    </style>
  </head>
  <body>
    <h1>Store listing</h1>
    <p>On a phone, Spolia’s page opens in the App Store or Google Play.</p>
    <blockquote></blockquote>
    <script>
      const message = new URLSearchParams(location.search).get('message');
      if (message) {
        document.querySelector('h1').textContent = 'Share sheet';
        document.querySelector('p').textContent =
          'On a phone, the share sheet opens with this message:';
        document.querySelector('blockquote').textContent = message;
      }
    </script>
  </body>
</html>
