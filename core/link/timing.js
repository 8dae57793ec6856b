/** The figures that both ends of the link rely on. */

/** At least this often. */
export const RENEW_MS = 200;
export const LEASE_MS = 800;
/** The radio is keyed this long before a digital signal begins, and stays keyed for the tail after it. */
export const KEY_LEAD_MS = 250;
export const KEY_TAIL_MS = 100;
/** Voice that is still in buffers gets this long to play after the button is let go. */
export const VOICE_DRAIN_MS = 300;
/** A digital transmission is limited by its own length. */
export const TIME_LIMIT_MS = { tune: 20_000, voice: 180_000, cat: 180_000 };
/** How long the station keeps audio for resending. */
export const RESEND_WINDOW_MS = 3000;
