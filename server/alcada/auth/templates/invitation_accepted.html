{% extends "pages/narrow.html" %}
{% import "account_components.html" as account with context %}

{% block title %}{{ t("invitation_accepted.title") }}{% endblock %}
{% block introduction %}{{ t("invitation_accepted.introduction", email=invitation.email) }}{% endblock %}
{% block content %}{{ account.destination_links(invitation.roles) }}{% endblock %}
