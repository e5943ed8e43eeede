{% extends "layout.html" %}
{% import "parts.html" as parts %}

{% block preview %}{{ alerts[0].title }}{% endblock %}

{% block content %}
  {{ parts.title(heading) }}
  {% call parts.paragraph() %}From {{ organization_name }}. Open Platen on your phone for the details.{% endcall %}
  {% for alert in alerts %}
    {% call parts.inset(20 if loop.first else 8) %}
      <div style="font-weight:600">{{ alert.title }}</div>
      {% if alert.printer_name %}
        <div class="secondary" style="font-size:14px;color:#52617A">{{ [alert.printer_name, alert.location] | select | join(" · ") }}</div>
      {% endif %}
    {% endcall %}
  {% endfor %}
  {% if unlisted_count %}
    {% call parts.paragraph() %}And {{ unlisted_count }} more in the app.{% endcall %}
  {% endif %}
{% endblock %}

{% block footer %}Choose which alerts you get in the app, under Settings.{% endblock %}
