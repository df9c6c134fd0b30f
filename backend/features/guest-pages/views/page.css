/* Guests read this in the street, so it is light unless their phone asks for dark. */
:root {
  color-scheme: light dark;
  --page: #f6f7f9;
  --card: #fff;
  --inset: #f1f3f6;
  --line: #0b0f191a;
  --text: #0b0f19;
  --soft: #374151;
  --muted: #5b6472;
  --accent: #047857;
  --tint: #10b9811f;
  --wait: #f59e0b24;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b0f19;
    --card: #18202d;
    --inset: #111827;
    --line: #ffffff1a;
    --text: #f9fafb;
    --soft: #d1d5db;
    --muted: #a8afbb;
    --accent: #34d399;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 3px solid var(--accent);
  outline-offset: 2px;
}
body {
  position: relative;
  max-width: 46rem;
  margin: auto;
  background: var(--page);
  color: var(--soft);
  font:
    1rem/1.55 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
section,
footer,
.prose {
  display: grid;
  gap: 0.75rem;
}
main {
  gap: 1rem;
  padding: 4.5rem 1rem 2.5rem;
}
.gallery + main {
  padding-top: 1.25rem;
}
header {
  padding-inline: 0.25rem;
}
section:not(.card) {
  padding: 0.75rem 0.25rem;
}
footer {
  gap: 0.375rem;
  padding: 1.25rem 0.25rem 0;
  border-top: 1px solid var(--line);
}
h1,
h2,
b,
code,
address {
  color: var(--text);
  font-style: normal;
  font-weight: 650;
}
h1 {
  font-size: 1.75rem;
  line-height: 1.22;
  text-wrap: balance;
}
h2 {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  font-size: 1.125rem;
}
ul {
  list-style: none;
}
small {
  display: block;
  color: var(--muted);
  font-size: 0.8125rem;
}
.above {
  margin-bottom: 0.25rem;
  color: var(--accent);
  font-weight: 650;
}
.prose {
  gap: 0.5rem;
}
.icon {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.25rem;
  height: 2.25rem;
  border-radius: 0.75rem;
  background: var(--tint);
  color: var(--accent);
}
.card {
  padding: 1rem;
  border: 1px solid var(--line);
  border-radius: 1.375rem;
  background: var(--card);
  scroll-margin-top: 1rem;
}

.primary,
.quiet,
summary {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: 2.75rem;
  padding: 0.25rem 0.875rem;
  border: 0;
  border-radius: 0.875rem;
  font: inherit;
  font-size: 0.875rem;
  font-weight: 650;
  text-decoration: none;
  cursor: pointer;
}
:is(.primary, .quiet, summary):active {
  opacity: 0.7;
}
.primary {
  min-height: 3.25rem;
  background: #10b981;
  color: #04130d;
  font-size: 1rem;
}
.quiet {
  flex: none;
  background: var(--tint);
  color: var(--accent);
}
form {
  display: grid;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}
.actions > * {
  flex: auto;
}

.languages {
  position: absolute;
  z-index: 1;
  top: 0.75rem;
  inset-inline-end: 0.75rem;
}
summary,
.gallery figcaption {
  border-radius: 2rem;
  background: #0b0f19c4;
  color: #fff;
}
summary::-webkit-details-marker {
  display: none;
}
.languages nav {
  position: absolute;
  top: 3.25rem;
  inset-inline-end: 0;
  display: grid;
  grid-template-columns: 1fr 1fr;
  width: min(18rem, 90vw);
  padding: 0.5rem;
  border: 1px solid var(--line);
  border-radius: 1.125rem;
  background: var(--card);
  box-shadow: 0 1rem 2.5rem #0004;
}
.languages a {
  padding: 0.625rem 0.75rem;
  border-radius: 0.75rem;
  color: var(--text);
  text-decoration: none;
}
.languages a:hover,
.languages [aria-current='true'] {
  background: var(--tint);
  color: var(--accent);
}

.gallery {
  display: flex;
  gap: 0.25rem;
  overflow-x: auto;
  scroll-snap-type: x mandatory;
}
.gallery figure {
  position: relative;
  flex: 1 0 93%;
  scroll-snap-align: center;
}
.gallery img {
  display: block;
  width: 100%;
  aspect-ratio: 4/3;
  background: var(--line);
  object-fit: cover;
}
.gallery figcaption {
  position: absolute;
  bottom: 0.75rem;
  inset-inline-end: 0.75rem;
  display: flex;
  gap: 0.5rem;
  max-width: calc(100% - 1.5rem);
  padding: 0.25rem 0.75rem;
  border-radius: 0.875rem;
  font-size: 0.75rem;
  font-weight: 650;
}
.gallery figcaption span {
  flex: none;
  color: #d1d5db;
}

.dates,
.facts {
  display: grid;
  grid-auto-flow: column;
  padding-inline: 0;
}
.dates {
  grid-auto-columns: 1fr;
}
.dates > * {
  padding-inline: 1rem;
}
:is(.dates, .facts) > * + * {
  border-inline-start: 1px solid var(--line);
}
.dates time {
  display: block;
  font-size: 0.875rem;
  line-height: 1.4;
}
.facts li {
  padding-inline: 0.375rem;
  text-align: center;
}
.facts b {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.375rem;
  font-size: 1.125rem;
}
.amenities {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(9.5rem, 1fr));
  gap: 0.75rem;
  font-size: 0.9375rem;
  line-height: 1.3;
}
.amenities li {
  display: flex;
  align-items: center;
  gap: 0.625rem;
}
:is(.facts, .amenities) .icon {
  color: var(--accent);
}

.secret,
.wait {
  padding: 0.75rem 0.875rem;
  border-radius: 1rem;
}
.wait {
  background: var(--wait);
}
.secret {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
  background: var(--inset);
}
code {
  font-family: ui-monospace, monospace;
  font-size: 1.0625rem;
  white-space: pre-wrap;
  -webkit-user-select: all;
  user-select: all;
}
code.large {
  font-size: 2rem;
  letter-spacing: 0.1em;
  line-height: 1.2;
}
.qr {
  display: flex;
  align-items: center;
  gap: 1rem;
}
.qr svg {
  flex: none;
  width: 10rem;
  max-width: 55%;
  border: 1px solid var(--line);
  border-radius: 1rem;
  background: #fff;
  shape-rendering: crispEdges;
}

.notice {
  max-width: 26rem;
  min-height: 85vh;
  margin: auto;
  place-content: center;
  justify-items: center;
  text-align: center;
}
.notice .tile {
  width: 4.5rem;
  height: 4.5rem;
  border-radius: 1.5rem;
}
.notice .icon {
  width: 2rem;
  height: 2rem;
}

@media (min-width: 46rem) {
  body {
    margin-top: 1.5rem;
  }
  .gallery {
    margin-inline: 1rem;
    border-radius: 1.375rem;
  }
  .gallery img {
    aspect-ratio: 3/2;
  }
  .languages {
    inset-inline-end: 1.75rem;
  }
  h1 {
    font-size: 2.125rem;
  }
}
