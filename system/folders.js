import envPaths from 'env-paths';

/** Where this system wants a program's data and configuration. */
export const FOLDERS = envPaths('hamdigi', { suffix: '' });
