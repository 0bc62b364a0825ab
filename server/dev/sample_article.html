<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="$logo_url" />
    <title>$headline</title>
    <style>
      :root {
        --muted: #666666;
        --border: #e6e6e6;
        background: #ffffff;
        color: #1c1c1c;
        font-family: system-ui, sans-serif;
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --muted: #a8a8a8;
          --border: #2c2c2c;
          background: #121212;
          color: #f5f5f5;
        }
      }
      body {
        max-width: 640px;
        margin: 0 auto;
        padding: 0 20px 32px;
      }
      header {
        display: flex;
        align-items: center;
        gap: 12px;
        padding: 16px 0;
        border-bottom: 3px solid $color;
        font-size: 18px;
        font-weight: 700;
      }
      header img {
        border-radius: 8px;
      }
      h1 {
        margin: 24px 0 12px;
        font:
          700 28px/1.2 Georgia,
          serif;
      }
      .summary {
        margin: 0 0 12px;
        color: var(--muted);
        font-size: 18px;
        line-height: 1.4;
      }
      time,
      footer {
        color: var(--muted);
        font-size: 14px;
      }
      section,
      footer {
        margin-top: 20px;
        border-top: 1px solid var(--border);
      }
      section {
        font:
          18px/1.6 Georgia,
          serif;
      }
      footer {
        padding-top: 16px;
      }
    </style>
  </head>
  <body>
    <header><img src="$logo_url" alt="" width="36" height="36" />$publisher</header>
    <article>
      <h1>$headline</h1>
      <p class="summary">$summary</p>
      <time>$published_at</time>
      <section>$paragraphs</section>
    </article>
    <footer>Sample article. The publisher and the story are invented.</footer>
  </body>
</html>
