import { throwServiceError } from './serviceError';

/** Long enough for the browser to have read the blob, even if it first asks where to save. */
const KEEP_DOWNLOAD_MS = 5 * 60_000;

/** @type {import('./types').Files} */
export const files = {
  async share({ name, mimeType, parts }) {
    const blobs = [];
    // Unlike `new Blob`, this takes a turn of the event loop, in which timers and sockets are served.
    for await (const part of parts) blobs.push(await new Response(part).blob());
    const href = URL.createObjectURL(new Blob(blobs, { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), KEEP_DOWNLOAD_MS);
    return true;
  },

  // A download is the user's own file.
  async clear() {},

  async pick() {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    await new Promise(resolve => {
      input.onchange = input.oncancel = resolve;
      document.body.append(input);
      input.click();
    });
    input.remove();
    const file = input.files?.[0];
    if (!file) return null;
    return {
      name: file.name,
      sizeBytes: file.size,
      read: (offsetBytes, lengthBytes) =>
        file
          .slice(offsetBytes, offsetBytes + lengthBytes)
          .arrayBuffer()
          .then(buffer => new Uint8Array(buffer), throwServiceError),
      close() {},
    };
  },
};
