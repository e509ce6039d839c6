<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F7F7FA" />
    <meta name="color-scheme" content="only light" />
    <title>高校入試 歴史クイズ</title>
    <link rel="icon" href="icon-192.png" />
    <link rel="apple-touch-icon" href="icon-192.png" />
    <link rel="manifest" href="manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f7f7fa;
        line-break: strict;
      }
      #root {
        display: flex;
      }
      ruby {
        ruby-align: center;
        word-break: keep-all;
      }
      :focus-visible {
        outline: 3px solid #0b67a3;
        outline-offset: -3px;
      }
      .spoken-only {
        position: absolute;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
        white-space: nowrap;
        user-select: none;
      }
    </style>
  </head>
  <body>
    <noscript>このアプリにはJavaScriptが必要です。 This app needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcer" class="spoken-only" role="status"></div>
  </body>
</html>
