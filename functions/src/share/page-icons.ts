import { html } from 'hono/html';

export type Markup = ReturnType<typeof html>;

const ICON_PATHS = {
  document: 'M14 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8zv5h5M9 13h6M9 17h6',
  link: 'M11 6.5l1.3-1.3a4.6 4.6 0 0 1 6.5 6.5L17.5 13M13 17.5l-1.3 1.3a4.6 4.6 0 0 1-6.5-6.5L6.5 11M9.5 14.5l5-5',
  chevron: 'M9.5 6.5L15 12l-5.5 5.5',
  play: 'M8 5.5v13L19 12z',
  videoOff:
    'M3 3l18 18M11 6h3a2 2 0 0 1 2 2v2.5L22 7v9M16 16a2 2 0 0 1-2 2H4a2 2 0 0 1-2-2V8a2 2 0 0 1 2-2h2',
};

export const BRAND_MARK_SVG =
  '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 64 64" aria-hidden="true">' +
  '<rect width="64" height="64" rx="15" fill="#E5252A"/>' +
  '<path d="M32 14a18 18 0 1 1-18 18" fill="none" stroke="#FFF" stroke-width="5.5" stroke-linecap="round"/>' +
  '<circle cx="32" cy="32" r="7" fill="#FFF"/></svg>';

export function renderIcon(name: keyof typeof ICON_PATHS): Markup {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${ICON_PATHS[name]}" />
  </svg>`;
}
