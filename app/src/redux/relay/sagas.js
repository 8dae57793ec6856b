export default function* relaySaga() {}
