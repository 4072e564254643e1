{# Mail clients drop stylesheets and block remote images, so the layout is tables with inline styles. #}
<!doctype html>
<html lang="{{ content.language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{ content.subject }}</title>
  </head>
  <body style="margin: 0; padding: 24px 16px; background: #f3f6fa">
    <table role="presentation" align="center" width="100%" cellspacing="0" cellpadding="0"
      style="max-width: 560px; color: #0f1d33; font: 15px/22px Inter, 'Segoe UI', Helvetica, Arial, sans-serif; word-break: break-word">
      <tr>
        <td style="padding: 24px; border-radius: 24px 24px 0 0; background: #0b6e58">
          <div style="color: #d5fbee; font-weight: 700">Alçada</div>
          <h1 style="margin: 4px 0 0; color: #ffffff; font-size: 22px; line-height: 28px">{{ content.heading }}</h1>
        </td>
      </tr>
      <tr>
        <td style="padding: 12px 24px 24px; border-radius: 0 0 24px 24px; background: #ffffff">
          {% for paragraph in content.paragraphs %}
          <p style="margin: 12px 0 0; white-space: pre-line">{{ paragraph }}</p>
          {% endfor %}
          {% for label, value in content.rows %}
          <div style="margin-top: 12px; padding-top: 12px; border-top: 1px solid #e9ebed">
            <div style="color: #495872">{{ label }}</div>
            <div style="font-weight: 600; white-space: pre-line">{{ value }}</div>
          </div>
          {% endfor %}
          {% if content.action %}
          <a href="{{ content.action.url }}"
            style="display: inline-block; margin-top: 24px; padding: 15px 24px; border-radius: 16px; background: #0b6e58; color: #ffffff; font-weight: 600; text-decoration: none">{{ content.action.label }}</a>
          {% endif %}
        </td>
      </tr>
      <tr>
        <td style="padding: 16px 24px; color: #495872; font-size: 13px; line-height: 18px">{{ content.footer }}</td>
      </tr>
    </table>
  </body>
</html>
