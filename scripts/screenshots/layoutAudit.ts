/** Runs in the page. Lists unnamed or small controls, and text that leaves the screen or splits a word. */
export const findLayoutProblems = (minTouchSize: number): string[] => {
  const problems: string[] = [];

  for (const control of document.querySelectorAll<HTMLElement>(
    '[role="button"], [role="radio"], [role="link"], [role="slider"]',
  )) {
    // Words that are controls inside running text have the size of that text.
    if (!control.checkVisibility() || getComputedStyle(control).display.startsWith("inline")) {
      continue;
    }
    const name = control.ariaLabel ?? control.innerText.replace(/\p{Private_Use}/gu, "").trim();
    if (name === "") {
      problems.push(`control without a name: ${control.outerHTML.slice(0, 120)}`);
    }
    if (Math.min(control.offsetWidth, control.offsetHeight) < minTouchSize) {
      problems.push(`control "${name}" is ${control.offsetWidth} x ${control.offsetHeight}`);
    }
  }

  const textNodes = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = textNodes.nextNode(); node; node = textNodes.nextNode()) {
    if (!node.parentElement?.checkVisibility()) {
      continue;
    }
    const isTruncated = getComputedStyle(node.parentElement).textOverflow === "ellipsis";
    for (const { 0: word, index } of isTruncated
      ? []
      : (node.textContent ?? "").matchAll(/[\p{L}\p{N}]+/gu)) {
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      if (range.getClientRects().length > 1) {
        problems.push(`word "${word}" is split across lines`);
      } else if (range.getBoundingClientRect().right > innerWidth) {
        problems.push(`word "${word}" extends past the screen edge`);
      }
    }
  }
  return problems;
};
