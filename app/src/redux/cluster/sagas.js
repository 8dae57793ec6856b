export default function* clusterSaga() {}
