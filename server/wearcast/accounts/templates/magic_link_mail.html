<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 32px 16px; background: #fcfaf7; color: #1c170d">
    <div
      style="
        max-width: 420px;
        margin: auto;
        font:
          16px/1.5 system-ui,
          sans-serif;
      "
    >
      <h1 style="font-size: 24px">$heading</h1>
      <p>$introduction</p>
      <p style="margin: 28px 0">
        <a
          href="$url"
          style="
            padding: 14px 28px;
            border-radius: 999px;
            background: #f4c753;
            color: #1c170d;
            font-weight: 700;
            text-decoration: none;
          "
          >Open Wearcast</a
        >
      </p>
      <p>Or type this code in the app:</p>
      <p style="margin: 0; font-size: 32px; font-weight: 700; letter-spacing: 6px">$code</p>
      <p style="color: #6b6455; font-size: 14px">
        The link and the code work once, for 15 minutes. If you didn't ask for this email, ignore it
        and don't share the code.
      </p>
    </div>
  </body>
</html>
