/**
 * Runs in the page, and lists the visible texts that are cut short, stick out of a box, or break inside a word.
 * With `labels`, each of them stands in for the text of `element` in turn, and is put back before anything is drawn.
 */
function findInPage(element, labels) {
  const SLACK_PX = 1;
  const range = document.createRange();

  function textNodes(root) {
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const nodes = [];
    while (walker.nextNode()) nodes.push(walker.currentNode);
    return nodes.filter(
      ({ data, parentElement: box }) =>
        data.trim() && box.checkVisibility({ visibilityProperty: true, opacityProperty: true }),
    );
  }

  /** For each match in the node's text, a rectangle for each line that it lies on. */
  const rectsOf = (node, pattern) =>
    [...node.data.matchAll(pattern)].map(({ index, 0: match }) => {
      range.setStart(node, index);
      range.setEnd(node, index + match.length);
      return [...range.getClientRects()];
    });

  function sticksOut(node) {
    // The space at which a line wraps hangs outside the box.
    const words = rectsOf(node, /\S+/g).flat();
    // A line's glyph box may be a little taller than the line, so only half a line or more counts.
    const slackY = parseFloat(getComputedStyle(node.parentElement).fontSize) / 2;
    let scrollsY = false;
    for (let box = node.parentElement; box !== document.body; box = box.parentElement) {
      const { display, overflowX, overflowY } = getComputedStyle(box);
      const { left, right, top, bottom, width, height } = box.getBoundingClientRect();
      if (display === 'inline' || display === 'contents' || width * height === 0) continue;
      // A strip that scrolls sideways may hold more than it shows.
      if (overflowX === 'auto' && overflowY === 'hidden') return false;
      scrollsY ||= overflowY === 'auto' || overflowY === 'scroll';
      if (words.some(word => word.left < left - SLACK_PX || word.right > right + SLACK_PX)) return true;
      if (!scrollsY && words.some(word => word.top < top - slackY || word.bottom > bottom + slackY)) return true;
    }
    return false;
  }

  const isEllipsised = ({ parentElement: box }) =>
    getComputedStyle(box).textOverflow === 'ellipsis' && box.scrollWidth > box.clientWidth;

  // Chinese, Japanese and Korean may break between any two characters.
  const breaksWord = node =>
    rectsOf(node, /[\p{sc=Latin}\p{sc=Cyrillic}]+/gu).some(rects =>
      rects.some(({ top }) => top > rects[0].top + SLACK_PX),
    );

  const find = () =>
    textNodes(document.body)
      .filter(node => sticksOut(node) || isEllipsised(node) || breaksWord(node))
      .map(({ data }) => data);

  if (!labels) return find();
  const [node] = textNodes(element);
  const shown = node.data;
  const found = labels.flatMap(label => {
    node.data = label;
    return find();
  });
  node.data = shown;
  return found;
}

/** The texts that do not fit on the page as it is. */
export const findClipped = page => page.locator('body').evaluate(findInPage);

/** The texts that would not fit if the first text in `locator` were each of `labels`: states that are hard to reach. */
export const findClippedWith = (locator, labels) => locator.evaluate(findInPage, labels);
