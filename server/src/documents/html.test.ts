import { expect, test } from 'vitest';
import { html } from './html';

test('escapes an interpolated string', () => {
  expect(html`<p>${'<b>"A" & B</b>'}</p>`.markup).toBe('<p>&lt;b&gt;&quot;A&quot; &amp; B&lt;/b&gt;</p>');
});

test('escapes the values of nested templates once', () => {
  const items = ['<', '>'].map((text) => html`<i>${text}</i>`);
  expect(html`<p>${items}</p>`.markup).toBe('<p><i>&lt;</i><i>&gt;</i></p>');
});

test('renders zero but not false, null or undefined', () => {
  expect(html`${0}${false}${null}${undefined}`.markup).toBe('0');
});
