<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: #0b0f19;
        accent-color: #10b981;
        caret-color: #34d399;
        scrollbar-color: #374151 transparent;
        -webkit-font-smoothing: antialiased;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: thin;
      }
      ::selection {
        background: #10b98159;
      }
      :focus-visible {
        outline: 2px solid #a7f3d0;
        outline-offset: -2px;
      }
      /* Children such as a gradient or a photo paint over an inset outline, so it is repeated above them. */
      button:not([tabindex='-1']):focus-visible::after {
        content: '';
        position: absolute;
        inset: 0;
        border-radius: inherit;
        box-shadow:
          inset 0 0 0 2px #a7f3d0,
          inset 0 0 0 4px #0b0f19;
        pointer-events: none;
      }
      /* A field's box shows its focus, and what Tab cannot reach needs no ring. */
      :is(input, textarea, [tabindex='-1']):focus-visible {
        outline: none;
      }
      input {
        text-overflow: ellipsis;
      }
      input:autofill {
        background-clip: text;
        -webkit-text-fill-color: #f9fafb;
      }
      noscript {
        display: block;
        padding: 48px 24px;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <noscript>Innlet needs JavaScript. Switch it on and reload this page.</noscript>
    <div id="root"></div>
  </body>
</html>
