{% extends "layout.html" %}

{% block title %}{{ t("sections.leads") }}{% endblock %}
{% block content %}
<section class="summary-card row-content">
  <div class="row-text">
    <h2>{{ components.count_text("leads.count", lead_count) if lead_count else t("leads.empty_title") }}</h2>
    <p>{{ t("leads.export_hint" if lead_count else "leads.empty_description") }}</p>
  </div>
  {% if lead_count %}
  <a class="button" href="/console/leads/export">{{ icon("download") }}{{ t("leads.export") }}</a>
  {% endif %}
</section>

<div class="columns">
  <form class="card stack" method="post" action="/console/leads" enctype="multipart/form-data">
    {{ ui.csrf_field() }}
    {{ components.heading(t("leads.import_title"), t("leads.import_hint")) }}
    <div class="field">
      <label for="file">{{ t("leads.file") }}</label>
      <input id="file" name="file" type="file" accept=".xlsx,.csv,.tsv,.txt" required aria-describedby="file-hint"
        data-max-bytes="{{ max_file_bytes }}" data-size-error="{{ t('errors.file_too_large') }}">
      <p id="file-hint" class="field-hint">{{ t("leads.file_hint") }}</p>
    </div>
    {% if file_error %}{{ ui.notice(file_error, "negative") }}{% endif %}
    <button class="button">{{ t("leads.preview") }}</button>
  </form>

  <section class="card stack">
    {{ components.heading(t("leads.columns_title"), t("leads.columns_hint")) }}
    {% for group, tone, names in [
      ("required", "brand", ["company_name", "document_number", "requested_amount", "product"]),
      ("optional", "neutral", ["contact_name", "contact_phone", "stage", "lost_reason", "notes"]),
    ] %}
    <div class="field">
      <strong class="secondary-text">{{ t("leads." ~ group) }}</strong>
      <div class="badges">{% for name in names %}{{ components.badge(t("fields." ~ name), tone) }}{% endfor %}</div>
    </div>
    {% endfor %}
    <a class="button secondary" href="/console/leads/template">{{ icon("download") }}{{ t("leads.template") }}</a>
  </section>
</div>
{% endblock %}
