<!doctype html>
<html lang="{{.Language}}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Alcove</title>
    <style>
      body {
        display: grid;
        place-content: center;
        justify-items: center;
        box-sizing: border-box;
        min-height: 100vh;
        margin: 0;
        padding: 20px;
        background: #f1f5f9;
        color: #0f172a;
        font-family: system-ui, sans-serif;
        text-align: center;
      }
      h1 {
        margin: 24px 0;
        font-size: 26px;
      }
      a {
        padding: 16px 64px;
        border-radius: 999px;
        background: #c2410c;
        color: #fff;
        font-weight: 600;
        text-decoration: none;
      }
      p {
        margin-top: 24px;
        opacity: 0.75;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f172a;
          color: #f8fafc;
        }
      }
    </style>
  </head>
  <body>
    <svg width="72" height="72" viewBox="0 0 64 64" aria-hidden="true">
      <rect width="64" height="64" rx="20" fill="#c2410c" />
      <path d="M20 46V30a12 12 0 0 1 24 0v16" fill="none" stroke="#fff" stroke-width="4.5" stroke-linecap="round" />
      <circle cx="32" cy="38" r="4.5" fill="#fff" />
    </svg>
    <h1>{{.Heading}}</h1>
    <a href="alcove://s/{{.TagCode}}">{{.Button}}</a>
    <p>{{.Hint}}</p>
  </body>
</html>
