{% extends "layout.html" %}

{% block title %}This sign-in link does not work{% endblock %}

{% block content %}
  <p>Close this page, then tap <strong>Sign in with your organization</strong> in the Platen app.</p>
  <p class="detail">For your administrator: {{ error.message }}</p>
{% endblock %}
