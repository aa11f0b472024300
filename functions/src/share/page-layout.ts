import { html, raw } from 'hono/html';
import { createHash } from 'node:crypto';

import { BRAND_MARK_SVG, type Markup } from './page-icons';
import { BASE_STYLES } from './page-styles';

export interface RenderedPage {
  html: string;
  contentSecurityPolicy: string;
}

interface PageParts {
  title: string;
  main: Markup;
  head?: Markup;
  /** Inserted unescaped, like `script`, so neither may contain a member's text. */
  styles: string;
  script?: string;
  /** The bucket's origin, to which the page's media URLs redirect. */
  mediaOrigin?: string;
}

function formatHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

export async function renderPage(parts: PageParts): Promise<RenderedPage> {
  const { title, main, head, script, mediaOrigin } = parts;
  const styles = (BASE_STYLES + parts.styles).replace(/\s+/g, ' ');
  const mediaSources = mediaOrigin ? `'self' ${mediaOrigin}` : '';
  const directives = [
    "default-src 'none'",
    `style-src ${formatHashSource(styles)}`,
    script && `script-src ${formatHashSource(script)}`,
    `img-src data: ${mediaSources}`,
    mediaOrigin && `media-src ${mediaSources}`,
    "base-uri 'none'",
    "form-action 'none'",
    "frame-ancestors 'none'",
  ];

  const page = await html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <title>${title} · Briefcast</title>
        <link rel="icon" href="data:image/svg+xml;base64,${btoa(BRAND_MARK_SVG)}" />
        ${head} ${raw(`<style>${styles}</style>`)}
      </head>
      <body>
        <header>${raw(BRAND_MARK_SVG)}Briefcast</header>
        <main>${main}</main>
        ${script && raw(`<script>${script}</script>`)}
      </body>
    </html>`;
  return { html: page.toString(), contentSecurityPolicy: directives.filter(Boolean).join('; ') };
}
