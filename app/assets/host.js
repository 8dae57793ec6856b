/**
 * A page's line to the app. `PageHost` puts it there before the page's own script runs.
 * @type {{ onMessage: (listener: (message: any) => void) => void, post: (message: object) => void }}
 */
export const host = Reflect.get(globalThis, 'host');
