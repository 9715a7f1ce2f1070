{#- Base of the public pages. It loads no external resource, because the URLs carry tokens. -#}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="robots" content="noindex" />
    <title>{% block title %}{% endblock %} · Sunporch</title>
    <style>
      :root {
        --background: #f1f6fc;
        --surface: #ffffff;
        --muted-surface: #e6eef7;
        --border: #0d1b3017;
        --text: #0d1b30;
        --secondary-text: #52627a;
        --primary: #1a549b;
        --header: linear-gradient(150deg, #0e2c55, #1f5ca3);
      }
      @media (prefers-color-scheme: dark) {
        :root {
          --background: #0b0908;
          --surface: #171412;
          --muted-surface: #25201d;
          --border: #ffffff1a;
          --text: #f7f4f1;
          --secondary-text: #aba39c;
          --primary: #ff9a66;
          --header: linear-gradient(150deg, #1c120c, #5a2309);
        }
      }
      * {
        box-sizing: border-box;
      }
      body {
        margin: 0;
        background: var(--background);
        color: var(--text);
        font: 16px/1.5 -apple-system, Roboto, system-ui, sans-serif;
        overflow-wrap: anywhere;
      }
      header {
        padding: 40px 16px 72px;
        background: var(--header);
        color: #ffffff;
        font-size: 24px;
        font-weight: 800;
        text-align: center;
      }
      header svg {
        display: block;
        margin: 0 auto 4px;
      }
      main {
        width: min(440px, 100% - 32px);
        margin: -44px auto 32px;
        padding: 24px;
        border: 1px solid var(--border);
        border-radius: 22px;
        background: var(--surface);
      }
      main > :last-child {
        margin-bottom: 0;
      }
      h1 {
        margin: 0 0 8px;
        font-size: 26px;
        font-weight: 800;
        line-height: 1.2;
      }
      p {
        margin: 0 0 16px;
      }
      code {
        display: block;
        padding: 12px 16px;
        border-radius: 16px;
        background: var(--muted-surface);
        font-size: 13px;
        -webkit-user-select: all;
        user-select: all;
      }
      .secondary {
        color: var(--secondary-text);
        font-size: 15px;
      }
      .button {
        display: block;
        width: 100%;
        margin: 20px 0;
        padding: 14px 20px;
        border: 0;
        border-radius: 16px;
        background: linear-gradient(#ffc53d, #ffaa1f);
        color: #2a1a00;
        font: inherit;
        font-weight: 700;
        text-align: center;
        text-decoration: none;
        cursor: pointer;
      }
      form > .button {
        margin-bottom: 0;
      }
      .button:active {
        opacity: 0.8;
      }
      .button:focus-visible {
        outline: 3px solid var(--primary);
        outline-offset: 2px;
      }
    </style>
  </head>
  <body>
    <header>
      <svg width="72" height="72" viewBox="0 0 100 100" aria-hidden="true">
        <circle cx="50" cy="42" r="21" fill="#ffc53d" />
        <path
          d="M24 33l-5-2M31 22l-3-4M43 15l-1-5M57 15l1-5M69 22l3-4M76 33l5-2"
          stroke="#ffc53d"
          stroke-width="4"
          stroke-linecap="round"
        />
        <path
          d="M50 39L18 61h8v23h15V72a9 9 0 0 1 18 0v12h15V61h8z"
          fill="#ffffff"
          stroke="#ffffff"
          stroke-width="4"
          stroke-linejoin="round"
        />
      </svg>
      Sunporch
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
