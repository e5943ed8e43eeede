{% extends "layout.html" %}
{% import "parts.html" as parts %}

{% block preview %}{{ organization_name }} has added you to its service team.{% endblock %}

{% block content %}
  {{ parts.title("Welcome, " ~ display_name) }}
  {% call parts.paragraph() %}
    {{ organization_name }} has added you as {{ role_label }} in Platen, the app for its printer service work. To get started:
  {% endcall %}
  {% call parts.inset() %}
    <ol style="margin:0;padding-left:20px">
      <li>Open Platen on your phone.</li>
      <li style="margin-top:8px">Tap <strong>Sign in with your organization</strong>.</li>
      <li style="margin-top:8px">Enter <strong>{{ to | escape | replace("@", "<wbr>@" | safe) }}</strong>, then the code that we email you.</li>
    </ol>
  {% endcall %}
{% endblock %}

{% block footer %}If you do not have the app yet, ask your administrator for it.{% endblock %}
