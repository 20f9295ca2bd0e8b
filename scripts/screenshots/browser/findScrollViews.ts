/** The uncovered scroll views under `root` whose content exceeds their height. Runs in the page. */
export function findScrollViews(root: Element): Element[] {
  return Array.from(root.querySelectorAll('*')).filter((element) => {
    if (element.scrollHeight <= element.clientHeight + 1) return false;
    if (!['auto', 'scroll'].includes(getComputedStyle(element).overflowY)) return false;
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
}
