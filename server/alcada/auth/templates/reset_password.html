{% extends "pages/narrow.html" %}
{% import "pages/components.html" as ui with context %}
{% import "account_components.html" as account with context %}

{% block title %}{{ t("reset_password.title") }}{% endblock %}
{% block introduction %}{{ t("reset_password.introduction") }}{% endblock %}

{% block content %}
<form method="post" class="stack">
  {{ ui.csrf_field() }}
  {{ account.email_field(member.email) }}
  {{ account.new_password_field(t("fields.new_password"), is_invalid) }}
  <button type="submit" class="button">{{ t("reset_password.submit") }}</button>
</form>
{% endblock %}
