/** A timer this late means that the device slept, and not merely that it was busy. */
export const SLEPT_MS = 5000;
