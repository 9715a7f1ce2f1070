:root {
  color-scheme: light dark;
  --background: light-dark(#f1f6fc, #0b0908);
  --surface: light-dark(#ffffff, #171412);
  --muted-surface: light-dark(#e6eef7, #25201d);
  --border: light-dark(#0d1b3017, #ffffff1a);
  --text: light-dark(#0d1b30, #f7f4f1);
  --secondary-text: light-dark(#52627a, #aba39c);
  --primary: light-dark(#1a549b, #ff9a66);
  --danger: light-dark(#bd2b36, #ff8585);
}
* {
  box-sizing: border-box;
}
body {
  max-width: 1280px;
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 system-ui,
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 8px 24px;
  margin-bottom: 20px;
}
h1 {
  margin: 0 auto 0 0;
  font-size: 26px;
}
h2 {
  margin: 0 0 8px;
  font-size: 18px;
}
p {
  margin: 4px 0;
}
a {
  color: var(--primary);
  font-weight: 600;
}
section {
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 22px;
  background: var(--surface);
}
article {
  padding: 12px 0;
  border-top: 1px solid var(--border);
}
form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
  margin-top: 8px;
}
label {
  display: grid;
  flex: 1 1 140px;
  gap: 2px;
  color: var(--secondary-text);
  font-size: 13px;
}
input,
select,
button {
  min-width: 0;
  height: 40px;
  padding: 0 12px;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  color: var(--text);
  font:
    15px system-ui,
    Roboto,
    sans-serif;
}
button {
  border-color: color-mix(in srgb, var(--primary) 40%, transparent);
  background: color-mix(in srgb, var(--primary) 12%, transparent);
  color: var(--primary);
  font-weight: 700;
  cursor: pointer;
}
output {
  color: var(--danger);
}
main,
.columns {
  display: grid;
  gap: 16px;
}
.columns {
  grid-template-columns: repeat(auto-fit, minmax(min(320px, 100%), 1fr));
  align-items: start;
}
.secondary {
  color: var(--secondary-text);
  font-size: 13px;
}
.message-body {
  white-space: pre-wrap;
}
.records:not(:has(article))::after {
  content: 'Nothing sent since the server started.';
  color: var(--secondary-text);
}
