export const TransmitScreen = () => null;
