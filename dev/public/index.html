<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Gives react-native-web's switch the shape of the iOS one. */
      div:has(> input[role="switch"]) {
        width: 51px !important;
        height: 31px !important;
        justify-content: center;
        & > div:first-child {
          height: 100% !important;
          border-radius: 16px !important;
        }
        & > div:nth-child(2) {
          scale: 1.35;
          translate: 5.5px;
          background-color: white !important;
        }
        &:has(:checked) > div:nth-child(2) {
          translate: -5.5px;
        }
      }
    </style>
    <script src="/onnxruntime/ort.wasm.min.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
