{% extends "layout.html" %}
{% block heading %}Nothing to delete{% endblock %}
{% block summary %}No Shoalbook account uses <strong>{{ email }}</strong>.{% endblock %}
{% block content %}
<section class="card">
  <p>It may be deleted already, or you may have signed in with another email.</p>
  <a class="link-button" href="/delete-account">Try another email</a>
</section>
{% endblock %}
