/* The fonts and colours of the app's theme (src/shared/theme). */

@font-face {
  font-family: Inter;
  font-weight: 400;
  font-display: swap;
  src: url('fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 600;
  font-display: swap;
  src: url('fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter;
  font-weight: 700;
  font-display: swap;
  src: url('fonts/Inter-Bold.ttf');
}

:root {
  color-scheme: light dark;
  --brand: #0b6e58;
  --brand-tint: #e2f3ee;
  --positive: #14753a;
  --positive-tint: #e4f5ea;
  --negative: #b92f43;
  --negative-tint: #fcebee;
  --warning: #8a5700;
  --warning-tint: #fdf1d8;
  --info: #2a58b4;
  --info-tint: #e7eefc;
  --cyan: #0a6780;
  --cyan-tint: #e0f3f8;
  --violet: #6339b8;
  --violet-tint: #f0eafc;
  --neutral: #495872;
  --neutral-tint: #ebeff5;
  --backdrop-top: #d8eae8;
  --backdrop-wave: rgb(11 110 88 / 6%);
  --background: #f3f6fa;
  --card: #ffffff;
  --field: #edf1f6;
  --text: #0f1d33;
  --text-muted: #495872;
  --text-on-brand: #ffffff;
  --divider: rgb(15 29 51 / 9%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --brand: #4fd8b0;
    --brand-tint: #12372f;
    --positive: #5bdd8b;
    --positive-tint: #14361f;
    --negative: #ff8b96;
    --negative-tint: #431a22;
    --warning: #f7c14b;
    --warning-tint: #3a2c0c;
    --info: #8db2f7;
    --info-tint: #1a2b4c;
    --cyan: #6fd0ea;
    --cyan-tint: #10323d;
    --violet: #bfa3f7;
    --violet-tint: #2c2150;
    --neutral: #a9b7cc;
    --neutral-tint: #232f45;
    --backdrop-top: #0f2a2e;
    --backdrop-wave: rgb(79 216 176 / 3.5%);
    --background: #0a1220;
    --card: #151f31;
    --field: #1e2a40;
    --text: #e8eef7;
    --text-muted: #9aaac2;
    --text-on-brand: #04241c;
    --divider: rgb(255 255 255 / 9%);
  }
}

.tone-brand {
  color: var(--brand);
  background: var(--brand-tint);
}

.tone-positive {
  color: var(--positive);
  background: var(--positive-tint);
}

.tone-negative {
  color: var(--negative);
  background: var(--negative-tint);
}

.tone-warning {
  color: var(--warning);
  background: var(--warning-tint);
}

.tone-info {
  color: var(--info);
  background: var(--info-tint);
}

.tone-cyan {
  color: var(--cyan);
  background: var(--cyan-tint);
}

.tone-violet {
  color: var(--violet);
  background: var(--violet-tint);
}

.tone-neutral {
  color: var(--neutral);
  background: var(--neutral-tint);
}
