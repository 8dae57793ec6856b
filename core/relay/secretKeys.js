/** Where the app keeps its relay account among its secrets. Of the two, only the token can be revoked. */
export const PASSWORD_KEY = 'relayPassword';
export const TOKEN_KEY = 'relayToken';
