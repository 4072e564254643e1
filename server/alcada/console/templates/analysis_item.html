{% extends "layout.html" %}

{% block caption %}{{ format_document_number(item.document_number) }}{% endblock %}
{% block title %}{{ item.company_name }}{% endblock %}

{% block content %}
{% set item_path = "/console/analysis/" ~ item.id %}
{% set is_editable = item.status == "open" and not item.frozen_at %}
{% set result_tones = {"pass": "positive", "attention": "warning", "fail": "negative"} %}
{% macro criterion_text(criterion) %}
<div class="criterion-name">
  <strong>{{ criterion.name }}</strong>
  {{ components.badge(t("values.result." ~ criterion.result), result_tones[criterion.result]) }}
</div>
<p class="secondary-text multiline">{{ criterion.rationale }}</p>
{% endmacro %}

<dl class="summary-card row-content">
  <div class="row-text">
    <dt>{{ t("fields.requested_amount") }} · {{ formatter.format_product(item.product) }}</dt>
    <dd>{{ formatter.format_amount(item.requested_amount) }}</dd>
  </div>
  <div class="row-value">
    <dt>{{ t("analysis.score") }}{% if item.risk_band %} · {{ t("values.risk_band." ~ item.risk_band) }}{% endif %}</dt>
    <dd>{{ t("analysis.pending") if item.score is none else t("analysis.score_value", score=item.score) }}</dd>
  </div>
</dl>

<section class="card stack">
  <h2 id="statements-title">{{ t("analysis.statements") }}</h2>
  {% if item.statements %}
  {% include "statements.html" %}
  {% else %}
  <p class="muted">{{ t("analysis.no_statements") }}</p>
  {% endif %}
</section>

<div id="criteria" class="columns">
  <section class="card stack">
    {{ components.heading(t("analysis.analyst_criteria"), t("analysis.analyst_criteria_hint")) }}
    {% for criterion in analyst_criteria if criterion.id != edited_criterion_id %}
    {% set criterion_path = item_path ~ "/criteria/" ~ criterion.id %}
    <article class="field separated">
      {{ criterion_text(criterion) }}
      {% if is_editable %}
      <div class="actions">
        <a class="button compact secondary" href="{{ criterion_path }}">{{ t("common.edit") }}</a>
        {{ components.destructive_button(criterion_path ~ "/remove", "analysis.remove", criterion.name) }}
      </div>
      {% endif %}
    </article>
    {% endfor %}
    {% if is_editable or form.field_values %}
    {% include "criterion_form.html" %}
    {% else %}
    {{ ui.notice(t("errors.evaluation_frozen" if item.frozen_at else "errors.agenda_item_not_open"), "info") }}
    {% endif %}
  </section>

  <section class="card stack">
    {{ components.heading(t("analysis.model_criteria"), t("analysis.model_criteria_hint")) }}
    {% for criterion in item.criteria if criterion.source == "ai" %}
    <article class="field separated">{{ criterion_text(criterion) }}</article>
    {% else %}
    <p class="muted separated">{{ t("analysis.pending") }}</p>
    {% endfor %}
  </section>
</div>
{% endblock %}
