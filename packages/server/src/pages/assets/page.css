/* The one stylesheet of the web pages. Its variables are the app's tokens. */

:root {
  color-scheme: light dark;
}
* {
  box-sizing: border-box;
}

body {
  max-width: 32rem;
  margin: 0 auto;
  padding: var(--space-l) var(--space-gutter) var(--space-xxl);
  background: var(--ground);
  color: var(--text);
  font: var(--type-plain);
  overflow-wrap: anywhere;
}

header {
  display: flex;
  align-items: center;
  gap: var(--space-s);
  margin-bottom: var(--space-xl);
  font: 600 var(--type-strong);
}

h1 {
  margin: 0 0 var(--space-s);
  font: 700 var(--type-title);
}
@media (max-width: 22rem) {
  h1 {
    font-size: 1.5rem;
    line-height: 1.25;
  }
}
h2 {
  margin: var(--space-xl) 0 var(--space-xs);
  font: 700 var(--type-heading);
}
p {
  margin: var(--space-s) 0;
}
a {
  color: var(--accent);
}
code {
  font: 600 var(--type-heading);
  font-family: ui-monospace, monospace;
  letter-spacing: 0.12em;
  user-select: all;
}

.quiet {
  color: var(--quiet);
}
.danger {
  color: var(--danger);
}
.warning {
  color: var(--warning);
  font-weight: 600;
}
.typed {
  white-space: pre-line;
}
.coordinates {
  font-variant-numeric: tabular-nums;
  user-select: all;
}
.address {
  margin-top: 0;
}

.tile {
  margin: var(--space-l) 0;
  padding: var(--space-l);
  border-radius: var(--radius-l);
  background: var(--tile);
}
.tile h2 {
  margin: 0;
  font: 600 var(--type-strong);
}
.tile > :last-child {
  margin-bottom: 0;
}

.figure {
  margin: 0;
  font: 700 var(--type-heading);
}

.rows {
  margin: 0 0 var(--space-l);
  padding: 0;
}
.rows li {
  display: grid;
  padding: var(--space-m) 0;
  border-bottom: 1px solid var(--hairline);
}
.rows li:empty {
  display: none;
}

.sketch {
  display: block;
  width: 100%;
  height: 12rem;
  margin-top: var(--space-l);
  padding: var(--space-s);
  border-radius: var(--radius-l);
  background: var(--tile);
  fill: none;
  stroke: var(--accent);
  stroke-width: 5;
  stroke-linecap: round;
  stroke-linejoin: round;
}

/* Controls */

.button {
  display: block;
  width: 100%;
  margin: var(--space-l) 0;
  padding: var(--space-l);
  border: 0;
  border-radius: var(--radius-m);
  background: var(--accentFill);
  color: var(--onFill);
  font: 600 var(--type-strong);
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:active {
  opacity: 0.7;
}
.button.destructive {
  background: var(--dangerFill);
}
.button.plain {
  background: none;
  color: var(--accent);
}

.stores {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-s);
  margin: var(--space-m) 0;
}
.stores .button {
  flex: 1;
  margin: 0;
  padding: var(--space-m);
  background: var(--blackFill);
  white-space: nowrap;
}

input {
  width: 100%;
  margin-top: var(--space-s);
  padding: var(--space-l);
  border: 1px solid var(--quiet);
  border-radius: var(--radius-m);
  background: var(--tile);
  font: inherit;
}

/* The road map. Its lengths are metres. */

figure {
  margin: var(--space-l) 0 var(--space-s);
}
figcaption {
  margin-top: var(--space-xs);
  color: var(--quiet);
  font: var(--type-tiny);
  text-align: right;
}

.map {
  display: block;
  border-radius: var(--radius-l);
  background: var(--tile);
  stroke-linecap: round;
  stroke-linejoin: round;
}
.map path {
  fill: none;
  stroke: var(--handle);
}
.map text {
  font-size: 26px;
  text-anchor: middle;
  dominant-baseline: central;
  fill: var(--text);
  stroke: var(--tile);
  stroke-width: 8;
  paint-order: stroke;
}
.map circle {
  fill: var(--accent);
}
.map.danger circle {
  fill: var(--danger);
}
.map .halo {
  opacity: 0.2;
}
.map .marker {
  stroke: var(--onFill);
  stroke-width: 7;
}
