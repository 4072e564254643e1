{% extends "pages/narrow.html" %}

{% block title %}{{ t("errors.title") }}{% endblock %}
{% block introduction %}{{ message }}{% endblock %}
