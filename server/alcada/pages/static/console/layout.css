/* A top bar and bottom tabs on a phone; one sidebar from 56rem. */

.console {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
}

.console main {
  width: 100%;
  max-width: 70rem;
  margin-inline: auto;
  padding: 8px 16px 96px;
}

.icon {
  flex: none;
  width: 20px;
  height: 20px;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}

.sidebar {
  display: flex;
  justify-content: space-between;
  gap: 24px;
  padding: 12px 16px;
}

.sidebar a:hover {
  text-decoration: none;
}

.sections,
.account {
  display: flex;
}

.sections a,
.account > :is(a, button, p) {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 12px;
  border: 0;
  border-radius: 12px;
  color: var(--text-muted);
  background: none;
  font-weight: 600;
}

.sections a[aria-current] {
  color: var(--brand);
}

.page-header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 4px;
}

.back-link {
  display: flex;
  padding: 11px;
  border: 1px solid var(--divider);
  border-radius: 16px;
  color: var(--text);
  background: var(--card);
}

.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(22rem, 100%), 1fr));
  align-items: start;
  gap: 16px;
}

.narrow-card {
  max-width: 42rem;
}

@media (width < 56rem) {
  html {
    scroll-padding-bottom: 96px;
  }

  .page-header h1 {
    font-size: 1.5rem;
  }

  .sections {
    position: fixed;
    z-index: 1;
    inset: auto 0 0;
    border-top: 1px solid var(--divider);
    background: var(--card);
  }

  .sections:has(a:only-child) {
    display: none;
  }

  .sections a {
    flex: auto;
    flex-direction: column;
    gap: 2px;
    padding: 10px 0 16px;
    font-size: 0.6875rem;
  }

  .sections a[aria-current] {
    background: radial-gradient(circle at 50% calc(100% - 10px), currentColor 2px, transparent 2.5px);
  }

  .account > .account-name {
    display: none;
  }

  /* The labels stay available to screen readers. */
  .account span {
    position: absolute;
    overflow: hidden;
    width: 1px;
    height: 1px;
    clip-path: inset(50%);
  }
}

@media (width >= 56rem) {
  .console {
    grid-template-columns: 15rem minmax(0, 1fr);
  }

  .console main {
    padding: 32px;
  }

  .sidebar {
    position: sticky;
    top: 0;
    flex-direction: column;
    overflow-y: auto;
    height: 100dvh;
    padding: 32px 16px 16px;
    border-right: 1px solid var(--divider);
    background: var(--card);
  }

  .sidebar .brand {
    padding-inline: 8px;
  }

  .sections {
    flex: 1;
    flex-direction: column;
    gap: 4px;
  }

  .sections a:hover,
  .account > :is(a, button):hover {
    background: var(--field);
  }

  .sections a[aria-current] {
    background: var(--brand-tint);
  }

  .account {
    flex-direction: column;
    border-top: 1px solid var(--divider);
  }

  .account > .account-name {
    padding-inline: 4px;
    color: var(--text);
    overflow-wrap: anywhere;
  }
}
