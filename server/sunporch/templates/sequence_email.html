{#- Plain on purpose: it should read as a personal note from the rep. -#}
<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>{{ message.subject }}</title>
  </head>
  <body>
    <div style="max-width: 560px; font: 16px/1.5 system-ui, Roboto, Arial, sans-serif">
      <p>{{ message.body.splitlines() | join("<br />" | safe) }}</p>
      <p style="margin-top: 32px; padding-top: 16px; border-top: 1px solid #e6eef7; color: #52627a; font-size: 13px">
        {{ team.name }}<br />
        {% if team.postal_address %}{{ team.postal_address }}<br />{% endif %}
        <a href="{{ unsubscribe_url }}" style="color: #1a549b">Unsubscribe</a>
      </p>
    </div>
  </body>
</html>
