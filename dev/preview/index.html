<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Parchi</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Mukta-Regular;
        src: url(/assets/assets/fonts/Mukta-Regular.ttf);
      }
      @font-face {
        font-family: Mukta-SemiBold;
        src: url(/assets/assets/fonts/Mukta-SemiBold.ttf);
      }
      @font-face {
        font-family: Mukta-Bold;
        src: url(/assets/assets/fonts/Mukta-Bold.ttf);
      }
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(/assets/node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
      }
      body {
        display: flex;
        justify-content: center;
        align-items: center;
        gap: 40px;
        height: 100dvh;
        margin: 0;
        background: #d9dde8;
        color: #1b2233;
        font:
          15px/1.4 Mukta-Regular,
          sans-serif;
      }
      #phone {
        display: flex;
        flex: none;
        width: 100%;
        height: 100%;
        overflow: clip;
        background: #2b3a8f;
      }
      /* A phone grows a multiline input by itself. */
      #phone textarea {
        field-sizing: content;
      }
      #phone > p {
        margin: auto;
        padding: 32px;
        color: #fff;
        text-align: center;
      }
      #panel {
        display: none;
        width: 340px;
        max-height: min(844px, 100dvh - 48px);
        overflow-y: auto;
      }
      @media (min-width: 820px) {
        #phone {
          width: 390px;
          height: min(844px, 100dvh - 48px);
          border-radius: 28px;
          box-shadow: 0 0 0 8px #1b2233;
        }
        #panel {
          display: block;
        }
      }
      #panel section {
        display: flex;
        flex-wrap: wrap;
        gap: 8px;
        margin-bottom: 12px;
        padding: 12px 16px 16px;
        border-radius: 14px;
        background: #fff;
      }
      #panel :is(h2, p, label, a, iframe) {
        width: 100%;
        margin: 0;
      }
      #panel h2 {
        font: 16px Mukta-Bold;
      }
      #panel p {
        color: #5a6478;
      }
      #panel :is(button, select) {
        padding: 6px 12px;
        border: 0;
        border-radius: 8px;
        background: #e8ebf9;
        color: #2b3a8f;
        font: 14px Mukta-SemiBold;
        cursor: pointer;
      }
      #panel textarea {
        box-sizing: border-box;
        width: 100%;
        font: inherit;
      }
      #panel :is(canvas, img, iframe) {
        max-width: 100%;
        border: 1px solid #b9c1d6;
      }
    </style>
  </head>
  <body>
    <main id="phone">
      <p>Building Parchi. The first time takes about a minute.</p>
    </main>
    <aside id="panel" aria-label="Developer panel"></aside>
    <script
      async
      src="/dev/preview/main.bundle?platform=web&dev=true"
      onerror="
        document.querySelector('#phone > p').textContent =
          'The build failed. The terminal says why.'
      "></script>
  </body>
</html>
