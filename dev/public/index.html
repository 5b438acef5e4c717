<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Spolia</title>
    <script>
      // Loads beside the bundle. A phone has SQLite ready at launch.
      window.databaseWorker = new Worker('/database-worker.js', {
        type: 'module',
      });
    </script>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
        /* As on a phone, a double tap selects no label or picture. */
        user-select: none;
      }
      /* Tailwind's block images make view-shot measure text baselines low. */
      body > div > img {
        display: inline-block;
      }
      /* A covered screen keeps its layout, as on a phone. Lists measure it. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* Tailwind's reset would override the placeholder colour. */
      #root :placeholder-shown,
      #root ::placeholder {
        color: var(--soft);
      }

      /* As on a phone, text shrinks only if styled to, and then without limit. */
      :where(#root [dir='auto']) {
        min-width: 0;
        flex-shrink: 0;
      }

      /* As on a phone, a multiline input grows with its text. */
      #root textarea {
        field-sizing: content;
      }

      /* As on a phone, the caret alone shows which input has the focus. */
      #root :is(input, textarea)[dir] {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
