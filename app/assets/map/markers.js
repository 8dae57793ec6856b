import Supercluster from 'supercluster';
import { MAX_WORLD_PX, project, toScreen } from './view.js';

/**
 * @typedef {import('hamdigi-core/log/search.js').MapSquare} MapSquare
 * @typedef {import('./view.js').Place} Place
 * @typedef {{count: number, square: string, squareCount: number, selected: boolean}} Group
 */

/** The width of the world at supercluster's zoom 0. */
const TILE_PX = 256;
const RADIUS_PX = 38;

/** @param {number} count */
const shortCount = count => (count < 10_000 ? String(count) : `${Math.round(count / 1000)}k`);

/**
 * One button for each group of squares that would overlap on the screen.
 * @param {HTMLElement} layer
 * @param {(squares: string[], place: Place) => void} onTap
 */
export function createMarkers(layer, onTap) {
  /** @type {Supercluster<Group, Group>} */
  const index = new Supercluster({
    extent: TILE_PX,
    radius: RADIUS_PX,
    maxZoom: Math.floor(Math.log2(MAX_WORLD_PX / TILE_PX)) - 1,
    reduce(group, other) {
      group.count += other.count;
      group.squareCount += other.squareCount;
      group.selected ||= other.selected;
    },
  });
  index.load([]);
  /** @type {Map<string | number, HTMLElement>} */
  let shown = new Map();

  /** @param {Group & {cluster_id?: number}} group @param {Place} place */
  function createButton({ count, square, squareCount, selected, cluster_id: clusterId }, place) {
    const button = document.createElement('button');
    button.className = 'marker';
    button.setAttribute('aria-label', `${square}${squareCount > 1 ? ` +${squareCount - 1}` : ''}: ${count}`);
    button.setAttribute('aria-pressed', String(selected));
    button.appendChild(document.createElement('span')).textContent = shortCount(count);
    button.onclick = () =>
      onTap(
        clusterId === undefined ? [square] : index.getLeaves(clusterId, Infinity).map(leaf => leaf.properties.square),
        place,
      );
    return layer.appendChild(button);
  }

  return {
    /** @param {MapSquare[]} squares @param {string[]} selection */
    load(squares, selection) {
      const selected = new Set(selection);
      index.load(
        squares.map(({ square, count, lat, lon }) => ({
          type: 'Feature',
          properties: { square, count, squareCount: 1, selected: selected.has(square) },
          geometry: { type: 'Point', coordinates: [lon, lat] },
        })),
      );
      shown.forEach(button => button.remove());
      shown.clear();
    },

    /** @param {import('./view.js').View} view */
    place(view) {
      const halfSpan = (180 * (view.widthPx + RADIUS_PX)) / view.worldPx;
      const middle = 360 * view.x - 180;
      const zoom = Math.max(0, Math.floor(Math.log2(view.worldPx / TILE_PX)));
      const before = shown;
      shown = new Map();
      for (const { id, properties, geometry } of index.getClusters(
        [middle - halfSpan, -90, middle + halfSpan, 90],
        zoom,
      )) {
        const place = project({ lon: geometry.coordinates[0], lat: geometry.coordinates[1] });
        const { x, y } = toScreen(view, place);
        if (y < -RADIUS_PX || y > view.heightPx + RADIUS_PX) continue;
        const key = id ?? properties.square;
        const button = before.get(key) ?? createButton(properties, place);
        button.style.transform = `translate(${Math.round(x)}px, ${Math.round(y)}px)`;
        shown.set(key, button);
      }
      before.forEach((button, key) => shown.has(key) || button.remove());
    },
  };
}
