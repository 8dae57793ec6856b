export default function* voiceSaga() {}
