export const ClusterScreen = () => null;
