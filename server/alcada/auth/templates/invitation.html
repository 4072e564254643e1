{% extends "pages/narrow.html" %}
{% import "pages/components.html" as ui with context %}
{% import "account_components.html" as account with context %}

{% block title %}{{ t("invitation.title") }}{% endblock %}
{% block introduction %}{{ t("invitation.introduction", organization=invitation.organization.name) }}{% endblock %}

{% block content %}
<form method="post" class="stack">
  {{ ui.csrf_field() }}
  {{ account.email_field(invitation.email) }}
  {{ ui.text_field("name", t("fields.name"), name, error=t("fields.name_rule") if "name" in invalid_fields else "",
    autocomplete="name", autocapitalize="words", maxlength=200, required="") }}
  {{ account.new_password_field(t("fields.password"), "password" in invalid_fields) }}
  <button type="submit" class="button">{{ t("invitation.submit") }}</button>
</form>
{% endblock %}
