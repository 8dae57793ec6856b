/** Windows raises SIGHUP when the console window is closed, and SIGBREAK for Ctrl+Break. */
export const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP', 'SIGBREAK'];
