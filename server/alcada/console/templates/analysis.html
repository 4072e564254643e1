{% extends "layout.html" %}

{% block title %}{{ t("analysis.title") }}{% endblock %}
{% block content %}
{% set tones = {"low": "positive", "moderate": "warning", "high": "negative", "very_high": "negative"} %}
{% for scheduled_at, meeting_items in agenda_items | groupby("committee.scheduled_at") %}
<h2 class="list-heading">{{ t("common.meeting", time=formatter.format_timestamp(scheduled_at)) }}</h2>
<ul class="card rows">
  {% for item in meeting_items %}
  {% set risk_band = item.evaluation.risk_band %}
  <li>
    <a class="row" href="/console/analysis/{{ item.id }}">
      {{ components.avatar(item.company_name, "violet") }}
      <div class="row-content">
        <div class="row-text">
          <strong>{{ item.company_name }}</strong>
          <p class="secondary-text">
            {{ formatter.format_amount(item.requested_amount) }} · {{ formatter.format_product(item.product) }}
          </p>
        </div>
        <div class="badges">
          {% if item.analyst_criteria %}
          {{ components.badge(components.count_text("analysis.criterion_count", item.analyst_criteria | length), "info") }}
          {% endif %}
          {% if risk_band %}
          {{ components.badge(item.evaluation.score ~ " · " ~ t("values.risk_band." ~ risk_band), tones[risk_band]) }}
          {% else %}
          {{ components.badge(t("analysis.pending"), "neutral") }}
          {% endif %}
        </div>
      </div>
      {{ icon("chevron-right") }}
    </a>
  </li>
  {% endfor %}
</ul>
{% else %}
{{ components.empty_state("analysis", t("analysis.empty_title"), t("analysis.empty_description")) }}
{% endfor %}
{% endblock %}
