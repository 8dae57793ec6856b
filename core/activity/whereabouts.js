import { lookupDxcc } from '../dxcc/lookup.js';
import { locatorToLatLon, pathBetween } from '../locator.js';

/** A station's square, or failing that the middle of its country. @param {{ call: string | null, grid: string | null }} station */
export function positionOf({ call, grid }) {
  const position = (grid && locatorToLatLon(grid)) || (call && lookupDxcc(call));
  return position ? { lat: position.lat, lon: position.lon } : null;
}

/** Such as `5320 km 291°`, with a tilde if only the country is known. @param {string | null} myGrid @param {Parameters<typeof positionOf>[0]} station */
export function describePath(myGrid, station) {
  const [from, to] = [myGrid && locatorToLatLon(myGrid), positionOf(station)];
  if (!from || !to) return null;
  const { km, bearingDeg } = pathBetween(from, to);
  return `${station.grid ? km : `~${Math.round(km / 100) * 100}`} km ${bearingDeg}°`;
}
