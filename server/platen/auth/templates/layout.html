<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="theme-color" content="#0F1E35">
  <title>{% block title %}{% endblock %} · Platen</title>
  <link rel="icon" href="/auth/static/logo.svg">
  <link rel="stylesheet" href="/auth/static/sign-in.css">
  <script src="/auth/static/sign-in.js"></script>
  {% block head %}{% endblock %}
</head>
<body>
  <div class="page">
    <header>
      <img src="/auth/static/logo.svg" alt="" width="52" height="52">
      <div>
        <div class="brand">Platen</div>
        <div class="tagline">Keep every printer printing</div>
      </div>
    </header>
    <main>
      <h1>{{ self.title() }}</h1>
      {% block content %}{% endblock %}
    </main>
    <footer>For authorized service teams only</footer>
  </div>
</body>
</html>
