strong {
  font-weight: 600;
}

.secondary-text {
  display: block;
  color: var(--text-muted);
  font-size: 0.8125rem;
}

.multiline {
  white-space: pre-line;
}

.separated {
  padding-top: 16px;
  border-top: 1px solid var(--divider);
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  font-size: 13px;
  font-weight: 700;
}

.badges {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.list-heading {
  margin: 12px 4px -4px;
}

.rows {
  overflow: hidden;
  padding: 0;
  list-style: none;
}

.rows > li + li {
  border-top: 1px solid var(--divider);
}

.row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px clamp(16px, 3vw, 24px);
}

a.row {
  color: inherit;
  font-weight: inherit;
  outline-offset: -4px;
}

a.row:hover {
  background: var(--field);
  text-decoration: none;
}

.row > .icon {
  color: var(--text-muted);
}

.row-content {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
  min-width: 0;
}

.row > .row-content {
  flex: 1;
}

.row-text {
  flex: 1 1 14rem;
  min-width: 0;
}

.separated > .row-text {
  flex-basis: 10rem;
}

.refused-row {
  display: grid;
  gap: 8px;
  overflow-wrap: anywhere;
}

.refused-row .badge {
  margin-right: 4px;
}

.row-value {
  font-variant-numeric: tabular-nums;
}

.summary-card {
  gap: 16px;
  padding: 24px;
  border-radius: 24px;
  color: #ffffff;
  background: linear-gradient(135deg, #0d7a62, #084c40);
}

.summary-card :is(h2, dd) {
  font-size: clamp(1.375rem, 6vw, 1.75rem);
  font-weight: 700;
  letter-spacing: -0.02em;
}

.summary-card .button {
  color: #04241c;
  background: #7fe8c8;
  outline-color: #ffffff;
}

.figures {
  display: flex;
  padding-inline: 0;
}

.figures > div {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: space-between;
  padding-inline: clamp(10px, 3vw, 24px);
}

.figures > div + div {
  border-left: 1px solid var(--divider);
}

.figures dd {
  background: none;
  font-size: clamp(1.25rem, 6vw, 1.75rem);
  font-weight: 700;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding-block: 56px;
  text-align: center;
}

.empty-state .avatar {
  width: 64px;
  height: 64px;
  margin-bottom: 20px;
  outline: 2px solid var(--brand-tint);
  outline-offset: 8px;
}

.empty-state .icon {
  width: 28px;
  height: 28px;
}

.empty-state p {
  max-width: 26rem;
}

.criterion-name {
  display: flex;
  align-items: start;
  justify-content: space-between;
  gap: 12px;
  overflow-wrap: anywhere;
}

.table-scroller {
  overflow-x: auto;
}

table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.875rem;
  font-variant-numeric: tabular-nums;
  text-align: right;
}

th,
td {
  padding: 8px 0 8px 16px;
}

tbody tr {
  border-top: 1px solid var(--divider);
}

td {
  white-space: nowrap;
}

th:first-child {
  position: sticky;
  left: 0;
  padding-inline: 0 8px;
  color: var(--text-muted);
  background: var(--card);
  font-weight: inherit;
  text-align: left;
}

.ratios {
  border-top: 2px solid var(--text-muted);
  font-weight: 600;
}

.top-aligned,
.top-aligned .row-content {
  align-items: baseline;
}

ins {
  color: var(--text);
  text-decoration: none;
}

@media (width >= 40rem) {
  .row-value {
    text-align: right;
  }

  .scroll-hint {
    display: none;
  }
}
