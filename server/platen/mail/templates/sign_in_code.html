{% extends "layout.html" %}
{% import "parts.html" as parts %}

{% block preview %}It works once and expires in {{ lifetime_minutes }} minutes.{% endblock %}

{% block content %}
  {{ parts.title("Your sign-in code") }}
  {% call parts.paragraph() %}
    Enter this code on the Platen sign-in page. It works once and expires in {{ lifetime_minutes }} minutes.
  {% endcall %}
  {% call parts.inset() %}
    <div style="padding-left:8px;text-align:center;font-size:32px;line-height:44px;font-weight:700;letter-spacing:8px">{{ code }}</div>
  {% endcall %}
{% endblock %}

{% block footer %}Never share this code. If you did not ask for it, you can ignore this email.{% endblock %}
