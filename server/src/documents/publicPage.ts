import { createHash } from 'node:crypto';
import type { Request, Response } from 'express';
import { html, Html } from './html';
import { getPageLanguageCode, rememberPageLanguage, renderLanguageSwitch } from './pageLanguage';
import { PAGE_STYLES } from './pageStyles';

export interface PublicPage {
  /** The browser's title, which chat apps also show in a link's preview. */
  title: string;
  heading: string;
  subheading?: string;
  /** Usually `<section>` panels, with the classes of `pageStyles.ts`. The policy blocks `style` attributes. */
  body: Html;
  /** Constant JavaScript source. Pass values to it in `data-` attributes. */
  script?: string;
  /** Third-party origins whose scripts, frames and requests the page may use. */
  trustedOrigins?: string[];
}

function buildHashSource(text: string): string {
  return `'sha256-${createHash('sha256').update(text).digest('base64')}'`;
}

function buildSecurityPolicy({ script, trustedOrigins = [] }: PublicPage): string {
  const sourcesByDirective = {
    'default-src': trustedOrigins,
    'script-src': [...(script ? [buildHashSource(script)] : []), ...trustedOrigins],
    // A third party's script styles the elements that it adds.
    'style-src': [trustedOrigins.length > 0 ? "'unsafe-inline'" : buildHashSource(PAGE_STYLES)],
    'img-src': ["'self'", 'data:', ...trustedOrigins],
    'form-action': ["'self'", ...trustedOrigins],
    'base-uri': [],
    'frame-ancestors': [],
  };
  return Object.entries(sourcesByDirective)
    .map(([directive, sources]) => `${directive} ${sources.join(' ') || "'none'"}`)
    .join('; ');
}

function renderPage(request: Request, { title, heading, subheading, body, script }: PublicPage): Html {
  return html`<!doctype html>
    <html lang="${getPageLanguageCode(request)}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        ${new Html(`<style>${PAGE_STYLES}</style>`)}
      </head>
      <body>
        <header>
          <div class="row">
            <div>
              <h1>${heading}</h1>
              ${subheading && html`<p>${subheading}</p>`}
            </div>
            ${renderLanguageSwitch(request)}
          </div>
        </header>
        <main>${body}</main>
        ${script && new Html(`<script>${script}</script>`)}
      </body>
    </html>`;
}

/** Sends a self-contained page whose address is a secret: it is not indexed, cached or sent as a referrer. */
export function sendPublicPage(response: Response, page: PublicPage, status = 200): void {
  rememberPageLanguage(response);
  response
    .status(status)
    .set({
      'cache-control': 'no-store',
      'content-security-policy': buildSecurityPolicy(page),
      'cross-origin-opener-policy': 'same-origin-allow-popups',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    })
    .type('html')
    .send(renderPage(response.req, page).markup);
}
