<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Briefcast preview</title>
  <style>
    body {
      display: grid;
      place-items: center;
      height: 100vh;
      margin: 0;
      background: #d9d9de;
    }
    iframe {
      width: 390px;
      height: min(800px, 100vh - 48px);
      border: 8px solid #1c1c1e;
      border-radius: 28px;
    }
  </style>
  <iframe src="/" title="Briefcast" allow="clipboard-write; fullscreen; web-share"></iframe>
</html>
