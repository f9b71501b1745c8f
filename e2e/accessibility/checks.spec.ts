import { createClassroom } from '@tuition/dev/testing';
import { expect, findText, test } from '../support';
import { LARGE_TEXT, setDisplay } from './auditScreen';
import { findAxeProblems, findContrastProblems } from './findAxeProblems';
import { findKeyboardProblems } from './findKeyboardProblems';
import { findLayoutProblems } from './findLayoutProblems';

const FAULTY_PAGES = [
  [findAxeProblems, 'button-name', '<button></button>'],
  [findContrastProblems, 'color-contrast', '<p style="color: #ccc">Fees due</p>'],
  [findKeyboardProblems, 'not reached by Tab', '<div style="cursor: pointer">Pay</div>'],
  [findKeyboardProblems, 'no visible focus', '<button style="outline: none">Pay</button>'],
  [findLayoutProblems, 'clipped', '<p style="height: 8px; overflow: hidden">Fees</p>'],
  [findLayoutProblems, 'off-screen', '<p style="margin-left: 100vw">Fees</p>'],
  [findLayoutProblems, 'overlap', '<div style="height: 0">Fees</div><div>Marks</div>'],
  [findLayoutProblems, 'word split', '<p style="width: 2em; overflow-wrap: anywhere">Attendance</p>'],
  [
    findLayoutProblems,
    'truncated',
    '<p style="width: 2em; overflow: hidden; text-overflow: ellipsis">Attendance</p>',
  ],
  [findLayoutProblems, 'scroll area', '<p style="height: 20px; overflow: auto">Fees<br>Marks</p>'],
] as const;

for (const [findProblems, problem, body] of FAULTY_PAGES) {
  test(`the audit reports "${problem}"`, async ({ page }) => {
    await page.setContent(`<html lang="en"><title>Fault</title><body>${body}</body></html>`);
    expect(await findProblems(page)).toEqual([expect.stringContaining(problem)]);
  });
}

test('the audit’s large text is twice the size', async ({ server, openDevice }) => {
  const page = await openDevice((await createClassroom(server)).owner, '/new-workspace');
  await expect(findText(page, 'City')).toHaveCSS('font-size', '14px');
  await setDisplay(page, LARGE_TEXT);
  await expect(findText(page, 'City')).toHaveCSS('font-size', '28px');
  await expect(page.getByRole('textbox').first()).toHaveCSS('font-size', '32px');
});
