{#- Styles are inline because many mail clients drop style sheets. -#}
<!doctype html>
<html lang="en">
  <body style="margin: 0; padding: 24px 16px; background: #f1f6fc">
    <div
      style="
        max-width: 440px; margin: 0 auto; padding: 28px; border-radius: 22px;
        background: #ffffff; color: #0d1b30;
        font: 16px/1.5 system-ui, Roboto, Arial, sans-serif;
      "
    >
      <p style="margin: 0; color: #1a549b; font-weight: 800">Sunporch</p>
      {% block content %}{% endblock %}
      <p style="margin: 0; color: #52627a; font-size: 14px">
        {% block footer %}{% endblock %}
      </p>
    </div>
  </body>
</html>
