<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <title>{{ subject }}</title>
  <style>
    @media (prefers-color-scheme: dark) {
      .page { background: #0B1020 !important; }
      .surface { background: #141A2B !important; border-color: #262F47 !important; }
      .inset { background: #1B2338 !important; }
      .text { color: #F1F5F9 !important; }
      .secondary { color: #9DAAC2 !important; }
    }
  </style>
</head>
<body class="page" style="margin:0;padding:24px 16px;background:#F5F7FB">
  <div style="display:none;max-height:0;overflow:hidden">{% block preview %}{% endblock %}</div>
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width:520px;table-layout:fixed;overflow-wrap:break-word;font-family:Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif">
    <tr>
      <td style="padding:20px 24px;border-radius:20px 20px 0 0;background-color:#1A2E4A;background-image:linear-gradient(135deg,#0F1E35,#1A2E4A,#1E3A5F)">
        <img src="cid:{{ logo_id }}" alt="" width="40" height="40" style="vertical-align:middle">
        <span style="padding-left:8px;vertical-align:middle;font-size:22px;font-weight:700;color:#FFFFFF">Platen</span>
      </td>
    </tr>
    <tr>
      <td class="surface" style="padding:24px;border:1px solid #E2E8F0;border-top:0;border-radius:0 0 20px 20px;background:#FFFFFF">
        {% block content %}{% endblock %}
      </td>
    </tr>
    <tr>
      <td class="secondary" style="padding:16px 24px 0;text-align:center;font-size:13px;line-height:19px;color:#52617A">
        {% block footer %}{% endblock %}
      </td>
    </tr>
  </table>
</body>
</html>
