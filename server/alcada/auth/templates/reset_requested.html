{% extends "pages/narrow.html" %}
{% import "account_components.html" as account with context %}

{% block title %}{{ t("reset_requested.title") }}{% endblock %}
{% block introduction %}{{ t("reset_requested.introduction", email=email) }}{% endblock %}
{% block content %}{{ account.return_link(return_to) }}{% endblock %}
