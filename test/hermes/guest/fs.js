// `node:fs`. The VM reads no files, so the data files under core/ are bundled.
import { Buffer } from 'buffer';
import FILES from './files.js';
import { refuse } from './unavailable.js';

export function readFileSync({ pathname }, encoding) {
  const bytes = Buffer.from(FILES[pathname] ?? refuse(`reads ${pathname}, which is not data under core/`), 'latin1');
  return encoding ? bytes.toString(encoding) : bytes;
}

export const readdirSync = ({ pathname }) =>
  Object.keys(FILES)
    .filter(path => path.startsWith(pathname))
    .map(path => path.slice(pathname.length));
