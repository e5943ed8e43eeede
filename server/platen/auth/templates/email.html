{% extends "layout.html" %}
{% from "field.html" import field %}

{% block title %}Sign in{% endblock %}

{% block content %}
  <p>Enter your work email and we will send you a six-digit code.</p>
  <form method="post" action="/auth/authorize?{{ query }}">
    {{ field("email", "Work email", error, value=email, type="email", maxlength=254, autocomplete="email", autocapitalize="none", spellcheck="false", enterkeyhint="send") }}
    <button class="primary" type="submit">Send code</button>
  </form>
{% endblock %}
