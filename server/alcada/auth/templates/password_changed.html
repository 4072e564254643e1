{% extends "pages/narrow.html" %}
{% import "account_components.html" as account with context %}

{% block title %}{{ t("password_changed.title") }}{% endblock %}
{% block introduction %}{{ t("password_changed.introduction") }}{% endblock %}
{% block content %}{{ account.destination_links(member.roles) }}{% endblock %}
