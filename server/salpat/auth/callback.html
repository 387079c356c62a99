<!doctype html>
<html lang="ne">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>सालपात · Salpat</title>
    <style>
      body {
        display: flex;
        flex-direction: column;
        justify-content: center;
        box-sizing: border-box;
        min-height: 100vh;
        max-width: 26rem;
        margin: 0 auto;
        padding: 1.5rem;
        font:
          1.0625rem/1.6 system-ui,
          sans-serif;
        text-align: center;
      }
      h1 {
        margin: 0;
      }
      a {
        margin-top: 1.5rem;
        padding: 1rem;
        border-radius: 1rem;
        background: #1f6b4f;
        color: #fff;
        font-weight: 600;
        text-decoration: none;
      }
      a:active {
        opacity: 0.8;
      }
    </style>
  </head>
  <body>
    <h1>सालपात · <span lang="en">Salpat</span></h1>
    <p>
      लगइन पूरा गर्न एपमा फर्कनुहोस्।<br />
      <span lang="en">Return to the app to finish signing in.</span>
    </p>
    <a id="continue">अगाडि बढ्नुहोस् · <span lang="en">Continue</span></a>
    <script>
      const response = new URLSearchParams(location.hash.slice(1) || location.search);
      const query = new URLSearchParams();
      if (response.has('id_token')) query.set('id_token', response.get('id_token'));
      else query.set('error', response.get('error') || 'invalid_response');
      query.set('state', response.get('state') || '');
      history.replaceState(null, '', location.pathname);

      // Any Android app can claim a scheme, so the intent names the package.
      document.getElementById('continue').href = /iPhone|iPad|Macintosh/.test(navigator.userAgent)
        ? `salpat://auth-callback?${query}`
        : `intent://auth-callback?${query}#Intent;scheme=salpat;package=np.salpat.counter;end`;
    </script>
  </body>
</html>
