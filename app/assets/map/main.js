import { host } from '../host';
import { drawBand } from './band.js';
import { watchGestures } from './gestures.js';
import { createMarkers } from './markers.js';
import { STYLE } from './style.js';
import { constrain, fitted, moved, project, toScreen } from './view.js';
import { drawWorld } from './world.js';

/**
 * What the app sends. The page answers `{squares}` to a tap, with none for a tap beside the markers. It is given no
 * call and no note, and stays transparent until it has its colours.
 * @typedef {object} MapState
 * @property {Record<string, string>} colors
 * @property {{zoomIn: string, zoomOut: string, home: string}} labels
 * @property {{lat: number, lon: number} | null} home
 * @property {import('./markers.js').MapSquare[]} squares
 * @property {string[]} selection
 */

/** @template {keyof HTMLElementTagNameMap} Tag @param {HTMLElement} parent @param {Tag} tag @param {object} [properties] */
const add = (parent, tag, properties) => parent.appendChild(Object.assign(document.createElement(tag), properties));

add(document.head, 'style', { textContent: STYLE });
const canvas = add(document.body, 'canvas');
const bandCanvas = add(document.body, 'canvas');
const layer = add(document.body, 'div', { className: 'markers' });
const home = add(layer, 'div', { className: 'home' });
const zoom = add(document.body, 'div', { className: 'zoom' });
const zoomIn = add(zoom, 'button', { textContent: '+', onclick: () => zoomBy(2) });
const zoomOut = add(zoom, 'button', { textContent: '−', onclick: () => zoomBy(0.5) });
const markers = createMarkers(layer, (squares, place) => {
  handled = true;
  tappedY = place.y;
  host.post({ squares });
});
home.setAttribute('role', 'img');
document.body.style.visibility = 'hidden';

/** @type {MapState | null} */
let state = null;
/** It changes every slot, and so comes in a message and on a canvas of its own. @type {import('./band.js').Band} */
let band = { heard: [], partner: null };
let view = { x: 0.5, y: 0.5, worldPx: 1, widthPx: 1, heightPx: 1 };
/** Until the operator moves the map, it follows the contacts. */
let handled = false;
/** @type {number | null} */
let tappedY = null;
let frame = 0;

function draw() {
  frame = 0;
  if (!state || innerWidth === 0) return;
  // The list of a tapped marker takes its room from the map, and the marker must stay in view.
  const y = tappedY !== null && innerHeight < view.heightPx ? tappedY : view.y;
  view = { ...view, y, widthPx: innerWidth, heightPx: innerHeight };
  view = handled
    ? constrain(view)
    : fitted(view, [...state.squares, ...[state.home, band.partner].filter(one => one !== null)].map(project));
  drawWorld(canvas, view, state.colors);
  drawBand(bandCanvas, view, band, state.home, state.colors);
  markers.place(view);
  home.style.display = state.home ? '' : 'none';
  if (state.home) {
    const point = toScreen(view, project(state.home));
    home.style.transform = `translate(${point.x}px, ${point.y}px)`;
  }
  document.body.style.visibility = '';
}

const redraw = () => (frame ||= requestAnimationFrame(draw));

/** @param {Parameters<typeof moved>[1]} change */
function move(change) {
  handled = true;
  tappedY = null;
  view = moved(view, change);
  redraw();
}

/** @param {number} scale */
function zoomBy(scale) {
  const middle = { x: view.widthPx / 2, y: view.heightPx / 2 };
  move({ from: middle, to: middle, scale });
}

watchGestures(layer, move);
layer.addEventListener('click', event => event.target === layer && host.post({ squares: [] }));
addEventListener('resize', redraw);

host.onMessage((/** @type {MapState | { band: typeof band }} */ next) => {
  if ('band' in next) {
    const isNewPartner = JSON.stringify(band.partner) !== JSON.stringify(next.band.partner);
    band = next.band;
    return isNewPartner ? redraw() : state && drawBand(bandCanvas, view, band, state.home, state.colors);
  }
  state = next;
  zoom.style.display = next.selection.length > 0 ? 'none' : '';
  for (const [name, color] of Object.entries(next.colors)) document.body.style.setProperty(`--${name}`, color);
  zoomIn.setAttribute('aria-label', next.labels.zoomIn);
  zoomOut.setAttribute('aria-label', next.labels.zoomOut);
  home.setAttribute('aria-label', next.labels.home);
  markers.load(next.squares, next.selection);
  redraw();
});
