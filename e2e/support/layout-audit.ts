/**
 * Lists horizontal overflow, small touch targets and unnamed controls on the current screen.
 * It runs in the page, so it may not refer to anything outside its own body.
 */
export function findLayoutProblems(): string[] {
  const MINIMUM_TARGET_SIZE = 48;
  const TOLERANCE = 1;
  const CONTROL_SELECTOR = [
    'button, a[href], input, textarea, select, [tabindex="0"]',
    ...['button', 'link', 'tab', 'switch', 'checkbox', 'radio'].map((role) => `[role=${role}]`),
  ].join(',');
  const EXCLUDED_SELECTOR = '[aria-hidden=true], [inert], [data-testid=system-dialog]';
  const ICON_GLYPH_PATTERN = /\p{Private_Use}/gu;

  function getText(element: Element | null | undefined): string {
    return (element?.textContent ?? '').replace(ICON_GLYPH_PATTERN, '').trim();
  }

  function getAccessibleName(element: HTMLElement): string {
    const labelIds = element.getAttribute('aria-labelledby')?.split(' ') ?? [];
    const labelText = labelIds.map((id) => getText(document.getElementById(id))).join('');
    const ownText = element.matches('input, textarea') ? '' : getText(element);
    return element.ariaLabel?.trim() || labelText || ownText;
  }

  function describe(element: HTMLElement): string {
    const { x, y } = element.getBoundingClientRect();
    const name = getAccessibleName(element).slice(0, 40);
    return `${element.role ?? element.localName} "${name}" at ${Math.round(x)},${Math.round(y)}`;
  }

  function hasOwnText(element: HTMLElement): boolean {
    return [...element.childNodes].some((node) => node instanceof Text && getText(element) !== '');
  }

  function isTruncatedByDesign(element: Element): boolean {
    return getComputedStyle(element).textOverflow === 'ellipsis';
  }

  function isOverflowing(element: HTMLElement): boolean {
    const isTextTooWide = element.scrollWidth > element.clientWidth + TOLERANCE;
    if (hasOwnText(element) && isTextTooWide && !isTruncatedByDesign(element)) return true;

    const { left, right } = element.getBoundingClientRect();
    const exceeds = (bounds: { left: number; right: number }): boolean =>
      left < bounds.left - TOLERANCE || right > bounds.right + TOLERANCE;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX } = getComputedStyle(parent);
      if (overflowX === 'auto' || overflowX === 'scroll' || isTruncatedByDesign(parent))
        return false;
      if (overflowX !== 'visible' && exceeds(parent.getBoundingClientRect())) return true;
    }
    return exceeds({ left: 0, right: window.innerWidth });
  }

  const problems: string[] = [];
  for (const element of document.body.querySelectorAll('*')) {
    if (!(element instanceof HTMLElement) || element.closest(EXCLUDED_SELECTOR)) continue;
    const { offsetWidth: width, offsetHeight: height } = element;
    if (width === 0 || height === 0 || !element.checkVisibility({ visibilityProperty: true }))
      continue;

    // A control inside another, such as the switch of a pressable row, shares its target and name.
    const isControl =
      element.matches(CONTROL_SELECTOR) && !element.parentElement?.closest(CONTROL_SELECTOR);
    if ((isControl || hasOwnText(element)) && isOverflowing(element)) {
      problems.push(`Horizontal overflow: ${describe(element)}`);
    }
    if (isControl && Math.min(width, height) < MINIMUM_TARGET_SIZE) {
      problems.push(`Target of ${width}x${height}: ${describe(element)}`);
    }
    if (isControl && getAccessibleName(element) === '') {
      problems.push(`No accessible name: ${describe(element)}`);
    }
  }
  return problems;
}
