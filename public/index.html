<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#efede3" />
    <title>Tablemates</title>
    <link rel="manifest" href="/app/manifest.json" />
    <link rel="apple-touch-icon" href="/app/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        /* The splash screen, until the app covers it. */
        background: #efede3 url('/app/icon-192.png') center / 128px no-repeat;
      }
      #root {
        display: flex;
      }
      :focus-visible,
      [data-field]:has(> :is(input, textarea):focus) {
        outline: 2px solid #b34b29;
        /* Brings a focused row out from under the tab bar. */
        scroll-margin-bottom: 120px;
      }
      input {
        text-overflow: ellipsis;
      }
      [data-field] > :is(input, textarea) {
        outline: none;
      }
      [role='tab']:focus-visible {
        outline-offset: -2px;
      }
      /* Focus enters a sheet before it has risen, and would scroll the frame that hides it out of place. */
      [aria-modal] [style*='overflow: hidden'] {
        overflow: clip !important;
      }
    </style>
  </head>
  <body>
    <noscript>Tablemates needs JavaScript.</noscript>
    <main id="root"></main>
    <script src="/app/register-service-worker.js" defer></script>
  </body>
</html>
