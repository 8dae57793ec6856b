import { geoMercator, geoPath } from 'd3-geo';
import { feature, mesh } from 'topojson-client';
import COARSE from 'world-atlas/countries-110m.json';
import FINE from 'world-atlas/countries-50m.json';
import { project, toScreen } from './view.js';

/** @typedef {import('./view.js').View} View */

/** The width of the world in the outlines' own coordinates. */
const OUTLINE_UNITS = 8192;
const FINE_FROM_WORLD_PX = 1500;
const FIELD_NAMES_FROM_WORLD_PX = 900;
const SQUARES_FROM_WORLD_PX = 7000;
const FIELDS = 18;

const projection = geoMercator()
  .scale(OUTLINE_UNITS / (2 * Math.PI))
  .translate([OUTLINE_UNITS / 2, OUTLINE_UNITS / 2]);

/** @param {import('d3-geo').GeoPermissibleObjects} geometry */
const toPath = geometry => new Path2D(geoPath(projection)(geometry) ?? '');

/** @type {Map<unknown, {land: Path2D, borders: Path2D}>} */
const outlines = new Map();

/** Projected when first needed. @param {any} world A TopoJSON topology. */
function outlineOf(world) {
  const outline = outlines.get(world) ?? {
    land: toPath(feature(world, world.objects.land)),
    borders: toPath(mesh(world, world.objects.countries, (a, b) => a !== b)),
  };
  outlines.set(world, outline);
  return outline;
}

/** @param {View} view @param {number} east @param {number} north Both from 0 to 1 across the world's degrees. */
const gridPoint = (view, east, north) => toScreen(view, project({ lon: 360 * east - 180, lat: 180 * north - 90 }));

/** @param {CanvasRenderingContext2D} pen @param {View} view @param {number} count Lines each way. */
function drawGrid(pen, view, count) {
  const [south, north] = [gridPoint(view, 0, 0).y, gridPoint(view, 0, 1).y];
  pen.beginPath();
  for (let line = 0; line < count; line++) {
    const { x, y } = gridPoint(view, line / count, line / count);
    pen.moveTo(x, south);
    pen.lineTo(x, north);
    pen.moveTo(0, y);
    pen.lineTo(view.widthPx, y);
  }
  pen.stroke();
}

/** @param {CanvasRenderingContext2D} pen @param {View} view */
function drawFieldNames(pen, view) {
  pen.font = '11px system-ui, sans-serif';
  for (let east = 0; east < FIELDS; east++) {
    for (let north = 0; north < FIELDS; north++) {
      const { x, y } = gridPoint(view, east / FIELDS, (north + 1) / FIELDS);
      pen.fillText(String.fromCharCode(65 + east, 65 + north), x + 3, y + 12);
    }
  }
}

/** Land, borders and the Maidenhead grid. @param {HTMLCanvasElement} canvas @param {View} view @param {Record<string, string>} colors */
export function drawWorld(canvas, view, colors) {
  canvas.width = view.widthPx * devicePixelRatio;
  canvas.height = view.heightPx * devicePixelRatio;
  const pen = /** @type {CanvasRenderingContext2D} */ (canvas.getContext('2d'));
  pen.scale(devicePixelRatio, devicePixelRatio);
  pen.fillStyle = colors.sea;
  pen.fillRect(0, 0, view.widthPx, view.heightPx);

  const { land, borders } = outlineOf(view.worldPx < FINE_FROM_WORLD_PX ? COARSE : FINE);
  const scale = view.worldPx / OUTLINE_UNITS;
  for (const copy of [-1, 0, 1]) {
    const leftPx = view.widthPx / 2 + (copy - view.x) * view.worldPx;
    if (leftPx >= view.widthPx || leftPx + view.worldPx <= 0) continue;
    pen.save();
    pen.translate(leftPx, view.heightPx / 2 - view.y * view.worldPx);
    pen.scale(scale, scale);
    Object.assign(pen, { fillStyle: colors.land, strokeStyle: colors.edge, lineWidth: 0.5 / scale, lineJoin: 'bevel' });
    pen.fill(land);
    pen.stroke(land);
    pen.globalAlpha = 0.6;
    pen.stroke(borders);
    pen.restore();
  }

  // Mercator's square ends inside Antarctica, which goes on to the foot of a tall screen.
  pen.fillStyle = colors.land;
  pen.fillRect(0, toScreen(view, { x: 0, y: 1 }).y - 1, view.widthPx, view.heightPx);

  Object.assign(pen, { fillStyle: colors.edge, strokeStyle: colors.edge, lineWidth: 0.5 });
  if (view.worldPx >= FIELD_NAMES_FROM_WORLD_PX) drawFieldNames(pen, view);
  pen.globalAlpha = 0.35;
  drawGrid(pen, view, FIELDS);
  pen.globalAlpha = 0.25;
  if (view.worldPx >= SQUARES_FROM_WORLD_PX) drawGrid(pen, view, 10 * FIELDS);
}
