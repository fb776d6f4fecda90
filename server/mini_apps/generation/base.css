:root {
  color-scheme: light dark;
  --background: #f3f3f3;
  --surface: #ffffff;
  --inset: #eeeeee;
  --border: #e7e7e7;
  --text: #1a1a1a;
  --muted: #616161;
  --accent: #7c57ff;
  --accent-end: #5d3fd3;
  --accent-text: #6a3fff;
  --accent-tint: #e5e5ff;
  --danger: #cc2121;
  --warning: #a35a05;
  --success: #047b56;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #181818;
    --surface: #242424;
    --inset: #2c2c2c;
    --border: #383838;
    --text: #ffffff;
    --muted: #a3a3a3;
    --accent-end: #6a4dff;
    --accent-text: #9a7eff;
    --accent-tint: #2a2440;
    --danger: #e76d6d;
    --warning: #dc7906;
    --success: #06a775;
  }
}
* {
  box-sizing: border-box;
  -webkit-tap-highlight-color: transparent;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}
html {
  /* Follows Dynamic Type on iOS. Android's WebView scales text by itself. */
  font: -apple-system-body;
}
body {
  max-width: 640px;
  margin: 0 auto;
  padding: 16px 16px 32px;
  background: var(--background);
  color: var(--text);
  font-family:
    Inter,
    -apple-system,
    Roboto,
    Arial,
    sans-serif;
  line-height: 1.5;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
p {
  margin: 0;
}
h1,
h2,
h3,
strong {
  font-weight: 600;
  line-height: 1.3;
}
h1 {
  font-size: 1.625rem;
}
h2 {
  font-size: 1.125rem;
}
h3 {
  font-size: 1rem;
}
button,
input,
select,
textarea {
  min-height: 48px;
  padding: 10px 14px;
  border: 0;
  border-radius: 8px;
  background: var(--inset);
  color: inherit;
  font: inherit;
  accent-color: var(--accent);
}
input,
select,
textarea {
  width: 100%;
  min-width: 0;
}
::placeholder {
  color: var(--muted);
}
input:where([type='checkbox'], [type='radio']) {
  flex: none;
  width: 28px;
  height: 28px;
  min-height: 0;
  margin: 0;
  padding: 5px;
  border: 2px solid var(--muted);
  background: none;
  appearance: none;
}
input:where([type='radio']) {
  border-radius: 50%;
}
input:checked {
  border-color: var(--accent);
  background: var(--accent);
}
input:checked::before {
  content: '';
  display: block;
  height: 100%;
  background: #ffffff;
  clip-path: polygon(0 55%, 12% 43%, 36% 67%, 88% 13%, 100% 25%, 36% 91%);
}
button {
  min-width: 48px;
  font-weight: 600;
  overflow-wrap: break-word;
  touch-action: manipulation;
  transition: transform 0.12s;
}
button:active {
  transform: scale(0.98);
}
button:disabled {
  opacity: 0.5;
}
progress {
  display: block;
  width: 100%;
  height: 8px;
  overflow: hidden;
  border-radius: 4px;
  appearance: none;
}
::-webkit-progress-bar {
  background: var(--accent-tint);
}
::-webkit-progress-value {
  border-radius: 4px;
  background: var(--accent-text);
  transition: inline-size 0.3s;
}
.card,
.hero,
dialog {
  padding: 16px;
  border: 0;
  border-radius: 20px;
  background: var(--surface);
  color: var(--text);
}
.hero,
.primary {
  background: linear-gradient(135deg, var(--accent), var(--accent-end));
  color: #ffffff;
}
.hero {
  --muted: #ffffff;
  --accent-text: #ffffff;
  --accent-tint: #ffffff40;
  --inset: #00000030;
  padding: 20px;
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 12px;
}
.row {
  display: flex;
  align-items: center;
  gap: 12px;
}
.wrap {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.grow {
  flex: 1;
  min-width: 0;
}
.list {
  margin: 0;
  padding: 0;
  list-style: none;
}
.list > * {
  padding: 8px 0;
}
.list > * + * {
  border-top: 1px solid var(--border);
}
.ghost {
  background: none;
  color: var(--muted);
}
.chip {
  min-height: 44px;
  border-radius: 22px;
  font-size: 0.875rem;
  font-weight: 500;
}
.chip[aria-pressed='true'] {
  background: var(--accent);
  color: #ffffff;
}
.figure {
  font-size: min(2.25rem, 14vw);
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  line-height: 1.15;
}
.muted {
  color: var(--muted);
  font-size: 0.875rem;
}
.danger {
  color: var(--danger);
}
.success {
  color: var(--success);
}
.empty {
  padding: 24px 16px;
  color: var(--muted);
  text-align: center;
}
.empty h2 {
  margin-bottom: 4px;
  color: var(--text);
}
@media (prefers-reduced-motion: reduce) {
  * {
    animation-duration: 0.01ms !important;
    transition-duration: 0.01ms !important;
  }
}
