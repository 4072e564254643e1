<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{% block title %}{% endblock %} · Alçada</title>
    <link rel="icon" href="/static/logo.svg">
    <link rel="stylesheet" href="/static/tokens.css">
    <link rel="stylesheet" href="/static/styles.css">
    <script type="module" src="/static/password-toggle.js"></script>
    {% block head %}{% endblock %}
  </head>
  <body>
    <svg class="backdrop" aria-hidden="true" viewBox="0 0 390 200" preserveAspectRatio="none">
      <path d="M0 0h390v40c-70 14-110 50-190 52S70 126 0 138Z"/>
      <path d="M0 0h390v84c-70 14-100 64-190 62S70 188 0 200Z"/>
    </svg>
    {% block body %}{% endblock %}
  </body>
</html>
