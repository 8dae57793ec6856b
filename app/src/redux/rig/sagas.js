export default function* rigSaga() {}
