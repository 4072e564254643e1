{% if item.statements | length > 1 %}<p class="secondary-text scroll-hint">{{ t("analysis.scroll_hint") }}</p>{% endif %}
<div class="table-scroller" role="region" aria-labelledby="statements-title" tabindex="0">
  <table>
    <thead>
      <tr>
        <th scope="col">{{ t("fields.fiscal_year") }}</th>
        {% for statement in item.statements | reverse %}<th scope="col">{{ statement.fiscal_year }}</th>{% endfor %}
      </tr>
    </thead>
    <tbody>
      {% for name in figure_names %}
      <tr>
        <th scope="row">{{ t("fields." ~ name) }}</th>
        {% for statement in item.statements | reverse %}<td>{{ formatter.format_amount(statement[name]) }}</td>{% endfor %}
      </tr>
      {% endfor %}
    </tbody>
    <tbody class="ratios">
      {% for key in item.ratios | map(attribute="key") | unique %}
      <tr>
        <th scope="row">{{ formatter.format_ratio_name(key) }}</th>
        {% for ratio in item.ratios | reverse if ratio.key == key %}<td>{{ formatter.format_ratio(ratio) }}</td>{% endfor %}
      </tr>
      {% endfor %}
    </tbody>
  </table>
</div>
