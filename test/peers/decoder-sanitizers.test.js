import test from 'node:test';
import { runNativeTests } from '../../engine/test/nativeTests.js';

test("the decoder's C++ tests under ASan and UBSan", t => {
  const sanitizers = '-fsanitize=address,undefined,float-cast-overflow -fno-sanitize-recover=all -D_GLIBCXX_ASSERTIONS';
  process.env.HAMDIGI_CXXFLAGS = `-O1 -g1 ${sanitizers}`;
  return runNativeTests(t);
});
