<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sameroll preview</title>
    <link rel="icon" href="./appMark.svg" />
    <link rel="stylesheet" href="./page.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <main class="phone-frame">
      <!-- The iframe gives the app a window of the phone's size. Its script also renders the panel. -->
      <iframe
        id="phone"
        title="Phone"
        src="./phone.html"
        width="390"
        height="844"
      ></iframe>
    </main>
    <aside id="panel" aria-label="Control panel"></aside>
  </body>
</html>
