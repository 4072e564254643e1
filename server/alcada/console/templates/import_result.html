{% extends "layout.html" %}
{% import "import_report.html" as report with context %}

{% block title %}{{ t("import.result_title") }}{% endblock %}
{% block content %}
{{ ui.notice(components.count_text("import.result", added_count), "positive") }}
{{ report.counts(parsed_file, added_count, t("import.imported")) }}
<div class="actions"><a class="button" href="/console/leads">{{ t("common.done") }}</a></div>
{{ report.refused_rows(parsed_file.refused_rows) }}
{% endblock %}
