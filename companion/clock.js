/** The companion's clock. It starts at UTC and never steps, so setting the PC's clock cannot stretch a lease. */
export const steadyNow = () => performance.timeOrigin + performance.now();
