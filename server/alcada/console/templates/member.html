{% extends "layout.html" %}

{% block caption %}{{ member.email }}{% endblock %}
{% block title %}{{ member.name }}{% endblock %}
{% block action %}
{% if not member.is_active %}{{ components.badge(t("members.deactivated"), "negative") }}{% endif %}
{% endblock %}

{% block content %}
{% set member_path = "/console/members/" ~ member.id %}
{% macro access_row(key, button) %}
<div class="row-content separated">
  <div class="row-text">
    <strong>{{ t(key ~ ".title") }}</strong>
    <p class="secondary-text">{{ t(key ~ ".consequence") }}</p>
  </div>
  {{ button }}
</div>
{% endmacro %}
<div class="columns">
  <form class="card stack" method="post" action="{{ member_path }}">
    {{ ui.csrf_field() }}
    {{ components.heading(t("member.permissions"), t("member.permissions_hint")) }}
    {{ fields.permissions(form) }}
    <button class="button">{{ t("common.save") }}</button>
  </form>

  <div class="stack">
    <form class="card stack" method="post" action="{{ member_path }}/reassign-leads">
      {{ ui.csrf_field() }}
      {% set ownership = components.count_text("member.owned_leads", lead_count) if lead_count else t("member.no_leads") %}
      {{ components.heading(t("sections.leads"), ownership) }}
      {% if lead_count and other_agents %}
      <div class="inline-form">
        {{ fields.owner_select(t("member.reassign.owner"), other_agents) }}
        <button class="button secondary">{{ t("member.reassign.label") }}</button>
      </div>
      {{ components.confirmation(
        t("member.reassign.question", name=member.name), t("member.reassign.consequence"), t("member.reassign.label")
      ) }}
      {% elif lead_count %}
      {{ ui.notice(t("member.reassign.no_agents"), "info") }}
      {% endif %}
    </form>

    <section class="card stack">
      <h2>{{ t("member.access") }}</h2>
      {% if member.is_active %}
      {{ access_row("member.reset", components.action_button(member_path ~ "/reset-link", t("member.reset.label"))) }}
      {{ access_row(
        "member.sign_out", components.destructive_button(member_path ~ "/sign-out", "member.sign_out", member.name)
      ) }}
      {{ access_row(
        "member.deactivate", components.destructive_button(member_path ~ "/deactivate", "member.deactivate", member.name)
      ) }}
      {% else %}
      {{ access_row(
        "member.reactivate", components.action_button(member_path ~ "/reactivate", t("member.reactivate.label"))
      ) }}
      {% endif %}
    </section>
  </div>
</div>
{% endblock %}
