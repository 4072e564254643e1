{% extends "pages/narrow.html" %}

{% block title %}{{ t("errors.title") }}{% endblock %}
{% block introduction %}{{ message }}{% endblock %}
{% block content %}<a class="button" href="/console">{{ t("common.back_to_console") }}</a>{% endblock %}
