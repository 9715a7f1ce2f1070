{% extends "account_emails/base.html" %}

{% block content %}
  <h1 style="margin: 12px 0; font-size: 26px; line-height: 1.2">Join {{ team_name }}</h1>
  <p>{{ inviter_name }} invited you to log knocks and work deals with the team.</p>
  <a
    href="{{ join_url }}"
    style="
      display: block; margin: 20px 0; padding: 14px; border-radius: 16px;
      background: #ffc53d; color: #2a1a00;
      font-weight: 700; text-align: center; text-decoration: none;
    "
  >Accept invite</a>
{% endblock %}

{% block footer %}
  Open this email on your phone. The link works once, for {{ lifetime_days }} days.
{% endblock %}
