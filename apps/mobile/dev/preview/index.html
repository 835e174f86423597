<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Homeport preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./workbench.css" />
  </head>
  <body>
    <script type="module" src="./workbench.tsx"></script>
  </body>
</html>
