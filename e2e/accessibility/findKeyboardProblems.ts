/** Runs in the page. It records each element that receives the focus, and whether it then has an outline. */
function startFocusRecording() {
  const CONTROL_SELECTOR =
    'a[href], button, input, textarea, summary, [contenteditable], [role="link"], [role="tab"], [role="radio"], [role="checkbox"], [role="switch"]';
  // Drawing on a student's page needs a pointer.
  const EXEMPT_SELECTOR =
    ':disabled, [aria-disabled="true"], [aria-hidden="true"], [data-testid="drawing-surface"]';
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const hasPointerCursor = (element) => getComputedStyle(element).cursor === 'pointer';
  const isControl = (element) =>
    element.matches(CONTROL_SELECTOR) ||
    (hasPointerCursor(element) && !hasPointerCursor(element.parentElement));
  const elements = [...root.querySelectorAll(`:not(${EXEMPT_SELECTOR})`)].filter((element) =>
    element.checkVisibility(),
  );
  const controls = elements.filter(isControl);
  const hasOutlineByElement = new Map();

  function recordFocus({ target }) {
    const { outlineStyle, outlineWidth } = getComputedStyle(target);
    hasOutlineByElement.set(target, outlineStyle !== 'none' && parseFloat(outlineWidth) > 0);
  }

  function stopRecording() {
    document.removeEventListener('focusin', recordFocus);
    return controls
      .filter((control) => control.isConnected && !hasOutlineByElement.get(control))
      .map((control) => {
        const problem = hasOutlineByElement.has(control) ? 'no visible focus' : 'not reached by Tab';
        return `${problem}: "${(control.ariaLabel ?? control.textContent).slice(0, 40)}"`;
      });
  }

  document.addEventListener('focusin', recordFocus);
  const tabStopCount = elements.filter((element) => element.tabIndex >= 0 || isControl(element)).length;
  return { tabStopCount, stopRecording };
}

/** Presses Tab around the top dialog, or else the page, and lists the controls that it skips or does not mark. */
export async function findKeyboardProblems(page): Promise<string[]> {
  const recording = await page.evaluateHandle(startFocusRecording);
  // The focus leaves the document for one press in each cycle.
  const pressCount = (await recording.evaluate(({ tabStopCount }) => tabStopCount)) + 1;
  for (let index = 0; index < pressCount; index++) await page.keyboard.down('Tab');
  await page.keyboard.up('Tab');
  return recording.evaluate(({ stopRecording }) => stopRecording());
}
