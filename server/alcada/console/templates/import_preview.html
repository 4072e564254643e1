{% extends "layout.html" %}
{% import "import_report.html" as report with context %}

{% block title %}{{ t("import.preview_title") }}{% endblock %}
{% block content %}
{% set max_lead_count = 50 %}
{{ report.counts(parsed_file, new_leads | length, t("import.new")) }}
{% if parsed_file.ignored_sheet_names %}
{{ ui.notice(t("import.ignored_sheets", names=parsed_file.ignored_sheet_names | join(", ")), "warning") }}
{% endif %}
{% if parsed_file.ignored_columns %}
{{ ui.notice(t("import.ignored_columns", names=parsed_file.ignored_columns | join(", ")), "warning") }}
{% endif %}

{% if not new_leads %}
{{ ui.notice(t("import.nothing_new"), "info") }}
<div class="actions"><a class="button secondary" href="/console/leads">{{ t("import.choose_another") }}</a></div>
{% elif not agents %}
{{ ui.notice(t("import.no_agents"), "info") }}
<div class="actions"><a class="button secondary" href="/console/members">{{ t("import.open_members") }}</a></div>
{% else %}
<form class="card inline-form" method="post">
  {{ ui.csrf_field() }}
  {{ fields.owner_select(t("import.owner"), agents) }}
  <button class="button">{{ components.count_text("import.confirm", new_leads | length) }}</button>
</form>
{% endif %}

{{ report.refused_rows(parsed_file.refused_rows) }}

{% if new_leads %}
<div class="list-heading">{{ components.heading(t("import.new"), t("import.new_hint")) }}</div>
<ul class="card rows">
  {% for lead in new_leads[:max_lead_count] %}
  <li class="row row-content">
    <div class="row-text">
      <strong>{{ lead.company_name }}</strong>
      <p class="secondary-text">
        {{ [format_document_number(lead.document_number), lead.contact_name, format_phone_number(lead.contact_phone)] | select | join(" · ") }}
      </p>
    </div>
    <div class="row-value">
      <strong>{{ formatter.format_amount(lead.requested_amount) }}</strong>
      <p class="secondary-text">{{ formatter.format_product(lead.product) }} · {{ formatter.format_stage(lead.stage) }}</p>
    </div>
  </li>
  {% endfor %}
  {% if new_leads | length > max_lead_count %}
  <li class="row muted">{{ t("import.remaining", count=formatter.format_number(new_leads | length - max_lead_count)) }}</li>
  {% endif %}
</ul>
{% endif %}
{% endblock %}
