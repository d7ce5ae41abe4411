import { expect, type Page } from '@playwright/test';

/** Runs in the page. Lists each text in front that is cut short, or is wider than a box around it. */
export function findOverflow() {
  const TOLERANCE = 1;
  const walker = document.createTreeWalker(document.querySelector('#app'), NodeFilter.SHOW_TEXT);
  const found = [];

  function overflows(text) {
    const range = document.createRange();
    range.selectNodeContents(text);
    const { left, right, width } = range.getBoundingClientRect();
    if (width === 0) return false;
    const owner = text.parentElement;
    const { webkitLineClamp, fontSize } = getComputedStyle(owner);
    if (owner.clientWidth > 0 && owner.scrollWidth > owner.clientWidth + TOLERANCE) return true;
    if (
      webkitLineClamp !== 'none' &&
      owner.scrollHeight > owner.clientHeight + parseFloat(fontSize)
    )
      return true;

    // The space at which a line wraps hangs past its end.
    const slack = parseFloat(fontSize) / 3;
    for (let box = owner; box; box = box.parentElement) {
      if (getComputedStyle(box).overflowX === 'auto') return false;
      const edges = box.getBoundingClientRect();
      if (edges.width > 0 && (left < edges.left - TOLERANCE || right > edges.right + slack))
        return true;
    }
    return false;
  }

  while (walker.nextNode()) {
    if (overflows(walker.currentNode)) found.push(walker.currentNode.textContent);
  }
  return found;
}

/** Checks the screen on the narrowest phone and on a usual one. Rows that scroll sideways may run on. */
export async function expectNoOverflow(page: Page) {
  const size = page.viewportSize();
  for (const width of [320, 390]) {
    await page.setViewportSize({ ...size, width });
    await expect
      .poll(() => page.evaluate(findOverflow), `text that overflows at ${width}`)
      .toEqual([]);
  }
  await page.setViewportSize(size);
}
