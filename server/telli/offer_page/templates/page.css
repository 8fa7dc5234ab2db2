{% include "offer_page/templates/card.css" %}

body {
  display: flex;
  flex-direction: column;
  min-height: 100svh;
  padding: 1.75rem 1.125rem 2rem;
  background: radial-gradient(60rem 26rem at top, #2b1f45, transparent) no-repeat,
    linear-gradient(var(--background), #150f24);
}

:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 3px;
}

.logo {
  display: block;
  max-width: 12rem;
  max-height: 4rem;
  margin: 0 auto 0.75rem;
  border-radius: 0.5rem;
}

.mark {
  display: block;
  margin: 0 auto 0.25rem;
}

.heading {
  color: var(--gold-light);
  font-family: var(--serif);
  font-size: clamp(2rem, 1.5rem + 2.6vw, 3.25rem);
  line-height: 1.15;
  text-wrap: balance;
}

.secondary {
  max-width: 34rem;
  margin: 0.375rem auto 0;
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-wrap: balance;
}

.deadline {
  white-space: nowrap;
}

@media (max-width: 23rem) {
  .separator { display: none; }
  .deadline { display: block; }
}

.packages {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 2rem 1.5rem;
  max-width: 78rem;
  margin: clamp(1.25rem, 3vw, 2.5rem) auto 1.5rem;
}

.package {
  display: flex;
  flex: 0 1 25rem;
  flex-direction: column;
  gap: 0.75rem;
  min-width: 0;
}

@media (min-width: 46rem) {
  .package {
    flex-basis: clamp(20rem, 29vw, 24rem);
  }
}

.card {
  box-shadow: 0 1rem 2.5rem #0006;
}

.package .card,
.card-menu {
  flex: 1;
}

.card-menu {
  align-content: center;
}

.is-chosen .card {
  box-shadow: 0 0 2.25rem #d4a73c47;
}

.card-title.is-long {
  font-size: 1.7em;
}

.card-items.is-long {
  font-size: 1.125em;
}

.card-items.has-columns {
  columns: 7.5em 2;
}

.button,
.banner {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  width: 100%;
  min-height: 3.125rem;
  padding: 0.5rem 0.75rem;
  border: 0;
  border-radius: 0.75rem;
  font: 600 1rem/1.25 var(--sans);
}

.button {
  background: linear-gradient(var(--gold-light), var(--gold));
  color: #17142b;
  text-decoration: none;
  cursor: pointer;
  touch-action: manipulation;
}

.button:hover { filter: brightness(1.07); }
.button:active { filter: brightness(0.88); }

.banner {
  font-size: clamp(0.8125rem, 4vw, 0.9375rem);
}

.banner svg {
  flex: none;
}

.banner-success {
  background: #12352a;
  color: #6fdca0;
  {# Keeps the chosen card in view above the banner after the redirect. #}
  scroll-margin-top: 76svh;
}

.banner-error {
  max-width: 25rem;
  margin: 1.25rem auto 0;
  background: #43202a;
  color: #ff9b94;
}

footer {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 0.625rem;
  margin-top: 2rem;
}

.subheading {
  font-family: var(--serif);
  font-size: 1.5rem;
  font-weight: 500;
  line-height: 1.2;
  text-wrap: balance;
}

.phone {
  margin-top: 0.25rem;
  padding: 0.625rem 1.5rem;
  border: 1px solid var(--gold-line);
  border-radius: 2rem;
  color: var(--gold-light);
  font-weight: 600;
  text-decoration: none;
}

.phone:hover,
.phone:active {
  background: var(--card-face);
}

address {
  font-style: normal;
  white-space: pre-line;
}

.notice {
  display: grid;
  gap: 0.75rem;
  width: min(100%, 25rem);
  margin: auto;
}

.notice .card-face {
  gap: 0.75rem;
  padding-block: 3rem;
}

.notice .heading {
  font-size: 2.125rem;
}

.notice .secondary {
  margin-top: 0;
  font-size: 0.9375rem;
}
