{% extends "layout.html" %}

{% block title %}{{ t("links." ~ link_type ~ ".title") }}{% endblock %}
{% block content %}
<section class="card stack narrow-card">
  {{ ui.notice(t("links.mailed"), "positive") if request.app.state.mailer else ui.notice(t("links.not_mailed"), "warning") }}
  {{ ui.text_field("link", t("links." ~ link_type ~ ".label"), url, hint=t("links.hint"), readonly="") }}
  <div class="actions">
    <button type="button" class="button" aria-live="polite" data-copy-source="link"
      data-copied-label="{{ t('links.copied') }}">{{ t("links.copy") }}</button>
    <a class="button secondary" href="/console/members">{{ t("common.done") }}</a>
  </div>
</section>
{% endblock %}
