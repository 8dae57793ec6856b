export const QsoScreen = () => null;
