* {
  box-sizing: border-box;
  margin: 0;
}

body {
  min-height: 100dvh;
  color: var(--text);
  background: linear-gradient(var(--backdrop-top), var(--background) 320px) no-repeat var(--background);
  font:
    0.9375rem/1.47 Inter,
    sans-serif;
  overflow-wrap: break-word;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.21;
  letter-spacing: -0.02em;
}

h2 {
  font-size: 1.125rem;
  line-height: 1.33;
}

a {
  color: var(--brand);
  font-weight: 600;
  text-decoration: none;
}

a:hover {
  text-decoration: underline;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
  accent-color: var(--brand);
}

button {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

.backdrop {
  position: absolute;
  z-index: -1;
  top: 0;
  left: 0;
  width: 100%;
  height: 200px;
  fill: var(--backdrop-wave);
}

.narrow-page {
  display: grid;
  grid-template-columns: minmax(0, 27rem);
  place-content: center;
  gap: 16px;
  min-height: 92svh;
  padding: 16px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  color: var(--text);
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.card {
  padding: clamp(16px, 6vw, 24px);
  border: 1px solid var(--divider);
  border-radius: 24px;
  background: var(--card);
  box-shadow: 0 8px 24px rgb(15 29 51 / 6%);
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
}

.muted,
.introduction,
.field-hint {
  color: var(--text-muted);
}

.introduction {
  margin-top: 8px;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
}

.field > label {
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

.field :is(input, select, textarea) {
  width: 100%;
  min-height: 52px;
  padding: 12px 16px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  outline-offset: -1px;
  background: var(--field);
  /* iOS zooms in on a field whose text is under 16px. */
  font-size: 1rem;
}

.field [readonly] {
  color: var(--text-muted);
  background: none;
}

.field [aria-invalid='true'] {
  border-color: var(--negative);
  outline-color: var(--negative);
}

.field-hint,
.field-error {
  font-size: 0.8125rem;
}

.field-error {
  color: var(--negative);
  font-weight: 600;
}

.field-control {
  position: relative;
}

.field-control:has(.password-toggle) input {
  padding-right: 5rem;
}

.password-toggle {
  position: absolute;
  inset: 0 0 0 auto;
  padding: 0 16px;
  border: 0;
  border-radius: 12px;
  color: var(--brand);
  background: none;
  font-size: 0.8125rem;
  font-weight: 600;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 24px;
  border: 0;
  border-radius: 16px;
  color: var(--text-on-brand);
  background: var(--brand);
  font-weight: 600;
  text-align: center;
}

.button:hover {
  filter: brightness(0.95);
  text-decoration: none;
}

.button:disabled {
  opacity: 0.5;
  cursor: not-allowed;
}

.button.secondary {
  color: var(--brand);
  background: var(--brand-tint);
}

.button.danger {
  color: var(--negative);
  background: var(--negative-tint);
}

.text-link {
  align-self: center;
  margin-block: -8px;
  padding: 12px;
  text-align: center;
}

.notice {
  padding: 12px 16px;
  border-radius: 12px;
  font-weight: 600;
}

.badge {
  display: inline-block;
  padding: 4px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1.33;
  white-space: nowrap;
}

.language-links {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

.language-links a {
  padding: 13px 16px;
  border-radius: 999px;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.language-links [aria-current] {
  color: var(--brand);
  background: var(--brand-tint);
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: scale 100ms;
  }

  .button:active {
    scale: 0.97;
  }
}
