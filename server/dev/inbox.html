<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Marguerite development mail</title>
    <style>
      body {
        max-width: 42rem;
        margin: 2rem auto;
        padding: 0 1rem;
        font:
          1rem/1.5 system-ui,
          sans-serif;
      }
      article {
        border-top: 1px solid #ccc;
      }
      pre {
        font: inherit;
        white-space: pre-wrap;
      }
    </style>
  </head>
  <body>
    <h1>Development mail</h1>
    {{range .}}
    <article>
      <h2>{{.Subject}}</h2>
      <small
        >From {{.From}} to {{.To}}{{with .ReplyTo}}, replies to {{.}}{{end}}, at
        {{.ReceivedAt.Format "15:04:05"}}</small
      >
      <pre>{{.Text}}</pre>
    </article>
    {{else}}
    <p>No mail yet. Sign up or ask for a password reset in the app, then reload this page.</p>
    {{end}}
  </body>
</html>
