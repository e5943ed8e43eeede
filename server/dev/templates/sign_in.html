{% extends "layout.html" %}

{% block head %}
  <style>
    h2 { margin: 20px 0 8px; color: var(--secondary-text); font-size: 0.875rem; font-weight: 600; }
    .accounts { overflow: hidden; border: 1px solid var(--border); border-radius: 16px; }
    .account { display: flex; align-items: center; justify-content: space-between; width: 100%; min-height: 48px; padding: 0 16px; border: 0; background: var(--surface); color: var(--text); cursor: pointer; font-weight: 600; }
    .account + .account { border-top: 1px solid var(--border); }
    .account:focus-visible { outline-offset: -4px; }
    .role { padding: 3px 8px; border-radius: 8px; background: color-mix(in srgb, var(--primary) 14%, transparent); color: var(--info); font-size: 0.75rem; }
  </style>
{% endblock %}

{% block title %}Choose a sample account{% endblock %}

{% block content %}
  <p>This page exists only in development.</p>
  <a class="link" href="/auth/authorize?{{ query }}">Sign in with an emailed code instead</a>
  <form method="post" action="/dev/sign-in?{{ query }}">
    {% for organization in accounts | map(attribute="organization") | unique %}
      <h2>{{ organization or "No organization" }}</h2>
      <div class="accounts">
        {% for account in accounts if account.organization == organization %}
          <button class="account" name="email" value="{{ account.email }}">
            {{ account.display_name }}
            <span class="role">{{ (account.role or "not authorized") | capitalize }}</span>
          </button>
        {% endfor %}
      </div>
    {% endfor %}
  </form>
{% endblock %}
