{% extends "layout.html" %}

{% block title %}{{ t("sections.organization") }}{% endblock %}
{% block content %}
{% set language_labels = {"pt-BR": t("values.language.pt-BR"), "en": t("values.language.en")} %}
<form class="card stack narrow-card" method="post">
  {{ ui.csrf_field() }}
  {{ fields.text(form, "name", t("fields.name"), required="", maxlength=200) }}
  {% for name, option_labels in [("language", language_labels), ("time_zone", time_zone_labels)] %}
  {{ fields.select(
    name, t("fields." ~ name), option_labels, form.field_values.get(name),
    error=form.field_errors.get(name), hint=t("organization." ~ name ~ "_hint")
  ) }}
  {% endfor %}
  {{ fields.text(
    form, "quorum", t("fields.quorum"), hint=t("organization.quorum_hint", count=voter_count),
    placeholder=t("organization.default_quorum"), inputmode="numeric"
  ) }}
  {% if (profile.organization.quorum or 0) > voter_count %}
  {{ ui.notice(t("organization.unreachable_quorum"), "warning") }}
  {% endif %}
  <button class="button">{{ t("common.save") }}</button>
</form>
{% endblock %}
