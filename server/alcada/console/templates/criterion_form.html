<form class="stack separated" method="post" action="{{ request.url.path }}">
  {{ ui.csrf_field() }}
  {# The focus scrolls to a form that is being edited or has a field error. #}
  {{ fields.text(
    form, "name", t("analysis.criterion"), required="", maxlength=200, autocomplete="off",
    placeholder=t("analysis.criterion_example"), autofocus="" if form.field_values and not form.error_message else none
  ) }}
  <fieldset>
    <legend>{{ t("fields.result") }}</legend>
    <div class="actions">
      {% for result in result_tones %}
      <label class="choice">
        <input type="radio" name="result" value="{{ result }}" required
          {%- if result == form.field_values.get("result") %} checked{% endif %}>
        <strong>{{ t("values.result." ~ result) }}</strong>
      </label>
      {% endfor %}
    </div>
    {{ fields.error_text(form, "result") }}
  </fieldset>
  <div class="field">
    <label for="rationale">{{ t("fields.rationale") }}</label>
    <textarea id="rationale" name="rationale" rows="4" maxlength="1000" required
      {%- if "rationale" in form.field_errors %} aria-invalid="true" aria-describedby="rationale-error"{% endif %}>
      {{- form.field_values.get("rationale", "") -}}
    </textarea>
    {{ fields.error_text(form, "rationale") }}
  </div>
  <div class="actions">
    <button class="button"{% if not is_editable %} disabled{% endif %}>
      {{ t("common.save" if edited_criterion_id else "analysis.add_criterion") }}
    </button>
    {% if edited_criterion_id %}<a class="button secondary" href="{{ item_path }}">{{ t("common.cancel") }}</a>{% endif %}
  </div>
</form>
