/** Runs in the page, so it can use nothing from outside its own body. */
function inspectLayout(): string[] {
  const TOLERANCE_PX = 2;
  /** Two touch targets. */
  const MIN_SCROLL_AREA_HEIGHT = 96;
  const MIN_TRUNCATED_WIDTH_EM = 3.5;
  /** Matches a word or an amount that is short enough to fit on a line of its own. */
  const SHORT_WORD_PATTERN = /(?<!\S)[\p{L}\p{M}\d₹,.:%]{2,12}(?!\S)/gu;
  const root = [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ?? document.body;
  const problems = new Set<string>();

  function intersectRects(first, second) {
    const [left, top] = [Math.max(first.left, second.left), Math.max(first.top, second.top)];
    const width = Math.min(first.right, second.right) - left;
    const height = Math.min(first.bottom, second.bottom) - top;
    return new DOMRect(left, top, Math.max(0, width), Math.max(0, height));
  }

  function isRendered(element) {
    return element.checkVisibility({ opacityProperty: true, visibilityProperty: true });
  }

  /** A line's box is taller than its glyphs, so each rectangle is reduced to their height. */
  function listWordRects(node, { 0: word, index }) {
    const range = new Range();
    range.setStart(node, index);
    range.setEnd(node, index + word.length);
    const height = 0.8 * parseFloat(getComputedStyle(node.parentElement).fontSize);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map((rect) => new DOMRect(rect.left, rect.top + (rect.height - height) / 2, rect.width, height));
  }

  /** Returns the part of `rect` that can be scrolled into view, and the scroll area that it moves with. */
  function clipToAncestors(name, element, rect) {
    for (let ancestor = element; ancestor !== document.body; ancestor = ancestor.parentElement) {
      const style = getComputedStyle(ancestor);
      if (style.overflowX === 'visible') continue;
      const bounds = ancestor.getBoundingClientRect();
      const visibleRect = intersectRects(rect, bounds);
      const [scrollsX, scrollsY] = [style.overflowX, style.overflowY].map((value) =>
        /auto|scroll/.test(value),
      );
      const isCut =
        (!scrollsX && visibleRect.width < rect.width - TOLERANCE_PX) ||
        (!scrollsY && visibleRect.height < rect.height - TOLERANCE_PX);
      const hasEllipsis = style.textOverflow === 'ellipsis';
      if (isCut && !hasEllipsis) problems.add(`clipped: ${name}`);
      if (isCut && hasEllipsis && bounds.width < MIN_TRUNCATED_WIDTH_EM * parseFloat(style.fontSize))
        problems.add(`truncated to a few letters: ${name}`);
      if (scrollsX || scrollsY) return { name, element, rect, scrollArea: ancestor };
      rect = visibleRect;
    }
    const isBelowFixedPage =
      getComputedStyle(document.body).overflowY === 'hidden' && rect.bottom > innerHeight;
    const isBesidePage = rect.left < -TOLERANCE_PX || rect.right > innerWidth + TOLERANCE_PX;
    if (rect.width * rect.height > 0 && (isBesidePage || isBelowFixedPage))
      problems.add(`off-screen: ${name}`);
    return { name, element, rect, scrollArea: document.body };
  }

  function listTextBoxes(node) {
    const name = `"${node.data.trim().slice(0, 40)}"`;
    for (const match of node.data.matchAll(SHORT_WORD_PATTERN)) {
      const lineTops = new Set(listWordRects(node, match).map(({ top }) => Math.round(top)));
      if (lineTops.size > 1) problems.add(`word split across lines: "${match[0]}"`);
    }
    return [...node.data.matchAll(/\S+/g)]
      .flatMap((match) => listWordRects(node, match))
      .map((rect) => clipToAncestors(name, node.parentElement, rect));
  }

  function isCountOnIcon(icon, text) {
    return icon.localName === 'svg' && icon.closest('button')?.contains(text.closest('[aria-hidden="true"]'));
  }

  const boxes = [];
  for (const element of [...root.querySelectorAll(':not(svg *, script, style)')].filter(isRendered)) {
    if (element.matches('input, textarea, svg.lucide')) {
      const name = `<${element.localName}> ${element.closest('[aria-label]')?.ariaLabel ?? ''}`.trim();
      const box = clipToAncestors(name, element.parentElement, element.getBoundingClientRect());
      const { paddingTop, paddingBottom, fontSize } = getComputedStyle(element);
      const textHeight = element.clientHeight - parseFloat(paddingTop) - parseFloat(paddingBottom);
      if (element.localName !== 'svg' && textHeight < parseFloat(fontSize)) problems.add(`clipped: ${name}`);
      // A search box draws its icon inside itself.
      if (element.enterKeyHint !== 'search') boxes.push({ ...box, element });
      continue;
    }
    const textNodes = [...element.childNodes].filter((node) => node.nodeType === Node.TEXT_NODE);
    boxes.push(...textNodes.flatMap(listTextBoxes));
    const hasOverflow = element.scrollHeight > element.clientHeight + TOLERANCE_PX;
    const isScrollArea = /auto|scroll/.test(getComputedStyle(element).overflowY);
    if (hasOverflow && isScrollArea && element.clientHeight < MIN_SCROLL_AREA_HEIGHT)
      problems.add(`scroll area of ${element.clientHeight} px: "${element.textContent.slice(0, 40)}"`);
  }

  for (const [index, first] of boxes.entries()) {
    for (const second of boxes.slice(index + 1)) {
      if (first.element === second.element || first.scrollArea !== second.scrollArea) continue;
      if (isCountOnIcon(first.element, second.element)) continue;
      const { width, height } = intersectRects(first.rect, second.rect);
      if (width > TOLERANCE_PX && height > TOLERANCE_PX)
        problems.add(`overlap: ${first.name} and ${second.name}`);
    }
  }
  return [...problems];
}

/** Lists the text, icons and fields of the top dialog, or else the page, that cannot be read in full. */
export function findLayoutProblems(page): Promise<string[]> {
  return page.evaluate(inspectLayout);
}
