<!DOCTYPE html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="theme-color" content="#4461E5" />
    <title>Pain Exercise Therapy</title>
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url(<%=require(
            '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'
          )%>);
      }
      :root {
        color-scheme: light dark;
        background: light-dark(#d9dce6, #000);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        max-width: 480px;
        margin: auto;
        background: linear-gradient(to bottom right, #4461e5, #764ba2);
      }
      [tabindex='-1']:focus {
        outline: none;
      }
      dialog {
        border: 0;
        border-radius: 16px;
        padding: 24px;
      }
      dialog button {
        width: 100%;
        min-height: 44px;
        margin-top: 16px;
        font: 600 1rem system-ui;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
