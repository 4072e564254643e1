{% extends "layout.html" %}

{% block title %}{{ t("audit.title") }}{% endblock %}
{% block content %}
<form class="card inline-form" role="search">
  {{ ui.text_field("lead", t("audit.lead"), query.lead, type="search", maxlength=200, placeholder=t("audit.lead_hint")) }}
  {{ fields.select("actor_id", t("audit.person"), dict({"": t("audit.anyone")}, **member_names), query.actor_id) }}
  <div class="date-range">
    {% for name in ["start_date", "end_date"] %}
    {{ ui.text_field(name, t("audit." ~ name), query[name] or "", type="date", min="2000-01-01", max="2100-12-31") }}
    {% endfor %}
  </div>
  <button class="button">{{ t("audit.filter") }}</button>
</form>
{% if query.has_filters %}<a class="text-link" href="/console/audit">{{ t("audit.clear_filters") }}</a>{% endif %}

{% if audit_page.entries %}
<ol class="card rows">
  {% for entry in audit_page.entries %}
  {% set event = entry.event %}
  {% set actor_name = member_names[event.actor_id] if event.actor_id else t("audit.operator") %}
  {% set meeting_name = entry.meeting_time and t("common.meeting", time=formatter.format_timestamp(entry.meeting_time)) %}
  {% set subject = entry.company_name or meeting_name or member_names.get(event.record_id) %}
  <li class="row top-aligned">
    {{ components.avatar(actor_name, "neutral") }}
    <div class="row-content">
      <div class="row-text">
        <p>
          <strong>{{ actor_name }}</strong> {{ t("actions." ~ event.action) }}
          {% if subject %}· <strong>{{ subject }}</strong>{% endif %}
        </p>
        {% for detail in detail_formatter.list_details(event) %}
        <p class="secondary-text">
          {{ detail.label }}: {% if detail.old_text %}<del>{{ detail.old_text }}</del> → {% endif %}<ins>{{ detail.new_text }}</ins>
        </p>
        {% endfor %}
      </div>
      <time class="secondary-text" datetime="{{ event.occurred_at.isoformat(timespec='seconds') }}">
        {{ formatter.format_timestamp(event.occurred_at) }}
      </time>
    </div>
  </li>
  {% endfor %}
</ol>
{% else %}
{{ components.empty_state("audit", t("audit.empty_title"), t("audit.empty_description")) }}
{% endif %}

{% macro page_link(page, label) %}
<a class="button compact secondary" href="?{{ request.url.include_query_params(page=page).query }}">{{ label }}</a>
{% endmacro %}
{% if query.page > 1 or audit_page.has_next_page %}
<nav class="actions pagination" aria-label="{{ t('audit.pages') }}">
  {% if query.page > 1 %}{{ page_link(query.page - 1, t("audit.newer")) }}{% endif %}
  <span class="muted">{{ t("audit.page", number=query.page) }}</span>
  {% if audit_page.has_next_page %}{{ page_link(query.page + 1, t("audit.older")) }}{% endif %}
</nav>
{% endif %}
{% endblock %}
