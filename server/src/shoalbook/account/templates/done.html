{% extends "layout.html" %}
{% block heading %}Your account is closed{% endblock %}
{% block summary %}Thank you for the time you gave the sea with us.{% endblock %}
{% block content %}
<section class="card">
  <h2 class="tag">Request received</h2>
  <ul>
    <li>You're signed out everywhere, and your posts are hidden.</li>
    <li>Your data and photos are erased within 30 days.</li>
    <li>If you sign in with this email again, you start with an empty account.</li>
  </ul>
</section>
{% endblock %}
