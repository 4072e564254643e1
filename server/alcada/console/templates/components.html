{% import "pages/components.html" as ui with context %}
{% from "icons.html" import icon %}

{% macro avatar(name, tone="brand") -%}
<span class="avatar tone-{{ tone }}" aria-hidden="true">{{ name.split()[:2] | map("first") | join | upper }}</span>
{%- endmacro %}

{% macro badge(text, tone) -%}
<span class="badge tone-{{ tone }}">{{ text }}</span>
{%- endmacro %}

{% macro count_text(key, count) -%}
{{ t(key ~ (".one" if count == 1 else ".other"), count=formatter.format_number(count)) }}
{%- endmacro %}

{% macro heading(title, description) %}
<div>
  <h2>{{ title }}</h2>
  <p class="secondary-text">{{ description }}</p>
</div>
{% endmacro %}

{% macro permission_badges(permissions) %}
{% set tones = {"agent": "info", "member": "violet", "secretary": "cyan", "admin": "warning"} %}
{% for role in Role if role in permissions.roles %}{{ badge(t("values.roles." ~ role), tones[role]) }}{% endfor %}
{% if permissions.can_vote %}{{ badge(t("members.voter"), "positive") }}{% endif %}
{% endmacro %}

{% macro empty_state(icon_name, title, description) %}
<section class="card empty-state">
  <span class="avatar tone-brand">{{ icon(icon_name) }}</span>
  <h2>{{ title }}</h2>
  <p class="muted">{{ description }}</p>
</section>
{% endmacro %}

{# Goes inside a form. forms.js opens it when the form is submitted, and its own button completes that. #}
{% macro confirmation(title, description, label) %}
<dialog class="card" role="alertdialog" aria-label="{{ title }}">
  <div class="stack">
    <h2>{{ title }}</h2>
    <p class="muted">{{ description }}</p>
    <div class="actions">
      <button type="button" class="button secondary" data-close-dialog>{{ t("common.cancel") }}</button>
      <button class="button danger">{{ label }}</button>
    </div>
  </div>
</dialog>
{% endmacro %}

{% macro action_button(path, label) %}
<form method="post" action="{{ path }}">
  {{ ui.csrf_field() }}
  <button class="button compact secondary">{{ label }}</button>
</form>
{% endmacro %}

{# `key` names a table with the messages `label`, `question` and `consequence`. #}
{% macro destructive_button(path, key, name) %}
<form method="post" action="{{ path }}">
  {{ ui.csrf_field() }}
  <button class="button compact danger">{{ t(key ~ ".label") }}</button>
  {{ confirmation(t(key ~ ".question", name=name), t(key ~ ".consequence"), t(key ~ ".label")) }}
</form>
{% endmacro %}
