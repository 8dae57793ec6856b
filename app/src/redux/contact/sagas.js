export default function* contactSaga() {}
