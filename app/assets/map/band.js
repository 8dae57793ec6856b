import { geoInterpolate } from 'd3-geo';
import { project, toScreen } from './view.js';

/**
 * The band as it is now.
 * @typedef {{ lat: number, lon: number }} Position
 * @typedef {{ heard: (Position & { isWanted: boolean })[], partner: Position | null }} Band
 */

const PATH_STEPS = 64;

/** @param {CanvasRenderingContext2D} pen @param {import('./view.js').View} view @param {Position} from @param {Position} to */
function tracePath(pen, view, from, to) {
  const along = geoInterpolate([from.lon, from.lat], [to.lon, to.lat]);
  let lastX = NaN;
  for (let step = 0; step <= PATH_STEPS; step++) {
    const [lon, lat] = along(step / PATH_STEPS);
    const { x, y } = toScreen(view, project({ lat, lon }));
    // Where the path leaves one side of the world it comes in at the other.
    if (Math.abs(x - lastX) < view.worldPx / 2) pen.lineTo(x, y);
    else pen.moveTo(x, y);
    lastX = x;
  }
}

/**
 * A dot for each square that is heard, a larger one if it is wanted, and the short path to the partner.
 * @param {HTMLCanvasElement} canvas @param {import('./view.js').View} view @param {Band} band
 * @param {Position | null} home @param {Record<string, string>} colors
 */
export function drawBand(canvas, view, { heard, partner }, home, colors) {
  canvas.width = view.widthPx * devicePixelRatio;
  canvas.height = view.heightPx * devicePixelRatio;
  const pen = /** @type {CanvasRenderingContext2D} */ (canvas.getContext('2d'));
  pen.scale(devicePixelRatio, devicePixelRatio);

  /** @param {Position} position @param {number} radius @param {string} color */
  function dot(position, radius, color) {
    const { x, y } = toScreen(view, project(position));
    pen.beginPath();
    pen.arc(x, y, radius, 0, 2 * Math.PI);
    Object.assign(pen, { fillStyle: color, strokeStyle: colors.ground, lineWidth: 1 });
    pen.fill();
    pen.stroke();
  }

  for (const station of heard) dot(station, station.isWanted ? 5.5 : 3.5, station.isWanted ? colors.want : colors.good);
  if (!partner) return;
  pen.beginPath();
  if (home) tracePath(pen, view, home, partner);
  Object.assign(pen, { strokeStyle: colors.text, lineWidth: 2 });
  pen.stroke();
  dot(partner, 6, colors.text);
}
