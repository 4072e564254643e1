{% import "pages/components.html" as ui with context %}

{% macro text(form, name, label) %}
{{ ui.text_field(name, label, form.field_values.get(name) or "", form.field_errors.get(name), **kwargs) }}
{% endmacro %}

{% macro error_text(form, name) %}
{% if name in form.field_errors %}
<p id="{{ name }}-error" class="field-error">{{ form.field_errors[name] }}</p>
{% endif %}
{% endmacro %}

{% macro select(name, label, option_labels, selected_value, error="", hint="") %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <select id="{{ name }}" name="{{ name }}"{% if error or hint %} aria-describedby="{{ name }}-description"{% endif %}>
    {% for value, option_label in option_labels.items() %}
    <option value="{{ value }}"{% if value == selected_value %} selected{% endif %}>{{ option_label }}</option>
    {% endfor %}
  </select>
  {% if error or hint %}
  <p id="{{ name }}-description" class="{{ 'field-error' if error else 'field-hint' }}">{{ error or hint }}</p>
  {% endif %}
</div>
{% endmacro %}

{% macro owner_select(label, agents) %}
<div class="field">
  <label for="owner_id">{{ label }}</label>
  <select id="owner_id" name="owner_id" required>
    <option value="">{{ t("common.choose_agent") }}</option>
    {% for agent in agents %}
    <option value="{{ agent.id }}">{{ agent.name }}</option>
    {% endfor %}
  </select>
</div>
{% endmacro %}

{% macro checkbox(name, value, label, description, is_checked) %}
<label class="choice">
  <input type="checkbox" name="{{ name }}" value="{{ value }}"{% if is_checked %} checked{% endif %}>
  <span><strong>{{ label }}</strong> <span class="secondary-text">{{ description }}</span></span>
</label>
{% endmacro %}

{% macro permissions(form) %}
<fieldset>
  <legend>{{ t("fields.roles") }}</legend>
  <div class="choices">
    {% for role in Role %}
    {{ checkbox("roles", role, t("values.roles." ~ role), t("role_hints." ~ role), role in form.field_values.roles) }}
    {% endfor %}
  </div>
  {{ error_text(form, "roles") }}
</fieldset>
<fieldset>
  <legend>{{ t("fields.can_vote") }}</legend>
  {{ checkbox("can_vote", "true", t("members.voter"), t("members.voter_hint"), form.field_values.can_vote) }}
</fieldset>
{% endmacro %}
