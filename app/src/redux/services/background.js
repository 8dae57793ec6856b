/** iOS suspends an app that leaves the screen, with its timers and sockets. @type {import('./types').Background} */
export const background = { keepsRunning: false, open: () => ({ update() {}, close() {} }) };
