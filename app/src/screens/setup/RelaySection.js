export const RelaySection = () => null;
