/** @typedef {import('./view.js').Place} Place */

/** A press that travels further is a drag. */
const TAP_SLOP_PX = 8;
const WHEEL_PX_PER_DOUBLING = 250;
const WHEEL_LINE_PX = 20;

/** @param {MouseEvent} event */
const pointOf = event => ({ x: event.clientX, y: event.clientY });
const distance = (/** @type {Place} */ a, /** @type {Place} */ b) => Math.hypot(a.x - b.x, a.y - b.y);

/**
 * Turns dragging, pinching, the wheel and double clicks into moves, and keeps a drag from ending in a click.
 * @param {HTMLElement} surface
 * @param {(move: {from: Place, to: Place, scale: number}) => void} onMove
 */
export function watchGestures(surface, onMove) {
  /** @type {Map<number, Place>} */
  const pointers = new Map();
  let travelledPx = 0;

  function grip() {
    const [a, b = a] = pointers.values();
    return { middle: { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }, spreadPx: Math.max(1, distance(a, b)) };
  }

  /** @param {MouseEvent} event @param {number} scale */
  const zoomAt = (event, scale) => onMove({ from: pointOf(event), to: pointOf(event), scale });

  surface.addEventListener('pointerdown', event => {
    if (event.isPrimary) {
      pointers.clear();
      travelledPx = 0;
    }
    pointers.set(event.pointerId, pointOf(event));
  });
  surface.addEventListener('pointermove', event => {
    const last = pointers.get(event.pointerId);
    if (!last) return;
    const before = grip();
    pointers.set(event.pointerId, pointOf(event));
    const after = grip();
    travelledPx += distance(last, pointOf(event));
    // Capturing sooner would take the click away from a marker.
    if (travelledPx > TAP_SLOP_PX) surface.setPointerCapture(event.pointerId);
    onMove({ from: before.middle, to: after.middle, scale: after.spreadPx / before.spreadPx });
  });
  for (const type of /** @type {const} */ (['pointerup', 'pointercancel', 'pointerleave'])) {
    surface.addEventListener(type, event => pointers.delete(event.pointerId));
  }
  surface.addEventListener(
    'click',
    event => event.detail > 0 && travelledPx > TAP_SLOP_PX && event.stopImmediatePropagation(),
    true,
  );
  surface.addEventListener('dblclick', event => zoomAt(event, 2));
  surface.addEventListener(
    'wheel',
    event => {
      event.preventDefault();
      zoomAt(event, 2 ** (-(event.deltaY * (event.deltaMode ? WHEEL_LINE_PX : 1)) / WHEEL_PX_PER_DOUBLING));
    },
    { passive: false },
  );
}
