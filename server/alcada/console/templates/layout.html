{% extends "pages/base.html" %}
{% import "pages/components.html" as ui with context %}
{% import "components.html" as components with context %}
{% import "fields.html" as fields with context %}
{% from "icons.html" import icon %}

{% block head %}
<link rel="stylesheet" href="/static/console/layout.css">
<link rel="stylesheet" href="/static/console/content.css">
<link rel="stylesheet" href="/static/console/forms.css">
<script type="module" src="/static/console/forms.js"></script>
{% endblock %}

{% block body %}
{% set section_path = request.url.path.split("/")[:3] | join("/") %}
{% set other_language = "en" if language == "pt-BR" else "pt-BR" %}
<div class="console">
  <header class="sidebar">
    <a class="brand" href="/console"><img src="/static/logo.svg" alt="" width="36" height="36">Alçada</a>
    <nav class="sections" aria-label="{{ t('common.sections') }}">
      {% for section in sections %}
      <a href="/console/{{ section }}"{% if section_path == "/console/" ~ section %} aria-current="page"{% endif %}>
        {{ icon(section) }}{{ t("sections." ~ section) }}
      </a>
      {% endfor %}
    </nav>
    <form class="account" method="post" action="/console/sign-out">
      {{ ui.csrf_field() }}
      <p class="account-name">{{ components.avatar(profile.user.name) }}<strong>{{ profile.user.name }}</strong></p>
      {# A page that answers a POST may have no GET of its own. #}
      <a lang="{{ other_language }}" href="{{ request.url.path if request.method == 'GET' else section_path }}?
        {{- request.url.include_query_params(ui_locales=other_language).query }}">
        {{ icon("globe") }}<span>{{ t("values.language." ~ other_language) }}</span>
      </a>
      <button>{{ icon("log-out") }}<span>{{ t("common.sign_out") }}</span></button>
    </form>
  </header>
  <main class="stack">
    <div class="page-header">
      {% if request.url.path != section_path %}
      <a class="back-link" href="{{ section_path }}" aria-label="{{ t('common.back') }}">{{ icon("chevron-left") }}</a>
      {% endif %}
      <div class="row-text">
        <p class="muted">{% block caption %}{{ profile.organization.name }}{% endblock %}</p>
        <h1>{{ self.title() }}</h1>
      </div>
      {% block action %}{% endblock %}
    </div>
    {% if notice %}{{ ui.notice(notice, "positive") }}{% endif %}
    {% if form is defined and form.error_message %}{{ ui.notice(form.error_message, "negative") }}{% endif %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
