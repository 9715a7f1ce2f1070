{% extends "console/base.html" %}

{% macro render_records(title, records) %}
  <section>
    <h2>{{ title }}</h2>
    <div class="records" id="{{ title | lower }}">
      {% for record in records[:50] %}
        <article id="{{ record.id }}">
          <p class="secondary">To {{ record.to }} · {{ record.at[11:19] }} UTC</p>
          {{ caller(record) }}
        </article>
      {% endfor %}
    </div>
  </section>
{% endmacro %}

{% block title %}Messages{% endblock %}

{% block content %}
  <div class="columns">
    <section>
      <h2>Run the scheduler</h2>
      <p class="secondary">
        Enrolls quiet leads and sends due steps as if it were this time. Steps go out from 08:00 to
        20:00.
      </p>
      <form action="/dev/api/scheduler">
        <label>
          Time in each team’s zone
          <input name="at" type="datetime-local" value="{{ tomorrow }}T10:00" required />
        </label>
        <button>Run scheduler</button>
      </form>
    </section>
    <section>
      <h2>Text as a homeowner</h2>
      <p class="secondary">
        Posts a signed webhook. The fake gateway rejects texts to {{ rejected_phone }}, and fails
        temporarily for {{ failing_phone }}.
      </p>
      <form action="/dev/api/webhooks/sms" data-event-type="sms.received">
        <label>From <input name="from" placeholder="+14805550142" required /></label>
        <label>To <input name="to" placeholder="Default line" /></label>
        <label>Text <input name="body" value="STOP" required /></label>
        <button>Send</button>
      </form>
    </section>
  </div>

  <div class="columns">
    {% call(text) render_records("Texts", texts) %}
      <p class="message-body">{{ text.body }}</p>
      <form action="/dev/api/webhooks/sms" data-event-type="sms.received">
        <input type="hidden" name="from" value="{{ text.to }}" />
        <input type="hidden" name="to" value="{{ text['from'] or '' }}" />
        <label>Reply <input name="body" required /></label>
        <button>Send</button>
        <button name="body" value="STOP" formnovalidate>STOP</button>
      </form>
      <form action="/dev/api/webhooks/sms" data-event-type="sms.status">
        <input type="hidden" name="messageId" value="{{ text.messageId }}" />
        <button name="status" value="delivered">Mark delivered</button>
        <button name="status" value="failed">Mark failed</button>
      </form>
    {% endcall %}

    {% call(email) render_records("Mail", emails) %}
      <strong>{{ email.subject }}</strong>
      <p class="message-body">{{ email.text | trim | urlize }}</p>
      {% if email.messageId %}
        <form action="/dev/api/webhooks/email" data-event-type="email.received">
          <input type="hidden" name="from" value="{{ email.to }}" />
          <input type="hidden" name="inReplyTo" value="{{ email.messageId }}" />
          <label>Reply <input name="body" required /></label>
          <button>Send</button>
        </form>
      {% endif %}
    {% endcall %}

    {% call(push) render_records("Pushes", pushes) %}
      <strong>{{ push.title }}</strong>
      <p>{{ push.body }}</p>
    {% endcall %}
  </div>
  <script src="/dev/static/console.js"></script>
{% endblock %}
