{% extends "page.html" %}

{% block title %}Your invite{% endblock %}

{% block content %}
  {% if invite %}
    <h1>Join {{ invite.team.name }}</h1>
    <p class="secondary">
      {{ invite.inviter.display_name }} invited {{ invite.email }} to log knocks and work deals
      with the team.
    </p>
    <a class="button" href="sunporch://join/{{ invite_token }}">Open Sunporch</a>
    <p class="secondary">
      Nothing happened? Install Sunporch on your phone. Then tap
      <b>Start or join a team</b>, choose <b>I have an invite</b> and paste this link:
    </p>
    <code>{{ join_url }}</code>
  {% else %}
    <h1>This invite no longer works</h1>
    <p class="secondary">
      If you already joined, open Sunporch and sign in. Otherwise, ask your manager to send a new
      invite.
    </p>
  {% endif %}
{% endblock %}
