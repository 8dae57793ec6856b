<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Hamdigi</title>
    <link rel="icon" href="./icon.svg" />
    <link rel="preload" href="../assets/fonts/AtkinsonHyperlegibleMono-Bold.ttf" as="font" crossorigin />
    <link rel="preload" href="../assets/fonts/AtkinsonHyperlegibleMono-Medium.ttf" as="font" crossorigin />
    <style>
      html, body, #root { height: 100%; margin: 0; }
      body { overflow: hidden; display: flex; flex-direction: column-reverse; }
      #root { display: flex; min-height: 0; }
      #ended { position: fixed; inset: 0; margin: 0; padding: 32px; display: grid; place-items: center; text-align: center;
        font: 18px/1.5 system-ui, sans-serif; background: #fff; color: #111; }
      #root:not(:empty) + #ended { position: static; padding: 8px 12px; font-size: 14px; text-align: start; background: #961400; color: #fff; }
      #ended:empty { display: none; }
      @media (prefers-color-scheme: dark) { html, #ended { background: #000; color: #d8c3a5; } }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <p id="ended" role="alert"></p>
    <script type="module" src="./main.js"></script>
  </body>
</html>
