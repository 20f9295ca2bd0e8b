/**
 * Multiplies each Text's font size and line height by `fontScale`, up to its
 * `maxFontSizeMultiplier`. Scaling is linear, as on iOS; Android's is never larger.
 *
 * Playwright serializes this function into the page, so it can reference nothing outside itself.
 */
export function emulateNativeText(fontScale: number): void {
  // react-native-web sets this attribute on every outermost Text, and renders nested ones as spans.
  const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span';

  interface Fiber {
    return: Fiber | null;
    memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
  }

  /** react-native-web does not forward the prop to the DOM, so it is read from React's tree. */
  function readMaxMultiplier(element: Element): number {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    if (!fiberKey) throw new Error(`text "${element.textContent}" has no React fiber`);
    for (let fiber: Fiber | null = Reflect.get(element, fiberKey); fiber; fiber = fiber.return) {
      if (fiber.memoizedProps?.allowFontScaling === false) return 1;
      const maxMultiplier = fiber.memoizedProps?.maxFontSizeMultiplier;
      if (maxMultiplier) return maxMultiplier;
    }
    return Infinity;
  }

  function scaleTexts(): void {
    const elements = Array.from(document.querySelectorAll<HTMLElement>(TEXT_SELECTOR));
    for (const element of elements) element.removeAttribute('data-scaled');
    const unscaledTexts = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight };
    });
    for (const { element, fontSize, lineHeight } of unscaledTexts) {
      element.style.setProperty('--scale', String(Math.min(fontScale, readMaxMultiplier(element))));
      element.style.setProperty('--font-size', fontSize);
      element.style.setProperty('--line-height', lineHeight);
      element.setAttribute('data-scaled', '');
    }
    // Discards the mutations made above.
    observer.takeRecords();
  }

  // Unlike CSS, Yoga lets a Text shrink below its content, and then breaks its longest word.
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(`
    ${TEXT_SELECTOR} { overflow-wrap: anywhere !important; }
    [data-scaled] {
      font-size: calc(var(--font-size) * var(--scale)) !important;
      line-height: calc(var(--line-height) * var(--scale)) !important;
    }
  `);
  document.adoptedStyleSheets.push(styleSheet);

  const observer = new MutationObserver(scaleTexts);
  if (fontScale !== 1) {
    observer.observe(document, {
      subtree: true,
      childList: true,
      attributeFilter: ['class', 'style'],
    });
  }
}
