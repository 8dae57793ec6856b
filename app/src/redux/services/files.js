import { toBase64 } from '@exodus/bytes/base64.js';
import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import { encodeUtf8 } from 'hamdigi-core/utf8.js';
import * as fs from 'react-native-fs';
import Share from 'react-native-share';
import { fromBase64 } from './bytes';
import { ServiceError, throwServiceError, toServiceError } from './serviceError';

/** @param {string} path */
const discard = path => fs.unlink(path).catch(() => {});
/** @param {string} uri */
const toPath = uri => decodeURIComponent(uri.replace(/^file:\/\//, ''));

/** The receiving app may read a file long after the sheet has closed, so it stays until the next export. */
const exportFolder = () => `${fs.CachesDirectoryPath}/export`;

async function clear() {
  if (await fs.exists(exportFolder())) await fs.unlink(exportFolder());
}

/** @type {import('./types').Files['share']} */
async function share({ name, mimeType, parts }) {
  const path = `${exportFolder()}/${name}`;
  await clear();
  await fs.mkdir(exportFolder());
  await fs.writeFile(path, '', 'base64');
  for await (const part of parts) await fs.appendFile(path, toBase64(encodeUtf8(part)), 'base64');
  const { dismissedAction } = await Share.open({
    url: `file://${encodeURI(path)}`,
    type: mimeType,
    failOnCancel: false,
  });
  return !dismissedAction;
}

/** Android lends a stream that may not seek, so the file is copied. @param {string} uri */
async function copyToCache(uri) {
  const [copy] = await keepLocalCopy({ files: [{ uri, fileName: 'import' }], destination: 'cachesDirectory' });
  if (copy.status !== 'success') throw toServiceError(copy.copyError);
  return toPath(copy.localUri);
}

/** @type {import('./types').Files['pick']} */
async function pickFile() {
  const [{ uri, name, size, error }] = await pick({ mode: 'import' });
  if (error) throw new ServiceError('failed', error);
  /** Made at the first read, so that a file which is too large is refused at once. @type {Promise<string> | undefined} */
  let copy;
  const localPath = () => (copy ??= copyToCache(uri));
  // A cloud provider may give 0 for a size that it does not know.
  const sizeBytes = size || (await fs.stat(await localPath())).size;
  return {
    name: name ?? '',
    sizeBytes,
    async read(offsetBytes, lengthBytes) {
      // Android fails on a read at the end, and iOS takes a length of 0 for "everything".
      const length = Math.min(lengthBytes, sizeBytes - offsetBytes);
      if (length <= 0) return new Uint8Array(0);
      return localPath()
        .then(path => fs.read(path, length, offsetBytes, 'base64'))
        .then(fromBase64, throwServiceError);
    },
    close: () => void copy?.then(discard, () => {}),
  };
}

/** @type {import('./types').Files} */
export const files = {
  share: file => share(file).catch(throwServiceError),
  clear: () => clear().catch(throwServiceError),
  pick: () =>
    pickFile().catch(error => (error.code === errorCodes.OPERATION_CANCELED ? null : throwServiceError(error))),
};
