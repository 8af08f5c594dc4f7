{% extends "layout.html" %}
{% block heading %}Check your email{% endblock %}
{% block summary %}
We sent a code to <strong>{{ email }}</strong>. It works for {{ code_lifetime_minutes }} minutes.
{% endblock %}
{% block content %}
{% set is_code_refused = error and error_code != "unconfirmed" %}
<form class="card" method="post" action="/delete-account/confirm">
  <input type="hidden" name="email" value="{{ email }}" />
  <label for="code">Six-digit code</label>
  <input class="field code" id="code" name="code" inputmode="numeric" autocomplete="one-time-code"
    maxlength="12" value="{{ code }}" required
    {% if is_code_refused %}aria-invalid="true" aria-describedby="error"{% endif %} />
  {% if is_code_refused %}<p class="error" id="error" role="alert">{{ error }}</p>{% endif %}
  <label class="confirmation">
    <input type="checkbox" name="confirmed" value="true" required />
    I understand that my diary and photos can't be brought back.
  </label>
  {% if error_code == "unconfirmed" %}<p class="error" role="alert">{{ error }}</p>{% endif %}
  <button class="danger">Delete my account and data</button>
</form>
<form method="post" action="/delete-account">
  <input type="hidden" name="email" value="{{ email }}" />
  <button class="secondary">Send a new code</button>
</form>
<a class="link-button" href="/delete-account">Use another email</a>
{% endblock %}
