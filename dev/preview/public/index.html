<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Gable</title>
    <link rel="icon" href="/logo.svg" />
    <link rel="stylesheet" href="/tailwind.css" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="phone">
      <main id="app"></main>
      <div id="splash"><img src="/logo.svg" alt="Gable is loading" width="160" /></div>
      <div id="status-bar" aria-hidden="true"></div>
      <div id="home-indicator"></div>
    </div>
    <aside id="panel"></aside>
    <script src="/sqlite3.js"></script>
    <script>
      // The preview does not use OPFS, whose absence SQLite reports as a warning.
      globalThis.sqlite3ApiConfig = { warn: console.debug };
      const isProduction = new URLSearchParams(location.search).get('bundle') === 'production';
      const src = `/dev/preview/index.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}`;
      document.body.append(Object.assign(document.createElement('script'), { src }));
    </script>
  </body>
</html>
