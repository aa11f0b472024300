/** The colors repeat the app's tokens. */
export const BASE_STYLES = `
:root { color-scheme: light dark; --background: #fff; --surface: #f2f2f7; --pressed: #e5e5ea;
  --separator: #d1d1d6; --text: #000; --secondary: #66666c; --accent: #d41c22; --blue: #0a6fe0 }
@media (prefers-color-scheme: dark) {
  :root { --background: #000; --surface: #1c1c1e; --pressed: #2c2c2e; --separator: #38383a;
    --text: #fff; --secondary: #a5a5ac; --accent: #ff5a5d; --blue: #409cff }
}
* { box-sizing: border-box; margin: 0; padding: 0 }
[hidden] { display: none !important }
:focus-visible { outline: 3px solid var(--blue); outline-offset: -3px }
body { display: flex; flex-direction: column; min-height: 100dvh; background: var(--background);
  color: var(--text); font: 1.0625rem/1.3 -apple-system, BlinkMacSystemFont, Inter, system-ui, sans-serif;
  overflow-wrap: anywhere }
header { display: flex; align-items: center; gap: 10px; padding: 16px; font-weight: 600 }
header svg { width: 30px; height: 30px }
small { display: block; margin-top: 2px; color: var(--secondary); font-size: .9375rem }
.icon { flex: none; width: 20px; height: 20px; fill: none; stroke: currentColor; stroke-width: 2;
  stroke-linecap: round; stroke-linejoin: round }
@media (min-width: 800px) { header { padding: 20px 32px 32px } }
`;

export const UNAVAILABLE_PAGE_STYLES = `
main { margin: auto; padding: 0 24px 18vh; text-align: center }
main .icon { width: 88px; height: 88px; padding: 26px; border-radius: 50%;
  background: var(--surface); color: var(--secondary); stroke-width: 1.75 }
h1 { margin: 16px 0 8px; font-size: 1.25rem; font-weight: 600 }
`;

/** Needs the custom properties `--aspect-ratio` and `--avatar`. */
export const VIDEO_PAGE_STYLES = `
main { display: flex; flex-direction: column; align-items: center; gap: 20px; padding: 0 16px 48px }
.player { position: relative; flex: none; width: min(100%, 62svh * var(--aspect-ratio));
  aspect-ratio: var(--aspect-ratio); overflow: hidden; border-radius: 22px; background: #1c1c1e }
video { position: absolute; width: 100%; height: 100%; object-fit: cover }
video:fullscreen { object-fit: contain }
button { position: absolute; inset: 0; border: 0; border-radius: inherit; background: none;
  color: #fff; font: inherit; cursor: pointer }
button .icon { width: 76px; height: 76px; padding: 19px; border-radius: 50%; fill: currentColor;
  background: #1c1c1e8c; backdrop-filter: blur(16px) }
button:hover .icon, button:active .icon { background: #1c1c1ed9 }
button span { position: absolute; right: 14px; bottom: 14px; padding: 2px 6px; border-radius: 6px;
  background: #1c1c1e; font-size: .8125rem; font-weight: 600; font-variant-numeric: tabular-nums }
article { display: flex; flex-direction: column; gap: 16px; width: 100%; max-width: 560px }
h1 { font-size: 1.625rem; line-height: 1.2; letter-spacing: -.02em }
h2 { margin: 8px 4px 0; color: var(--secondary); font-size: .8125rem; font-weight: 600 }
.owner { display: flex; align-items: center; gap: 12px }
time { white-space: nowrap }
.owner b { font-weight: 600 }
.avatar { display: grid; flex: none; place-items: center; width: 44px; height: 44px;
  border-radius: 50%; background: var(--avatar); color: #fff; font-size: 17px; font-weight: 600 }
.body { line-height: 1.5; white-space: pre-wrap; unicode-bidi: plaintext }
.download { padding: 12px 16px; border-radius: 14px; background: var(--surface); font-size: .9375rem }
.download a { display: inline-block; color: var(--accent); font-weight: 600 }
ul { list-style: none }
.images { display: grid; grid-template-columns: repeat(3, 1fr); gap: 12px }
.images a { display: block; border-radius: 12px; outline-offset: 2px }
img { display: block; width: 100%; aspect-ratio: 4/3; object-fit: cover; border-radius: 12px;
  background: var(--surface) }
.rows { overflow: hidden; border-radius: 16px; background: var(--surface) }
.rows li + li { border-top: 1px solid var(--separator) }
.rows a { display: flex; align-items: center; gap: 12px; padding: 9px 14px; color: var(--secondary);
  text-decoration: none }
.rows a:hover, .rows a:active { background: var(--pressed) }
.rows div { flex: 1; min-width: 0; color: var(--text) }
.rows small { overflow: hidden; font-size: .8125rem; text-overflow: ellipsis; white-space: nowrap }
.rows .icon:first-child { width: 34px; height: 34px; padding: 7px; border-radius: 9px }
.document .icon:first-child { background: #e5252a26; color: var(--accent) }
.link .icon:first-child { background: #0a84ff26; color: var(--blue) }
@media (min-width: 800px) {
  main { flex-direction: row; align-items: flex-start; justify-content: center; gap: 56px;
    padding: 0 32px 48px }
  .player { width: min(56%, 880px, max(100vh - 140px, 240px) * var(--aspect-ratio)) }
  article { min-width: 0; max-width: 460px; padding-top: calc(22px / var(--aspect-ratio)) }
  h1 { font-size: 2.125rem }
}
`;
