export default function* clockSaga() {}
