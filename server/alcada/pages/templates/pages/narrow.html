{% extends "pages/base.html" %}
{% import "pages/components.html" as ui with context %}

{% block body %}
<div class="narrow-page">
  <header class="brand"><img src="/static/logo.svg" alt="" width="40" height="40">Alçada</header>
  <main class="card stack">
    <div>
      <h1>{{ self.title() }}</h1>
      <p class="introduction">{% block introduction %}{% endblock %}</p>
    </div>
    {% block content %}{% endblock %}
  </main>
  <footer>{{ ui.language_links() }}</footer>
</div>
{% endblock %}
