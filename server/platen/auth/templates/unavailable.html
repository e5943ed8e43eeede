{% extends "layout.html" %}

{% block title %}Sign-in is unavailable{% endblock %}

{% block content %}
  <p>{{ error.message }} Wait a minute, then try again. If this continues, tell your administrator.</p>
  <a class="link" href="/auth/authorize?{{ query }}">Try again</a>
{% endblock %}
