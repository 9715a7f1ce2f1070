{% extends "console/base.html" %}
{% set push_status_labels = {
  "pending": "push queued (reload to see it sent)",
  "sent": "push sent",
  "failed": "no push token, so the app shows a banner",
  "muted": "turned off in their settings",
} %}
{% block title %}Play a caller{% endblock %}
{% block content %}
  {% if call %}
    <div class="columns">
      <section>
        <h2>Call to {{ call.team.name }}</h2>
        {% for turn in call.turns %}
          <p><strong>{{ turn.speaker | title }}:</strong> {{ turn.text or "(silence)" }}</p>
        {% endfor %}
        {% if call.voicemail_transcript %}
          <p><strong>Voicemail:</strong> {{ call.voicemail_transcript }}</p>
        {% endif %}
        {% if not call.has_ended %}
          <form method="post">
            <label>
              {{ "Voicemail (optional)" if call.outcome else "You say (empty is silence)" }}
              <input name="text" autocomplete="off" autofocus />
            </label>
            {% if not call.outcome %}
              <button name="type" value="call.speech">Say</button>
              <button name="type" value="call.failed">Fail the gateway</button>
            {% endif %}
            <button name="type" value="call.ended">Hang up</button>
          </form>
        {% endif %}
      </section>
      <section>
        <h2>Result</h2>
        <p><strong>Outcome:</strong> {{ call.outcome or "none yet" }}</p>
        {% if call.lead %}
          <p>
            <strong>Lead:</strong> {{ call.lead.display_name }}, owned by
            {{ call.lead.owner.display_name }}
          </p>
        {% endif %}
        {% if call.appointment %}
          <p>
            <strong>Appointment:</strong>
            {{ call.appointment.start.astimezone(call.team.zone_info).strftime("%a %b %d, %H:%M %Z") }}
          </p>
        {% endif %}
        {% for recipient_name, alert in alerts %}
          <article>
            <p class="secondary">To {{ recipient_name }} · {{ push_status_labels[alert.push_status] }}</p>
            <strong>{{ alert.title }}</strong>
            <p>{{ alert.body }}</p>
          </article>
        {% endfor %}
      </section>
    </div>
  {% endif %}
  <section>
    <h2>New call</h2>
    {% if lines %}
      <p class="secondary">
        Every turn is a signed webhook. Leave From empty to withhold the number. Only a whole call
        uses the name, address and time.
      </p>
      <form method="post" action="/dev/caller">
        <label>
          Team
          <select name="to">
            {% for team_name, line_number in lines %}
              <option value="{{ line_number }}">{{ team_name }}</option>
            {% endfor %}
          </select>
        </label>
        <label>From <input name="from" value="{{ profile.from_number }}" /></label>
        <label>Name <input name="name" value="{{ profile.name }}" /></label>
        <label>Address <input name="address" value="{{ profile.address }}" /></label>
        <label>Time <input name="slot" value="{{ profile.slot }}" list="slot-examples" /></label>
        <datalist id="slot-examples"><option value="Tomorrow at 10 AM"></option></datalist>
        <button name="mode" value="interactive">Call turn by turn</button>
        <button name="mode" value="qualified">Post a whole qualified call</button>
      </form>
    {% else %}
      <p>No team has a line yet. In the app, open More, then Call agent, and save.</p>
    {% endif %}
  </section>
{% endblock %}
