/**
 * Places are Mercator coordinates: the world runs from 0 to 1 both ways, and repeats to the east and west.
 * @typedef {{x: number, y: number}} Place
 * @typedef {Place & {worldPx: number, widthPx: number, heightPx: number}} View Its place is the middle of the screen.
 */

/** Neighbouring squares are then further apart than a marker is wide. */
export const MAX_WORLD_PX = 20000;
const MAX_FITTED_WORLD_PX = 2400;
const MARGIN_PX = 32;
const MAX_LAT = 85;

const clamp = (/** @type {number} */ value, /** @type {number} */ low, /** @type {number} */ high) =>
  Math.min(high, Math.max(low, value));

/** @param {{lat: number, lon: number}} position @returns {Place} */
export const project = ({ lat, lon }) => ({
  x: lon / 360 + 0.5,
  y: 0.5 - Math.atanh(Math.sin((clamp(lat, -MAX_LAT, MAX_LAT) * Math.PI) / 180)) / (2 * Math.PI),
});

/** The shorter way round, from -0.5 to 0.5. @param {number} dx */
const wrapped = dx => dx - Math.round(dx);

/** One world is never narrower than the screen, so every place shows at most once. @param {View} view @returns {View} */
export function constrain(view) {
  const worldPx = clamp(view.worldPx, Math.max(1, view.widthPx), MAX_WORLD_PX);
  const halfHeight = Math.min(0.5, view.heightPx / 2 / worldPx);
  return { ...view, worldPx, x: view.x - Math.floor(view.x), y: clamp(view.y, halfHeight, 1 - halfHeight) };
}

/** @param {View} view @param {Place} place */
export const toScreen = (view, { x, y }) => ({
  x: view.widthPx / 2 + wrapped(x - view.x) * view.worldPx,
  y: view.heightPx / 2 + (y - view.y) * view.worldPx,
});

/**
 * Scales the map and moves what lay under one point of the screen to another.
 * @param {View} view @param {{from: Place, to: Place, scale: number}} move
 */
export function moved(view, { from, to, scale }) {
  const { worldPx } = constrain({ ...view, worldPx: view.worldPx * scale });
  return constrain({
    ...view,
    worldPx,
    x: view.x + (from.x - view.widthPx / 2) / view.worldPx - (to.x - view.widthPx / 2) / worldPx,
    y: view.y + (from.y - view.heightPx / 2) / view.worldPx - (to.y - view.heightPx / 2) / worldPx,
  });
}

/** Shows all the places, cutting the world at the widest gap between them. @param {View} view @param {Place[]} places */
export function fitted(view, places) {
  if (places.length === 0) return constrain({ ...view, x: 0.5, y: 0.45, worldPx: 0 });
  const xs = places.map(({ x }) => x).sort((a, b) => a - b);
  const ys = places.map(({ y }) => y).sort((a, b) => a - b);
  const gaps = xs.map((x, index) => (xs[index + 1] ?? xs[0] + 1) - x);
  const widest = gaps.reduce((best, gap, index) => (gap > gaps[best] ? index : best), 0);
  const [top, bottom] = [ys[0], ys[ys.length - 1]];
  const worldPx = Math.min(
    MAX_FITTED_WORLD_PX,
    Math.max(1, view.widthPx - 2 * MARGIN_PX) / Math.max(0, 1 - gaps[widest]),
    Math.max(1, view.heightPx - 2 * MARGIN_PX) / (bottom - top),
  );
  return constrain({ ...view, worldPx, x: xs[widest] + gaps[widest] / 2 + 0.5, y: (top + bottom) / 2 });
}
