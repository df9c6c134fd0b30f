* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 1120px;
  margin: auto;
  padding: 32px 20px;
  background: #0b0f19;
  color: #f9fafb;
  font:
    15px/1.45 system-ui,
    sans-serif;
  color-scheme: dark;
}
header {
  display: flex;
  align-items: center;
  gap: 16px;
}
header img {
  width: 52px;
  border-radius: 15px;
}
h1 {
  font-size: 24px;
  letter-spacing: -0.02em;
}
h2,
summary {
  margin: 28px 4px 10px;
  color: #9ca3af;
  font-size: 12px;
  font-weight: 700;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}
header p,
small,
label {
  color: #9ca3af;
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 380px), 1fr));
  gap: 0 28px;
}
.card {
  overflow: auto;
  border: 1px solid #ffffff1a;
  border-radius: 20px;
  background: #18202d;
}
.card > .row {
  display: block;
  width: 100%;
  padding: 11px 18px;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  text-align: start;
}
.card > .row + .row {
  border-top: 1px solid #ffffff14;
}
.row > * {
  display: block;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
button,
summary {
  cursor: pointer;
}
button.row:hover {
  background: #10b9811f;
}
button.row strong::after {
  content: 'Open →';
  float: right;
  color: #34d399;
}
.file {
  display: block;
  margin-top: 6px;
  color: #34d399;
}
.file img {
  max-width: 220px;
  max-height: 160px;
  border-radius: 12px;
}
#activity {
  max-height: 80vh;
}
form,
pre {
  display: grid;
  gap: 14px;
  padding: 18px;
}
.pair {
  display: grid;
  grid-template-columns: 3fr 2fr;
  gap: 14px;
}
select,
textarea,
input {
  width: 100%;
  margin-top: 4px;
  padding: 11px;
  border: 1px solid #ffffff26;
  border-radius: 12px;
  background: #111827;
  color: #f9fafb;
  font: inherit;
}
form button {
  padding: 12px;
  border: 0;
  border-radius: 12px;
  background: #10b981;
  color: #04130d;
  font: inherit;
  font-weight: 700;
}
form button.danger {
  background: #ef444426;
  color: #f87171;
}
#problem {
  margin-top: 20px;
  padding: 12px 18px;
  border-radius: 16px;
  background: #ef444426;
  color: #f87171;
}
