export default function* reporterSaga() {}
