{% extends "layout.html" %}

{% block title %}{{ t("invitations.form_title") }}{% endblock %}
{% block content %}
<form class="card stack narrow-card" method="post">
  {{ ui.csrf_field() }}
  {{ fields.text(form, "email", t("fields.email"), type="email", required="", autocomplete="off") }}
  {{ fields.permissions(form) }}
  <button class="button">{{ t("invitations.create") }}</button>
</form>
{% endblock %}
