/**
 * Describes the text under `root` that is clipped, overlapped or broken inside a word.
 * `displacedElements` are partly off screen by design, so only their own boxes bound their text.
 *
 * Playwright serializes this function into the page, so it can reference nothing outside itself.
 */
export function findTextDefects(root: Element, displacedElements: Node[]): string[] {
  const TOLERANCE_PX = 1;
  const TOKEN_PATTERN = /[\p{L}’']+|\d+(?:[.,:]\d+)*|\S/gu;
  // A longer number, such as a typed answer or a digit sequence, may need several lines.
  const MAX_UNBROKEN_NUMBER_LENGTH = 7;
  const AXES = [
    { name: 'horizontally', start: 'left', end: 'right', overflow: 'overflowX' },
    { name: 'vertically', start: 'top', end: 'bottom', overflow: 'overflowY' },
  ] as const;
  const VIEWPORT = { left: 0, top: 0, right: innerWidth, bottom: innerHeight };

  type Axis = (typeof AXES)[number];
  type Box = typeof VIEWPORT;

  /** A word, number or symbol, with one box per line that it occupies. */
  interface Token {
    text: string;
    textElement: Element;
    boxes: Box[];
  }

  interface Fragment {
    textElement: Element;
    box: Box;
  }

  interface Ancestor {
    element: Element;
    bounds: Box;
    overflowX: string;
    overflowY: string;
    hasVisibleEdge: boolean;
  }

  function quoteText(element: Element): string {
    return JSON.stringify(element.textContent.slice(0, 50));
  }

  const ancestorsByElement = new Map<Element, Ancestor[]>();

  /** Starts with `element` itself, and omits elements with no box and zero-size anchors. */
  function listAncestors(element: Element | null): Ancestor[] {
    if (!element) return [];
    const cachedAncestors = ancestorsByElement.get(element);
    if (cachedAncestors) return cachedAncestors;

    const { display, position, overflowX, overflowY, borderWidth } = getComputedStyle(element);
    const bounds = element.getBoundingClientRect();
    const isAnchor = display === 'inline-flex' && bounds.width === 0 && bounds.height === 0;
    if (display === 'contents' || isAnchor) return listAncestors(element.parentElement);
    const hasVisibleEdge = isOpaque(element) || borderWidth !== '0px';
    const ancestors = [
      { element, bounds, overflowX, overflowY, hasVisibleEdge },
      // Only the viewport bounds a fixed element.
      ...(position === 'fixed' ? [] : listAncestors(element.parentElement)),
    ];
    ancestorsByElement.set(element, ancestors);
    return ancestors;
  }

  function measureTokens(node: Text, textElement: Element): Token[] {
    const lineHeight = parseFloat(getComputedStyle(textElement).lineHeight) || Infinity;
    const range = document.createRange();
    return Array.from(node.data.matchAll(TOKEN_PATTERN), ({ 0: text, index }) => {
      range.setStart(node, index);
      range.setEnd(node, index + text.length);
      const boxes = Array.from(range.getClientRects(), ({ left, right, top, bottom, height }) => {
        // A range spans the font's ascent and descent, which can exceed the line height.
        const inset = Math.max(0, height - lineHeight) / 2;
        return { left, right, top: top + inset, bottom: bottom - inset };
      });
      return { text, textElement, boxes };
    });
  }

  function listTokens(): Token[] {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const tokens = [];
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const textElement = node.parentElement?.closest(':not(span, tspan)');
      if (textElement?.checkVisibility({ opacityProperty: true, visibilityProperty: true })) {
        tokens.push(...measureTokens(node, textElement));
      }
    }
    return tokens;
  }

  function intersectBoxes(first: Box, second: Box): Box {
    return {
      left: Math.max(first.left, second.left),
      top: Math.max(first.top, second.top),
      right: Math.min(first.right, second.right),
      bottom: Math.min(first.bottom, second.bottom),
    };
  }

  function measureLength(box: Box, { start, end }: Axis): number {
    return box[end] - box[start];
  }

  function hasArea(box: Box): boolean {
    return AXES.every((axis) => measureLength(box, axis) > TOLERANCE_PX);
  }

  function exceedsBounds(box: Box, bounds: Box, { start, end }: Axis): boolean {
    return box[start] < bounds[start] - TOLERANCE_PX || box[end] > bounds[end] + TOLERANCE_PX;
  }

  function isOpaque(element: Element): boolean {
    return getComputedStyle(element).backgroundColor.startsWith('rgb(');
  }

  function findBrokenWord({ text, textElement, boxes }: Token): string[] {
    const isLongNumber = /^\d/.test(text) && text.length > MAX_UNBROKEN_NUMBER_LENGTH;
    if (isLongNumber || new Set(boxes.map((box) => box.top)).size <= 1) return [];
    return [`${quoteText(textElement)} breaks "${text}" across lines`];
  }

  function findOverflow({ textElement, box: textBox }: Fragment, axis: Axis): string[] {
    const describeDefect = (defect: string) => [`${quoteText(textElement)} ${defect} ${axis.name}`];
    let box = textBox;
    for (const ancestor of listAncestors(textElement)) {
      const { element, bounds, hasVisibleEdge, [axis.overflow]: overflow } = ancestor;
      if (overflow === 'auto' || overflow === 'scroll') {
        if (measureLength(bounds, axis) < measureLength(box, axis)) {
          return describeDefect('has a line larger than its scroll view');
        }
        // Outer ancestors bound only the part that is scrolled into view.
        box = intersectBoxes(box, bounds);
        if (measureLength(box, axis) <= 0) return [];
      } else if (exceedsBounds(box, bounds, axis)) {
        if (overflow !== 'visible') return describeDefect('is cut off');
        // A negative vertical margin moves text out of an invisible wrapper by design.
        if (element === textElement || hasVisibleEdge || axis.name === 'horizontally') {
          return describeDefect('overflows its box');
        }
      }
      if (displacedElements.includes(element)) return [];
    }
    return exceedsBounds(box, VIEWPORT, axis) ? describeDefect('overflows the viewport') : [];
  }

  function clipFragment({ textElement, box }: Fragment): Fragment {
    const clipBoxes = listAncestors(textElement)
      .filter(({ overflowX }) => overflowX !== 'visible')
      .map(({ bounds }) => bounds);
    return { textElement, box: clipBoxes.reduce(intersectBoxes, box) };
  }

  /** True if an opaque layer, such as a sheet, hides `element` at the centre of `box`. */
  function isCovered(element: Element, { left, right, top, bottom }: Box): boolean {
    const layers = document.elementsFromPoint((left + right) / 2, (top + bottom) / 2);
    const ownLayerIndex = layers.findIndex((layer) => layer.contains(element));
    return layers.slice(0, ownLayerIndex).some(isOpaque);
  }

  function findOverlap(first: Fragment, second: Fragment): string[] {
    const elements = [first.textElement, second.textElement];
    const overlapBox = intersectBoxes(first.box, second.box);
    // An inline view, such as a raised minus, is part of the text that contains it.
    const isSameText =
      first.textElement.contains(second.textElement) ||
      second.textElement.contains(first.textElement);
    if (isSameText || !hasArea(overlapBox)) return [];
    if (elements.some((element) => isCovered(element, overlapBox))) return [];
    return [elements.map(quoteText).join(' overlaps ')];
  }

  const tokens = listTokens();
  const fragments = tokens.flatMap(({ textElement, boxes }) =>
    boxes.map((box) => ({ textElement, box })),
  );
  const visibleFragments = fragments
    .filter(({ box }) => hasArea(intersectBoxes(box, VIEWPORT)))
    .map(clipFragment);

  // elementsFromPoint omits layers that ignore pointer events, such as a sheet's background.
  const hitTestStyleSheet = new CSSStyleSheet();
  hitTestStyleSheet.replaceSync('@layer { * { pointer-events: auto !important; } }');
  document.adoptedStyleSheets.push(hitTestStyleSheet);
  const overlaps = visibleFragments.flatMap((first, index) =>
    visibleFragments.slice(index + 1).flatMap((second) => findOverlap(first, second)),
  );
  document.adoptedStyleSheets.pop();

  return [
    ...tokens.flatMap(findBrokenWord),
    ...fragments.flatMap((fragment) => AXES.flatMap((axis) => findOverflow(fragment, axis))),
    ...overlaps,
  ];
}
