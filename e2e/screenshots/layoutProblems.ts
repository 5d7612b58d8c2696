/** Runs in the page, so it refers to nothing outside itself. Describes each problem in one line. */
export function findLayoutProblems() {
  const MIN_CONTROL_SIZE = 44;
  const TOLERANCE = 1;
  const CONTROL_SELECTOR = "button, input, [role=button], [role=radio], [role=switch], [role=tab]";
  const problems = new Set<string>();

  const isDisplayed = (element: Element) =>
    element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) &&
    !element.closest("[aria-hidden=true]");

  /** Returns each match of `pattern` in `node` with its rectangles, one for each line it is on. */
  function measureMatches(node: Text, pattern: RegExp) {
    return [...node.data.matchAll(pattern)].map(({ 0: word, index }) => {
      const range = document.createRange();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      return { word, rectangles: [...range.getClientRects()] };
    });
  }

  function describeOverflow(element: HTMLElement, text: DOMRect) {
    const centerY = (text.top + text.bottom) / 2;
    let isInScrollView = false;
    for (let box: HTMLElement | null = element; box; box = box.parentElement) {
      const { display, overflowY, textOverflow, whiteSpace } = getComputedStyle(box);
      if (display === "inline" || display === "contents") continue;
      // A preview or a name on one line ends in an ellipsis by design, unlike a tab's label.
      if (textOverflow === "ellipsis" && whiteSpace === "nowrap" && !box.closest("[role=tab]"))
        return null;
      const { left, right, top, bottom } = box.getBoundingClientRect();
      if (text.left < left - TOLERANCE || text.right > right + TOLERANCE) {
        return "overflows horizontally";
      }
      isInScrollView ||= overflowY === "auto" || overflowY === "scroll";
      const isCut = centerY < top || centerY > bottom;
      if (!isInScrollView && overflowY !== "visible" && isCut) return "is clipped vertically";
    }
    return null;
  }

  function checkText(node: Text) {
    // Spaces are left out, because one at the end of a line may hang outside its box.
    for (const rectangle of measureMatches(node, /\S+/g).flatMap((match) => match.rectangles)) {
      const overflow = describeOverflow(node.parentElement!, rectangle);
      if (overflow) problems.add(`Text ${overflow}: ${node.data}`);
    }
    for (const { word, rectangles } of measureMatches(node, /[\p{Script=Latin}\d]{2,}/gu)) {
      if (rectangles.length > 1) problems.add(`Word is split across lines: ${word}`);
    }
    if (/\[missing |%\{/.test(node.data)) problems.add(`Text is untranslated: ${node.data}`);
  }

  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    if (node.data.trim() !== "" && isDisplayed(node.parentElement!)) checkText(node);
  }

  for (const control of [...document.querySelectorAll(CONTROL_SELECTOR)].filter(isDisplayed)) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) >= MIN_CONTROL_SIZE) continue;
    const name = control.ariaLabel ?? control.textContent;
    problems.add(`Control is ${Math.round(width)} × ${Math.round(height)}: ${name}`);
  }
  return [...problems];
}
