{% extends "layout.html" %}
{% block heading %}Delete your account{% endblock %}
{% block summary %}You don't need the app. We'll email you a code to check that it's you.{% endblock %}
{% block content %}
<form class="card" method="post" action="/delete-account">
  <label for="email">The email you sign in with</label>
  <input class="field" id="email" name="email" type="email" autocomplete="email" maxlength="254"
    value="{{ email }}" required {% if error %}aria-invalid="true" aria-describedby="error"{% endif %} />
  {% if error %}<p class="error" id="error" role="alert">{{ error }}</p>{% endif %}
  <button>Send me a code</button>
  <p class="hint">Want a copy first? Export your data from Profile in the app.</p>
</form>
<section class="card">
  <h2 class="tag danger">What goes</h2>
  <ul>
    <li>Your profile, diary and photos</li>
    <li>Your posts, comments, likes and RSVPs</li>
    <li>Your project memberships and records</li>
  </ul>
</section>
<section class="card">
  <h2 class="tag">What stays</h2>
  <ul>
    <li>Anonymous reports, which were never linked to you</li>
    <li>Science data already published, which doesn't name you</li>
  </ul>
</section>
{% endblock %}
