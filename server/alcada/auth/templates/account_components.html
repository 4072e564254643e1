{% import "pages/components.html" as ui with context %}

{# The read-only email tells a password manager which account the new password belongs to. #}
{% macro email_field(email) %}
{{ ui.text_field("email", t("fields.email"), email, type="email", autocomplete="username", readonly="") }}
{% endmacro %}

{% macro new_password_field(label, is_invalid) %}
{% set rule = t("fields.password_rule", min_length=min_password_length, max_length=max_password_length) %}
{{ ui.text_field("password", label, error=rule if is_invalid else "", hint=rule, type="password",
  autocomplete="new-password", autocapitalize="none", spellcheck="false", minlength=min_password_length, required="") }}
{% endmacro %}

{% macro return_link(path) %}
{% if path %}
<a class="text-link" href="{{ path }}">{{ t("links.back_to_sign_in") }}</a>
{% endif %}
{% endmacro %}

{% macro destination_links(roles) %}
{% if "admin" in roles %}
<a class="button" href="/console">{{ t("links.open_console") }}</a>
<a class="button secondary" href="alcada://">{{ t("links.open_app") }}</a>
{% else %}
<a class="button" href="alcada://">{{ t("links.open_app") }}</a>
{% if "member" in roles or "secretary" in roles %}
<a class="button secondary" href="/console">{{ t("links.open_console") }}</a>
{% endif %}
<p class="muted">{{ t("links.app_not_installed") }}</p>
{% endif %}
{% endmacro %}
