fieldset {
  display: grid;
  gap: 6px;
  min-width: 0;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 6px;
  padding: 0;
  color: var(--text-muted);
  font-size: 0.8125rem;
  font-weight: 600;
}

textarea {
  resize: vertical;
}

::placeholder {
  color: var(--text-muted);
}

.field select {
  padding-right: 40px;
  appearance: none;
  background: url('chevron-down.svg') right 12px center / 20px no-repeat var(--field);
  text-overflow: ellipsis;
}

.choices {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(16rem, 100%), 1fr));
  gap: 8px;
}

.choice {
  display: flex;
  flex: auto;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  cursor: pointer;
}

.choice:has(:checked) {
  border-color: var(--brand);
  background: var(--brand-tint);
}

.choice input {
  flex: none;
  width: 20px;
  height: 20px;
}

.field [type='file'] {
  padding: 24px 16px;
  border: 1px dashed var(--text-muted);
  font-size: 0.875rem;
  cursor: pointer;
}

::file-selector-button {
  min-height: 44px;
  margin-right: 12px;
  padding-inline: 16px;
  border: 1px solid var(--divider);
  border-radius: 12px;
  color: var(--brand);
  background: var(--card);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.pagination {
  justify-content: center;
  gap: 16px;
}

.button.compact {
  flex: none;
  min-height: 44px;
  padding-inline: 16px;
  border-radius: 14px;
  font-size: 0.875rem;
}

form[aria-busy='true'] .button {
  opacity: 0.6;
  cursor: progress;
}

.inline-form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 12px;
}

.inline-form .field {
  flex: 10 1 14rem;
  min-width: 0;
}

.inline-form .button {
  flex: auto;
}

.inline-form:has(.date-range) > .field {
  flex-basis: 10rem;
}

.date-range {
  display: flex;
  flex: 10 1 17rem;
  gap: 8px;
  min-width: 0;
}

.date-range [type='date'] {
  padding-inline: 8px 2px;
  font-size: 0.8125rem;
}

dialog {
  width: 28rem;
  margin: auto;
  color: inherit;
}

dialog::backdrop {
  background: rgb(10 18 32 / 60%);
}

dialog .button {
  flex: auto;
}
