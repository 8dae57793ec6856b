export default function* connectionSaga() {}
