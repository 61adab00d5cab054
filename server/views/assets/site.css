:root {
  color-scheme: light dark;
  --page: #f6eee6;
  --panel: #ffffff;
  --border: #29252420;
  --text: #292524;
  --text-muted: #57534e;
  --text-faint: #6f6863;
  --accent: #b93d0b;
  --accent-gradient: linear-gradient(135deg, #c2410c, #b45309);
  --on-accent: #ffffff;
  --done: #1f7a45;
  --private: #6454a4;
  --danger: #b3372c;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #161311;
    --panel: #211d1a;
    --border: #f5f1ec20;
    --text: #f5f1ec;
    --text-muted: #cfc7be;
    --text-faint: #a39990;
    --accent: #fb923c;
    --accent-gradient: linear-gradient(135deg, #fb923c, #fbbf24);
    --on-accent: #1c1917;
    --done: #77d69a;
    --private: #ae9fe0;
    --danger: #ec8b82;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  gap: 24px;
  max-width: 760px;
  min-height: 100vh;
  margin: 0 auto;
  padding: 16px 20px;
  background: var(--page);
  color: var(--text);
  font:
    1.0625rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
form,
.panel,
.hero {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
main {
  flex: 1;
  gap: 16px;
}
h1 {
  font-size: 2.125rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.15;
}
h2 {
  font-size: 1.25rem;
  line-height: 1.3;
}
a {
  color: var(--accent);
}
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}
ol,
ul {
  display: grid;
  gap: 12px;
  padding-left: 24px;
}
dt,
.eyebrow {
  color: var(--accent);
  font-size: 0.8125rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
dd + dt {
  margin-top: 12px;
}
time {
  white-space: nowrap;
}
blockquote {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--page);
  white-space: pre-wrap;
}
footer {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
  border-top: 1px solid var(--border);
  padding-top: 8px;
}
footer a {
  padding: 11px 0;
  color: var(--text-muted);
  font-size: 0.9375rem;
}

.brand {
  display: inline-flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  color: var(--text);
  font-size: 1.25rem;
  font-weight: 800;
  text-decoration: none;
}
.lead {
  color: var(--text-muted);
}
.muted {
  color: var(--text-faint);
  font-size: 0.9375rem;
}
.panel {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--panel);
}
.hero {
  padding: 32px 24px;
  border-radius: 32px;
  background: var(--accent-gradient);
  color: var(--on-accent);
}
.code {
  font-size: 2rem;
  font-weight: 800;
  letter-spacing: 0.12em;
  user-select: all;
}
.photo {
  align-self: flex-start;
  max-width: 100%;
  max-height: 320px;
  border-radius: 16px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}
.spread {
  justify-content: space-between;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 20px;
  border: 0;
  border-radius: 28px;
  background: var(--accent-gradient);
  color: var(--on-accent);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  transform: scale(0.96);
}
.button.danger {
  background: var(--danger);
}
.button.secondary {
  border: 1px solid var(--border);
  background: var(--panel);
  color: var(--text);
}
.button.small {
  min-height: 44px;
  padding: 8px 16px;
  font-size: 0.9375rem;
}

.tag,
.notice {
  background: color-mix(in srgb, currentcolor 7%, var(--panel));
  color: var(--tone, var(--text-muted));
  font-weight: 600;
}
.tag {
  display: inline-block;
  padding: 2px 12px;
  border-radius: 12px;
  font-size: 0.8125rem;
  vertical-align: middle;
}
.notice {
  padding: 12px 16px;
  border-radius: 16px;
  font-size: 0.9375rem;
}
.done {
  --tone: var(--done);
}
.private {
  --tone: var(--private);
}
.danger {
  --tone: var(--danger);
}

label {
  display: grid;
  gap: 4px;
  color: var(--text-muted);
  font-size: 0.9375rem;
  font-weight: 600;
}
input {
  width: 100%;
  min-height: 48px;
  padding: 0 16px;
  border: 1px solid var(--text-faint);
  border-radius: 16px;
  background: var(--panel);
  color: var(--text);
  font: inherit;
  font-size: 1.0625rem;
  font-weight: 400;
}
label.checkbox {
  display: flex;
  align-items: center;
  gap: 12px;
}
label.checkbox input {
  flex: none;
  width: 24px;
  accent-color: var(--accent);
}
summary {
  padding: 10px 0;
  color: var(--danger);
  font-weight: 600;
  cursor: pointer;
}

.tabs {
  display: flex;
  padding: 4px;
  border-radius: 28px;
  background: var(--border);
}
.tabs a {
  flex: auto;
  padding: 11px 0;
  border-radius: 24px;
  color: var(--text-muted);
  font-size: 0.9375rem;
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}
.tabs a[aria-current] {
  background: var(--panel);
  color: var(--text);
}
.rows {
  list-style: none;
}
.rows li + li {
  padding-top: 12px;
  border-top: 1px solid var(--border);
}
