/* The hosted sign-in pages, in the app's theme. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('inter-latin.woff2') format('woff2');
}

:root {
  --background: #f5f7fb;
  --surface: #ffffff;
  --border: #e2e8f0;
  --input-border: #8592a8;
  --text: #0f172a;
  --secondary-text: #52617a;
  --primary: #2563eb;
  --info: #1d4ed8;
  --danger: #b91c1c;
  --success: #047857;
  --success-tint: #d9f7e8;
}

@media (prefers-color-scheme: dark) {
  :root {
    --background: #0b1020;
    --surface: #141a2b;
    --border: #262f47;
    --text: #f1f5f9;
    --secondary-text: #9daac2;
    --info: #8ab8ff;
    --danger: #fca5a5;
    --success: #6ee7b7;
    --success-tint: #12352f;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}

body {
  background: var(--background);
  color: var(--text);
  font-family: Inter, system-ui, sans-serif;
  font-size: 0.9375rem;
  line-height: 1.45;
  overflow-wrap: anywhere;
}

.page {
  display: flex;
  flex-direction: column;
  min-height: 100svh;
}

header {
  display: flex;
  align-items: center;
  gap: 16px;
  padding: 32px 24px;
  border-radius: 0 0 20px 20px;
  background: linear-gradient(135deg, #0f1e35, #1a2e4a, #1e3a5f);
  color: #ffffff;
}

.brand,
h1 {
  font-size: 1.5rem;
  font-weight: 700;
  letter-spacing: -0.02em;
  line-height: 1.25;
  text-wrap: balance;
}

.tagline {
  color: #b4c3da;
  font-size: 0.875rem;
}

main {
  flex: 1;
  padding: 32px 24px 0;
}

footer {
  padding: 24px;
  color: var(--secondary-text);
  font-size: 0.8125rem;
  text-align: center;
}

p {
  margin-top: 8px;
  color: var(--secondary-text);
}

strong {
  color: var(--text);
  font-weight: 600;
}

label {
  display: block;
  margin: 24px 0 8px;
  font-size: 0.875rem;
  font-weight: 600;
}

input,
button {
  font: inherit;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--surface);
  color: var(--text);
  /* iOS zooms into a focused input whose text is smaller. */
  font-size: 1rem;
}

input:focus {
  outline: 2px solid var(--info);
  outline-offset: -1px;
}

input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

input.code {
  min-height: 60px;
  font-size: 1.75rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  letter-spacing: 0.3em;
  text-align: center;
}

.primary {
  width: 100%;
  min-height: 52px;
  margin-top: 20px;
  border: 0;
  border-radius: 14px;
  background: var(--primary);
  color: #ffffff;
  cursor: pointer;
  font-size: 1rem;
  font-weight: 600;
}

.links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  column-gap: 32px;
  margin-top: 12px;
}

.link {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--info);
  cursor: pointer;
  font-weight: 600;
  text-decoration: none;
}

:is(a, button):active {
  opacity: 0.7;
}

:is(a, button):focus-visible {
  outline: 2px solid var(--info);
  outline-offset: 2px;
}

.error {
  display: flex;
  gap: 8px;
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 600;
}

.error svg {
  flex: none;
  width: 1rem;
  height: 1.25rem;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-width: 1.5;
}

.notice,
.detail {
  margin-top: 20px;
  padding: 12px 16px;
  border-radius: 12px;
  font-size: 0.875rem;
}

.notice {
  background: var(--success-tint);
  color: var(--success);
  font-weight: 600;
}

.detail {
  border: 1px solid var(--border);
  background: var(--surface);
}

/* Leaves more room for the keyboard on a small phone. */
@media (max-height: 700px) {
  header {
    padding-block: 12px;
  }

  main {
    padding-top: 20px;
  }
}

@media (min-width: 600px) {
  .page {
    max-width: 440px;
    min-height: 0;
    margin: 10vh auto;
    overflow: hidden;
    border: 1px solid var(--border);
    border-radius: 24px;
    background: var(--surface);
  }
}
