export default function* transmitSaga() {}
