export default function* logSaga() {}
