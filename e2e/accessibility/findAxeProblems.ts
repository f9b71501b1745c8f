import axe from 'axe-core';

async function runAxe(page, options: axe.RunOptions): Promise<string[]> {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async (runOptions) => {
    const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document;
    const { violations } = await window.axe.run(root, {
      ...runOptions,
      resultTypes: ['violations'],
      selectors: false,
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.replaceAll(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
      );
  }, options);
}

/** Lists the serious and critical findings of all of axe's default rules in the top dialog, or else the page. */
export function findAxeProblems(page): Promise<string[]> {
  return runAxe(page, {});
}

/** Runs only the rules whose result depends on the colour scheme. */
export function findContrastProblems(page): Promise<string[]> {
  return runAxe(page, { runOnly: ['color-contrast', 'link-in-text-block'] });
}
