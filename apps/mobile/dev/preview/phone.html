<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Homeport</title>
    <link rel="stylesheet" href="./fonts.css" />
    <style>
      body {
        margin: 0;
        overflow: hidden;
      }
      main {
        display: flex;
        flex-direction: column;
        height: 100vh;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <script type="module" src="./phone.tsx"></script>
  </body>
</html>
