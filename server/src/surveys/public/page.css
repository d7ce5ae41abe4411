* {
  box-sizing: border-box;
  margin: 0;
}

body {
  --canvas: var(--tint);
  --surface: #fff;
  --rule: #dcd8d0;
  --strong: #1a1d29;
  --muted: #5c5d68;
  --accent: var(--ink);
  --star: #c9820a;
  --unlit: #cbc7bf;
  --danger: #b0322b;
  background: var(--canvas);
  color: var(--strong);
  font:
    16px/1.5 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  word-break: auto-phrase;
}

@media (prefers-color-scheme: dark) {
  body {
    --canvas: #14161e;
    --surface: #1f222d;
    --rule: #414556;
    --strong: #f3f0e8;
    --muted: #a9aab6;
    --accent: var(--tint);
    --star: #e5a93a;
    --unlit: #565a6b;
    --danger: #f59b93;
    color-scheme: dark;
  }
}

header {
  padding: 36px 24px 32px;
  border-radius: 0 0 32px 32px;
  background: var(--ink);
  color: #fff;
  text-align: center;
}
header svg {
  width: 44px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}
h1,
h2 {
  margin-top: 4px;
  font:
    700 24px/1.35 ui-serif,
    Georgia,
    serif;
  text-wrap: balance;
}

h2 {
  font-size: 20px;
}

main {
  max-width: 520px;
  margin: auto;
  padding: 20px 20px 48px;
}
main,
form,
.invitation {
  display: grid;
  gap: 16px;
}

.intro,
.hint {
  color: var(--muted);
  font-size: 14px;
}
.intro,
.invitation {
  text-align: center;
}
.card {
  min-width: 0;
  padding: 20px;
  border: 0;
  border-radius: 20px;
  background: var(--surface);
  box-shadow: 0 2px 8px #1a1d290f;
}
.problem {
  color: var(--danger);
  font-weight: 600;
}

/* Floated, so that it sits inside the card and not on its edge. */
legend {
  float: left;
  width: 100%;
  font-size: 17px;
  font-weight: 700;
}
.hint {
  clear: both;
  margin-bottom: 12px;
}

label,
textarea {
  width: 100%;
  margin-top: 8px;
  padding: 12px 14px;
  border: 1px solid var(--rule);
  border-radius: 14px;
  background: none;
  color: inherit;
  font: inherit;
}
textarea {
  display: block;
  resize: vertical;
}
label {
  display: flex;
  align-items: center;
  gap: 12px;
}
label input {
  flex: none;
  width: 20px;
  height: 20px;
  accent-color: var(--accent);
}
label:has(:checked) {
  border-color: var(--accent);
  background: var(--canvas);
}

.stars {
  display: flex;
  justify-content: space-between;
  max-width: 280px;
  border-radius: 8px;
}
.stars input {
  width: 44px;
  height: 44px;
  border-radius: 0;
  appearance: none;
  background: var(--unlit);
  clip-path: polygon(
    50% 4%,
    64% 35%,
    98% 39%,
    73% 62%,
    80% 95%,
    50% 78%,
    20% 95%,
    27% 62%,
    2% 39%,
    36% 35%
  );
}
.stars :is(:checked, :has(~ :checked)) {
  background: var(--star);
}
.stars:has(:focus-visible) {
  outline: 2px solid var(--accent);
  outline-offset: 4px;
}

.action {
  padding: 15px 20px;
  border: 0;
  border-radius: 28px;
  background: var(--accent);
  color: var(--surface);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
}
.action:active {
  opacity: 0.6;
}
