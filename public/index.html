<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* A swipe turns the page, and must not also go back in the browser's history. */
        overscroll-behavior: none;
      }
      #root {
        display: flex;
        height: 100%;
        flex: 1;
      }
      #start-failure,
      noscript {
        padding: 32px;
        font: 16px/1.6 system-ui;
      }
    </style>
  </head>
  <body>
    <noscript>This reader needs JavaScript.</noscript>
    <div id="start-failure" role="alert" hidden>
      <p lang="en">The reader could not start. Check that WebAssembly is allowed, then reload this page.</p>
      <p lang="ja">
        リーダーを起動できませんでした。WebAssembly が有効か確認して、ページを再読み込みしてください。
      </p>
    </div>
    <div id="root"></div>
  </body>
</html>
