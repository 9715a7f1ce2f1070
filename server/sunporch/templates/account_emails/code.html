{% extends "account_emails/base.html" %}

{% block content %}
  <p>Enter this code in the app:</p>
  <p style="margin: 16px 0; font-size: 40px; font-weight: 800; letter-spacing: 6px">{{ code }}</p>
{% endblock %}

{% block footer %}
  It works once, for {{ lifetime_minutes }} minutes. If you did not ask for it, ignore this email.
{% endblock %}
