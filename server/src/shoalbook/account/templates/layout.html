<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Delete your account · Shoalbook</title>
    <style>
      {% include "page.css" %}
    </style>
  </head>
  <body>
    <header>
      <p class="brand"><span aria-hidden="true">{% include "logo.svg" %}</span>Shoalbook</p>
      <h1>{% block heading %}{% endblock %}</h1>
      <p>{% block summary %}{% endblock %}</p>
    </header>
    <main>{% block content %}{% endblock %}</main>
    <footer>
      Questions? Write to {{ operator_name }} at
      <a href="mailto:{{ operator_email }}">{{ operator_email }}</a>.
    </footer>
  </body>
</html>
