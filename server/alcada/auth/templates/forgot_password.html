{% extends "pages/narrow.html" %}
{% import "pages/components.html" as ui with context %}
{% import "account_components.html" as account with context %}

{% block title %}{{ t("forgot_password.title") }}{% endblock %}
{% block introduction %}{{ t("forgot_password.introduction" if can_send_mail else "forgot_password.ask_admin") }}{% endblock %}

{% block content %}
{% if can_send_mail %}
<form method="post" class="stack">
  {{ ui.csrf_field() }}
  {{ ui.text_field("email", t("fields.email"), type="email", autocomplete="username", required="") }}
  <button type="submit" class="button">{{ t("forgot_password.submit") }}</button>
</form>
{% endif %}
{{ account.return_link(return_to) }}
{% endblock %}
