import { DAY_MS } from '@tuition/core/common';
import { english, LANGUAGE_CODES, LANGUAGES } from '@tuition/core/i18n';
import { parseCookie } from 'cookie';
import type { Request, Response } from 'express';
import { createScope } from '../access/crossWorkspace';
import { applyLanguage, getAcceptedLanguageCode } from '../language';
import type { Runtime, Scope } from '../scope';
import { html, type Html } from './html';

/** The name of both the query parameter and the cookie. */
const LANGUAGE_PARAMETER = 'lang';
const COOKIE_LIFETIME_MS = 365 * DAY_MS;

function findLanguageCode(value: unknown): string | undefined {
  return LANGUAGE_CODES.find((code) => code === value);
}

export function getPageLanguageCode(request: Request): string {
  return (
    findLanguageCode(request.query[LANGUAGE_PARAMETER]) ??
    findLanguageCode(parseCookie(request.get('cookie') ?? '')[LANGUAGE_PARAMETER]) ??
    getAcceptedLanguageCode(request)
  );
}

export function createPageScope(runtime: Runtime, request: Request): Scope {
  return applyLanguage(createScope(runtime), getPageLanguageCode(request));
}

/** Stores a choice made with the switch, so that the page's links, forms and downloads keep it. */
export function rememberPageLanguage(response: Response): void {
  const code = findLanguageCode(response.req.query[LANGUAGE_PARAMETER]);
  if (code)
    response.cookie(LANGUAGE_PARAMETER, code, {
      maxAge: COOKIE_LIFETIME_MS,
      httpOnly: true,
      sameSite: 'lax',
    });
}

export function renderTranslationNotice({ language, translate }: Scope): Html | false {
  return (
    language.code !== english.code && html`<p class="caption">${translate('common.translationNotice')}</p>`
  );
}

/** Links to the same page in each other language. The response to a form has no address to link to. */
export function renderLanguageSwitch(request: Request): Html | false {
  if (request.method !== 'GET') return false;
  const currentCode = getPageLanguageCode(request);
  const links = LANGUAGES.filter(({ code }) => code !== currentCode).map(({ code, name }) => {
    const query = new URLSearchParams(request.originalUrl.split('?')[1]);
    query.set(LANGUAGE_PARAMETER, code);
    return html`<a href="?${query.toString()}" lang="${code}">${name}</a>`;
  });
  return html`<div class="languages">${links}</div>`;
}
