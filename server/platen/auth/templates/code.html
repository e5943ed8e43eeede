{% extends "layout.html" %}
{% from "field.html" import field %}

{% block title %}Check your email{% endblock %}

{% block content %}
  <p>If <strong>{{ email }}</strong> has a Platen account, we have sent it a code. The code expires in {{ lifetime_minutes }} minutes.</p>
  {% if is_resend %}
    <p class="notice" role="status">Use the code in the newest email.</p>
  {% endif %}
  <form method="post" action="/auth/verify?{{ query }}">
    <input type="hidden" name="request_id" value="{{ request_id }}">
    {{ field("code", "Six-digit code", error, class="code", type="text", inputmode="numeric", maxlength=20, autocomplete="one-time-code", enterkeyhint="go") }}
    <button class="primary" type="submit">Sign in</button>
    <div class="links">
      <button class="link" formaction="/auth/resend?{{ query }}" formnovalidate>Send a new code</button>
      <a class="link" href="/auth/authorize?{{ query }}">Use a different email</a>
    </div>
  </form>
{% endblock %}
