/** How the app names itself in ADIF files and reception reports. A test holds the version to package.json's. */
export const PRODUCT = { name: 'Hamdigi', version: '0.1.0' };
