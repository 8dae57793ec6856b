export default function* backgroundSaga() {}
