import { html } from 'hono/html';

import { REFUSAL_MESSAGES } from '@domain/refusals';

import { renderIcon } from './page-icons';
import { renderPage, type RenderedPage } from './page-layout';
import { UNAVAILABLE_PAGE_STYLES } from './page-styles';

export function renderUnavailablePage(): Promise<RenderedPage> {
  return renderPage({
    title: REFUSAL_MESSAGES.videoUnavailable,
    styles: UNAVAILABLE_PAGE_STYLES,
    main: html`${renderIcon('videoOff')}
      <h1>${REFUSAL_MESSAGES.videoUnavailable}</h1>
      <small>Ask the person who shared it for a new link.</small>`,
  });
}
