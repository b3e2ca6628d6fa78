<!doctype html>
<html lang="{{ locale }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · Xóm Nhỏ</title>
  <link rel="icon" href="data:,">
  <style>
    :root {
      color-scheme: light dark;
      --background: #fff9f2; --surface: #fff; --text: #33263a; --muted: #63566a;
      --accent: #82dfc0; --stripe: #d9f5e9; --on-accent: #0a3b31; --link: #0b7059; --tint: #d9f5e9;
    }
    @media (prefers-color-scheme: dark) {
      :root {
        --background: #1b1722; --surface: #282231; --text: #fff9f2; --muted: #cfc4d6;
        --link: #82dfc0; --tint: #0c3f35;
      }
    }
    body {
      margin: 0; background: var(--background); color: var(--text); overflow-wrap: break-word;
      font: 1rem/1.6 "Be Vietnam Pro", system-ui, sans-serif;
    }
    header { background: var(--accent); color: var(--on-accent); }
    header::after {
      content: ""; position: absolute; left: 0; right: 0; height: 20px;
      background:
        radial-gradient(circle at 20px 0, var(--accent) 19.5px, transparent 20px) 0 0 / 80px 20px,
        radial-gradient(circle at 60px 0, var(--stripe) 19.5px, transparent 20px) 0 0 / 80px 20px;
    }
    nav, main, footer { max-width: 40rem; margin: 0 auto; padding: 0 16px; }
    nav, footer { display: flex; flex-wrap: wrap; align-items: center; gap: 0 24px; }
    nav { justify-content: space-between; padding-block: 10px 6px; }
    nav a, footer a { padding: 10px 0; }
    nav a { color: inherit; }
    footer { justify-content: center; padding-block: 12px 32px; }
    nav strong, h1, h2 { font-family: Nunito, ui-rounded, system-ui, sans-serif; font-weight: 800; }
    nav strong { font-size: 1.375rem; }
    h1 { margin: 48px 0 4px; font-size: 1.75rem; line-height: 1.35; }
    h2 { margin: 0; font-size: 1.125rem; }
    section { margin-top: 12px; padding: 20px; border-radius: 24px; background: var(--surface); }
    section.summary { background: var(--tint); }
    p, ul { margin: 8px 0 0; }
    p:first-child { margin-top: 0; }
    ul { padding-left: 20px; }
    li + li { margin-top: 6px; }
    li::marker, a { color: var(--link); }
    a { font-weight: 600; }
    label { display: block; font-weight: 600; }
    input, button {
      box-sizing: border-box; width: 100%; min-height: 52px; margin-top: 8px; padding: 0 16px;
      border-radius: 16px; font: inherit;
    }
    input { border: 1.5px solid var(--muted); background: var(--surface); color: inherit; }
    button { margin-top: 16px; border: 0; background: var(--accent); color: var(--on-accent); font-weight: 700; }
    button.danger { background: #ffe6e4; color: #b3303f; }
    .error { color: light-dark(#b3303f, #ffaba6); }
    .date { margin: 0 0 20px; color: var(--muted); }
  </style>
</head>
<body>
  <header>
    <nav>
      <strong>Xóm Nhỏ</strong>
      {% if locale == "vi" %}<a href="?locale=en" lang="en">English</a>{% else %}<a href="?locale=vi" lang="vi">Tiếng Việt</a>{% endif %}
    </nav>
  </header>
  <main>
    {% block content %}{% endblock %}
    <section>
      <h2>{% if locale == "vi" %}Liên hệ{% else %}Contact{% endif %}</h2>
      <p>{{ operator_name }}<br><a href="mailto:{{ operator_email }}">{{ operator_email }}</a></p>
    </section>
  </main>
  <footer>
    <a href="terms?locale={{ locale }}">{% if locale == "vi" %}Điều khoản{% else %}Terms{% endif %}</a>
    <a href="privacy?locale={{ locale }}">{% if locale == "vi" %}Quyền riêng tư{% else %}Privacy{% endif %}</a>
    <a href="delete-account?locale={{ locale }}">{% if locale == "vi" %}Xóa tài khoản{% else %}Delete account{% endif %}</a>
  </footer>
</body>
</html>
