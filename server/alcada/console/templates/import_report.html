{% import "components.html" as components with context %}

{% macro counts(parsed_file, new_count, new_label) %}
<dl class="card figures">
  {% for label, count, tone in [
    (new_label, new_count, "positive"),
    (t("import.registered"), parsed_file.leads | length - new_count, "neutral"),
    (t("import.refused"), parsed_file.refused_rows | length, "negative"),
  ] %}
  <div>
    <dt class="secondary-text">{{ label }}</dt>
    <dd class="tone-{{ tone if count else 'neutral' }}">{{ formatter.format_number(count) }}</dd>
  </div>
  {% endfor %}
</dl>
{% endmacro %}

{% macro refused_rows(rows) %}
{% set max_row_count = 1000 %}
{% if rows %}
<div class="list-heading">{{ components.heading(t("import.refused"), t("import.refused_hint")) }}</div>
<ul class="card rows">
  {% for row in rows[:max_row_count] %}
  <li class="row refused-row">
    <p>
      {{ components.badge(t("import.row", number=row.number), "negative") }}
      <strong>{{ row.company_name | truncate(100, killwords=true, end="…") }}</strong>
    </p>
    {% for reason in row.reasons %}<p class="secondary-text">{{ reason.format_message(language) }}</p>{% endfor %}
  </li>
  {% endfor %}
  {% if rows | length > max_row_count %}
  <li class="row muted">{{ t("import.remaining", count=formatter.format_number(rows | length - max_row_count)) }}</li>
  {% endif %}
</ul>
{% endif %}
{% endmacro %}
