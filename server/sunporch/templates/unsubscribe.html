{% extends "page.html" %}
{% block title %}Unsubscribe{% endblock %}
{% block content %}
  {% if not subscription %}
    <h1>This link doesn’t work</h1>
    <p>Part of it may be missing. Open the “Unsubscribe” link in the email again.</p>
  {% elif subscription.is_opted_out %}
    <h1>You’re unsubscribed</h1>
    <p>
      {{ subscription.team_name }} won’t send any more follow-up emails to
      <strong>{{ subscription.email }}</strong>.
    </p>
    <p class="secondary">Getting texts too? Reply STOP to any of them.</p>
  {% else %}
    <h1>Stop these emails?</h1>
    <p>
      {{ subscription.team_name }} will no longer send follow-up emails to
      <strong>{{ subscription.email }}</strong>.
    </p>
    <form method="post"><button class="button">Unsubscribe</button></form>
  {% endif %}
{% endblock %}
