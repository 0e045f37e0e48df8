<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#FFFFFF" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/app/favicon.png" />
    <link rel="apple-touch-icon" href="/app/icon-180.png" />
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <!-- release -->
    <!-- fonts -->
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        font-synthesis: none;
      }
      #root {
        display: flex;
        flex: 1;
      }
      #splash {
        margin: auto;
        padding: 96px 24px 0;
        color: #1a1a1a;
        font:
          16px/1.4 system-ui,
          sans-serif;
        text-align: center;
      }
      #splash h1 {
        margin: 12px 0;
        font-size: 24px;
      }
      #splash p {
        visibility: hidden;
        animation: appear 0s 20s forwards;
      }
      #splash a {
        display: block;
        padding: 12px;
        color: #1167f4;
      }
      @keyframes appear {
        to {
          visibility: visible;
        }
      }
    </style>
  </head>
  <body>
    <div id="root">
      <main id="splash">
        <!-- logo -->
        <h1>Milk Orders</h1>
        <noscript>Milk Orders needs JavaScript. Please turn it on.</noscript>
        <p>The signal is slow or gone. <a href="">Try again</a></p>
      </main>
    </div>
  </body>
</html>
