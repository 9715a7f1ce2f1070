<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{% block title %}{% endblock %} · Sunporch dev console</title>
    <link rel="stylesheet" href="/dev/static/console.css" />
  </head>
  <body>
    <header>
      <h1>Sunporch dev console</h1>
      <a href="/dev">Messages</a>
      <a href="/dev/caller">Play a caller</a>
    </header>
    <main>{% block content %}{% endblock %}</main>
  </body>
</html>
