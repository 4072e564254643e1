{% macro csrf_field() %}
<input type="hidden" name="csrf_token" value="{{ csrf_token }}">
{% endmacro %}

{# Other keyword arguments become attributes of the input. An error replaces the hint. #}
{% macro text_field(name, label, value="", error="", hint="", type="text") %}
<div class="field">
  <label for="{{ name }}">{{ label }}</label>
  <div class="field-control">
    <input id="{{ name }}" name="{{ name }}" type="{{ type }}" value="{{ value }}"{{ kwargs | xmlattr }}
      {%- if error %} aria-invalid="true"{% endif %}
      {%- if error or hint %} aria-describedby="{{ name }}-description"{% endif %}>
    {% if type == "password" %}
    <button type="button" class="password-toggle" aria-controls="{{ name }}" hidden
      data-show-label="{{ t('layout.show_password') }}"
      data-hide-label="{{ t('layout.hide_password') }}">{{ t("layout.show_password") }}</button>
    {% endif %}
  </div>
  {% if error or hint %}
  <p id="{{ name }}-description" class="{{ 'field-error' if error else 'field-hint' }}">{{ error or hint }}</p>
  {% endif %}
</div>
{% endmacro %}

{% macro notice(text, tone) %}
<p class="notice tone-{{ tone }}" role="{{ 'alert' if tone == 'negative' else 'status' }}">{{ text }}</p>
{% endmacro %}

{% macro language_links() %}
<nav class="language-links" aria-label="{{ t('layout.language') }}">
  {% for code, name in [("pt-BR", "Português"), ("en", "English")] %}
  <a href="?{{ request.url.include_query_params(ui_locales=code).query }}" lang="{{ code }}"
    {%- if code == language %} aria-current="true"{% endif %}>{{ name }}</a>
  {% endfor %}
</nav>
{% endmacro %}
