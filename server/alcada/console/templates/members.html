{% extends "layout.html" %}

{% block title %}{{ t("sections.members") }}{% endblock %}
{% block action %}
<a class="button compact" href="/console/members/invitations/new">{{ icon("plus") }}{{ t("members.invite") }}</a>
{% endblock %}

{% block content %}
<ul class="card rows">
  {% for member in members %}
  <li>
    <a class="row" href="/console/members/{{ member.id }}">
      {{ components.avatar(member.name, "brand" if member.is_active else "neutral") }}
      <div class="row-content">
        <div class="row-text">
          <strong>{{ member.name }}</strong>
          <p class="secondary-text">
            {{ member.email }}
            {% if member.id in lead_counts %}· {{ components.count_text("leads.count", lead_counts[member.id]) }}{% endif %}
          </p>
        </div>
        <div class="badges">
          {% if member.is_active %}
          {{ components.permission_badges(member) }}
          {% else %}
          {{ components.badge(t("members.deactivated"), "neutral") }}
          {% endif %}
        </div>
      </div>
      {{ icon("chevron-right") }}
    </a>
  </li>
  {% endfor %}
</ul>

{% if invitations %}
<h2 class="list-heading">{{ t("invitations.title") }}</h2>
<ul class="card rows">
  {% for invitation in invitations %}
  {% set invitation_path = "/console/members/invitations/" ~ invitation.id %}
  <li class="row">
    <span class="avatar tone-neutral">{{ icon("mail") }}</span>
    <div class="row-content">
      <div class="row-text">
        <strong>{{ invitation.email }}</strong>
        {% if invitation.is_expired %}
        <p class="field-error">{{ t("invitations.expired") }}</p>
        {% else %}
        <p class="secondary-text">{{ t("invitations.expires", time=formatter.format_timestamp(invitation.expires_at)) }}</p>
        {% endif %}
      </div>
      <div class="badges">{{ components.permission_badges(invitation) }}</div>
      <div class="actions">
        {{ components.action_button(invitation_path ~ "/resend", t("invitations.resend")) }}
        {{ components.destructive_button(invitation_path ~ "/revoke", "invitations.revoke", invitation.email) }}
      </div>
    </div>
  </li>
  {% endfor %}
</ul>
{% elif members | length == 1 %}
{{ components.empty_state("members", t("members.empty_title"), t("members.empty_description")) }}
{% endif %}
{% endblock %}
