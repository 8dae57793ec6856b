import { host } from '../host';

/**
 * @typedef {{ palette: string[], trace: string, rule: string, minHz: number, maxHz: number, floor: number, stepsPerDb: number, leastRows: number }} Look
 * @typedef {{ bins: Uint8Array, minHz: number, maxHz: number, slot: number }} Row
 */

const HISTORY_ROWS = 1200;
/** The palette spans all that a row can hold above the noise floor, so that no signal saturates. */
const PALETTE_DB = [0, 50];
/** It is bent to give the weak signals most of it. */
const PALETTE_POWER = 0.65;
const SPECTRUM_DB = [-4, 50];
const SPECTRUM_SMOOTHING = 0.3;

/** @param {CanvasRenderingContext2DSettings} [settings] */
const createPen = settings =>
  /** @type {CanvasRenderingContext2D} */ (document.createElement('canvas').getContext('2d', settings));
const [spectrum, fall] = [createPen(), createPen()];
document.documentElement.style.height = '100%';
document.body.style.cssText =
  'margin:0;height:100%;overflow:hidden;display:grid;grid-template:min(24%,72px) minmax(0,1fr)/100%';
for (const { canvas } of [spectrum, fall]) {
  canvas.style.cssText = 'width:100%;height:100%';
  document.body.append(canvas);
}

/** @type {Look | null} */
let look = null;
/** @type {Row[]} Oldest first, so that a new size or theme can be painted at once. */
const history = [];
/** @type {Float32Array} The spectrum's running mean, by pixel column. */
let smoothed = new Float32Array(0);
/** @type {Uint32Array} The pixel for each byte of a row. */
let pixelOf = new Uint32Array(256);

/** Where a row's byte lies in a range of dB, from 0 to 1. @param {Look} look @param {number} byte @param {number[]} range */
const shareOf = ({ floor, stepsPerDb }, byte, [lowDb, highDb]) =>
  Math.min(1, Math.max(0, ((byte - floor) / stepsPerDb - lowDb) / (highDb - lowDb)));

/** @param {Look} look */
function makePixels(look) {
  const pen = createPen({ willReadFrequently: true });
  const gradient = pen.createLinearGradient(0, 0, 256, 0);
  look.palette.forEach((color, index) => gradient.addColorStop(index / (look.palette.length - 1), color));
  pen.fillStyle = gradient;
  pen.fillRect(0, 0, 256, 1);
  const ramp = new Uint32Array(pen.getImageData(0, 0, 256, 1).data.buffer);
  return pixelOf.map((_, byte) => ramp[Math.round(255 * shareOf(look, byte, PALETTE_DB) ** PALETTE_POWER)]);
}

/** A column shows its strongest bin, so that a narrow signal never falls between two. @param {Look} look @param {Row} row */
function toColumns(look, { bins, minHz, maxHz }) {
  const { width } = fall.canvas;
  const binAt = (/** @type {number} */ x) =>
    Math.floor(((look.minHz + (x / width) * (look.maxHz - look.minHz) - minHz) / (maxHz - minHz)) * bins.length);
  return new Uint8Array(width).map((_, x) => {
    let strongest = bins[binAt(x)] ?? 0;
    for (let bin = binAt(x) + 1; bin < binAt(x + 1); bin++) strongest = Math.max(strongest, bins[bin] ?? 0);
    return strongest;
  });
}

/** @param {Look} look @param {number} index Into the history. @param {number} y */
function paintRow(look, index, y) {
  const columns = toColumns(look, history[index]);
  const line = fall.createImageData(columns.length, 1);
  new Uint32Array(line.data.buffer).forEach((_, x, pixels) => (pixels[x] = pixelOf[columns[x]]));
  fall.putImageData(line, 0, y);
  if (index > 0 && history[index - 1].slot !== history[index].slot) {
    fall.fillStyle = look.rule;
    fall.fillRect(0, y, columns.length, 1);
  }
  return columns;
}

/** @param {Look} look */
function paintSpectrum(look) {
  const { width, height } = spectrum.canvas;
  spectrum.clearRect(0, 0, width, height);
  spectrum.beginPath();
  spectrum.moveTo(-2, height + 2);
  smoothed.forEach((byte, x) =>
    spectrum.lineTo((x * width) / smoothed.length, height * (1 - shareOf(look, byte, SPECTRUM_DB))),
  );
  spectrum.lineTo(width + 2, height + 2);
  spectrum.fillStyle = `${look.trace}30`;
  spectrum.strokeStyle = look.trace;
  spectrum.lineWidth = devicePixelRatio * 0.75;
  spectrum.fill();
  spectrum.stroke();
}

function repaint() {
  if (!look || fall.canvas.clientWidth === 0) return;
  spectrum.canvas.width = spectrum.canvas.clientWidth * devicePixelRatio;
  spectrum.canvas.height = spectrum.canvas.clientHeight * devicePixelRatio;
  fall.canvas.width = Math.min(1024, spectrum.canvas.width);
  // A low waterfall squeezes its rows, and does not drop them.
  fall.canvas.height = Math.max(look.leastRows, fall.canvas.clientHeight);
  fall.fillStyle = look.palette[0];
  fall.fillRect(0, 0, fall.canvas.width, fall.canvas.height);
  smoothed = new Float32Array(fall.canvas.width);
  for (let y = Math.min(history.length, fall.canvas.height) - 1; y >= 0; y--)
    smoothed.set(paintRow(look, history.length - 1 - y, y));
  if (history.length > 0) paintSpectrum(look);
}

/** @param {Row} row */
function addRow(row) {
  if (history.push(row) > HISTORY_ROWS) history.shift();
  if (!look) return;
  fall.drawImage(fall.canvas, 0, 1);
  const columns = paintRow(look, history.length - 1, 0);
  smoothed = smoothed.map((mean, x) => mean + SPECTRUM_SMOOTHING * (columns[x] - mean));
  paintSpectrum(look);
}

host.onMessage(message => {
  if (message.row)
    return addRow({ ...message.row, bins: Uint8Array.from(atob(message.row.bins), char => char.charCodeAt(0)) });
  look = /** @type {Look} */ (message.look);
  pixelOf = makePixels(look);
  repaint();
});
addEventListener('resize', repaint);
