<!doctype html>
<html lang="en">
  <head>
    <title>About us</title>
  </head>
  <body>
    <h1>About us</h1>
    <p>The Sample Kitchen is a website that exists for tests. This page holds no recipe.</p>
  </body>
</html>
