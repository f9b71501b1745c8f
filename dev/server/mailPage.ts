import escapeHtml from 'escape-html';
import type { Mail } from '../../server/src/ports/Mailer';

export function renderMailPage(mails: Mail[]): string {
  const articles = mails
    .toReversed()
    .map(
      ({ to, subject, text }) =>
        `<article><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(to)}</p><pre>${escapeHtml(text)}</pre></article>`,
    );
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>Caught mail</title>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>
      body { font: 16px/1.5 system-ui; max-width: 640px; margin: auto; padding: 16px }
      article { border-top: 1px solid #ccc } h2 { font-size: 18px } pre { white-space: pre-wrap; font: inherit }
    </style>
    <h1>Caught mail</h1>${articles.join('') || '<p>No mail yet. Ask for a sign-in code, then reload this page.</p>'}</html>`;
}
