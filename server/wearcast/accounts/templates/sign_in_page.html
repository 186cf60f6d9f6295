<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="robots" content="noindex" />
    <title>Open Wearcast</title>
    <style>
      body {
        display: grid;
        place-items: center;
        min-height: 100dvh;
        margin: 0;
        background: #fcfaf7;
        color: #1c170d;
        font-family: system-ui, sans-serif;
        line-height: 1.5;
        text-align: center;
      }
      main {
        max-width: 22rem;
        padding: 24px;
      }
      h1 {
        margin: 8px 0;
        line-height: 1.2;
      }
      p {
        opacity: 0.72;
      }
      a {
        display: block;
        margin: 28px 0;
        padding: 16px;
        border-radius: 999px;
        background: #f4c753;
        color: #1c170d;
        font-weight: 700;
        text-decoration: none;
      }
      a:active {
        opacity: 0.8;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #16140f;
          color: #f7f3ea;
        }
      }
    </style>
  </head>
  <body>
    <main>
      <svg width="96" height="96" viewBox="0 0 96 96" aria-hidden="true">
        <circle cx="48" cy="48" r="48" fill="#f4c753" />
        <path
          d="M41 33a7 7 0 1 1 7 7v6L23 62a3 3 0 0 0 2 5h46a3 3 0 0 0 2-5L48 46"
          fill="none"
          stroke="#1c170d"
          stroke-width="4"
          stroke-linecap="round"
          stroke-linejoin="round"
        />
      </svg>
      <section id="with-token" hidden>
        <h1>Nearly there</h1>
        <p>Continue in the app to finish signing in.</p>
        <a id="app-link">Open Wearcast</a>
      </section>
      <section id="without-token">
        <h1>This link is incomplete</h1>
      </section>
      <p>You can also type the six-digit code from the email into Wearcast on your phone.</p>
    </main>
    <script>
      const token = new URLSearchParams(location.hash.slice(1)).get('token');
      if (token) {
        const appUrl = `wearcast://sign-in?token=${encodeURIComponent(token)}`;
        document.getElementById('app-link').href = appUrl;
        document.getElementById('with-token').hidden = false;
        document.getElementById('without-token').hidden = true;
      }
    </script>
  </body>
</html>
