:root {
  color-scheme: light dark;
  --background: #f8fafc;
  --surface: #fff;
  --foreground: #0f172a;
  --muted: #64748b;
  --border: #dbeafe;
  --primary: #4f46e5;
  --accent: #4f46e5;
  --success: #047857;
  --danger: #be123c;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #0f172a;
    --surface: #1e293b;
    --foreground: #f1f5f9;
    --muted: #94a3b8;
    --border: #1e3a8a;
    --accent: #a5b4fc;
    --success: #10b981;
    --danger: #fb7185;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  display: flex;
  flex-direction: column;
  min-height: 100vh;
  background: var(--background);
  color: var(--foreground);
  font:
    1rem/1.5 Mukta,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
a {
  color: var(--accent);
}
a:active {
  opacity: 0.7;
}
h1 {
  font-size: 1.625rem;
  line-height: 1.35;
}
h2 {
  font-size: 1.0625rem;
}
small {
  display: block;
}
small,
.muted {
  color: var(--muted);
  font-size: 0.8125rem;
}
.column {
  width: 100%;
  max-width: 40rem;
  margin: 0 auto;
  padding: 12px 16px;
}
header {
  background: var(--primary);
  color: #fff;
}
header .column {
  padding-top: 0;
}
header::after {
  content: '';
  display: block;
  height: 14px;
  background:
    radial-gradient(circle at 14px 0, var(--primary) 13.5px, transparent 14px) 0 0 / 56px 14px,
    radial-gradient(circle at 42px 0, #fbbf24 13.5px, var(--background) 14px) 0 0 / 56px 14px;
}
nav {
  margin-right: -8px;
  text-align: right;
}
nav a,
footer a,
aside p a {
  display: inline-block;
  padding: 12px 8px;
  font-size: 0.875rem;
}
nav a {
  color: inherit;
  text-decoration: none;
}
nav [aria-current='true'] {
  font-weight: 700;
  text-decoration: underline;
  text-underline-offset: 6px;
}
main {
  display: grid;
  flex: 1;
  align-content: start;
  gap: 12px;
}
footer,
aside {
  text-align: center;
}
aside {
  position: sticky;
  bottom: 0;
  border-top: 1px solid var(--border);
  background: var(--surface);
}
summary {
  margin: -12px 0;
  padding: 12px 0;
  font-weight: 700;
}
section > * + * {
  margin-top: 8px;
}
.card,
.badges span,
.button {
  padding: 12px 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
ul.card {
  padding: 2px 16px;
}
.cover {
  width: 100%;
  height: 11rem;
  border-radius: 16px;
  object-fit: cover;
}
.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.badges span {
  padding: 4px 8px;
  border-radius: 8px;
  font-size: 0.8125rem;
  font-weight: 700;
}
.success {
  color: var(--success);
}
.danger {
  color: var(--danger);
}
.offer {
  border: 1px dashed var(--success);
}
.label {
  color: var(--muted);
  font-size: 0.8125rem;
  text-transform: uppercase;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px 0;
}
.row + .row {
  border-top: 1px solid var(--border);
}
.row img {
  flex: none;
  width: 56px;
  height: 56px;
  border-radius: 10px;
  object-fit: cover;
}
.row > :last-child {
  flex: none;
  margin-left: auto;
  text-align: right;
}
.button {
  display: block;
  border-radius: 12px;
  font-weight: 700;
  text-align: center;
  text-decoration: none;
}
.primary {
  border-color: var(--primary);
  background: var(--primary);
  color: #fff;
}
.code {
  font: 700 2rem monospace;
  letter-spacing: 0.1em;
  user-select: all;
}
.brand {
  font-weight: 700;
}
.brand svg {
  width: 28px;
  margin-right: 8px;
  vertical-align: middle;
}
