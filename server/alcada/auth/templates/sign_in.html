{% extends "pages/narrow.html" %}
{% import "pages/components.html" as ui with context %}

{% block title %}{{ t("sign_in.title") }}{% endblock %}
{% block introduction %}{{ t("sign_in.introduction." ~ destination) }}{% endblock %}

{% block content %}
{% if error_message %}{{ ui.notice(error_message, "negative") }}{% endif %}
<form method="post" class="stack">
  {% if destination == "console" %}{{ ui.csrf_field() }}{% endif %}
  {{ ui.text_field("email", t("fields.email"), email, type="email", autocomplete="username", required="") }}
  {{ ui.text_field("password", t("fields.password"), type="password", autocomplete="current-password",
    autocapitalize="none", spellcheck="false", required="") }}
  <button type="submit" class="button">{{ t("sign_in.submit") }}</button>
</form>
{% set return_to = request.url.path ~ "?" ~ request.url.query %}
<a class="text-link" href="/auth/forgot-password?{{ {'return_to': return_to} | urlencode }}">{{ t("links.forgot_password") }}</a>
{% endblock %}
