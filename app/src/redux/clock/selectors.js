export const selectClockOffsetMs = () => 0;
