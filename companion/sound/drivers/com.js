import koffi from 'koffi';

/** @typedef {Record<string, (...args: unknown[]) => number>} ComObject Each method throws on a failed result. */

const MULTITHREADED = 0;
export const ANY_CONTEXT = 0x17;

/** @type {Record<string, string>} */
const EXPLANATIONS = {
  80070005: 'Windows denies access. Under Settings, Privacy, Microphone, let desktop apps use the microphone',
  80070057: 'it is not connected',
  80070490: 'it is not connected',
  88890004: 'it is not connected',
  '8889000a': 'another program has it for itself',
  88890010: 'the Windows Audio service is not running',
};

const ole32 = koffi.load('ole32.dll');
const parseGuid = ole32.func('int CLSIDFromString(str16, void *)');
const createInstance = ole32.func('int CoCreateInstance(void *, void *, uint, void *, _Out_ void **)');
export const freeMemory = ole32.func('void CoTaskMemFree(void *)');
export const clearVariant = ole32.func('int PropVariantClear(void *)');
// A thread that has another threading model already is as good.
ole32.func('int CoInitializeEx(void *, uint)')(null, MULTITHREADED);

/** @param {number} result */
function check(result) {
  const code = (result >>> 0).toString(16);
  if (result < 0) throw new Error(EXPLANATIONS[code] ?? `Windows error 0x${code}`);
  return result;
}

/** @param {string} text */
export function guid(text) {
  const bytes = Buffer.alloc(16);
  check(parseGuid(`{${text}}`, bytes));
  return bytes;
}

/** The value that a call leaves in its last parameter. @param {(out: any[]) => unknown} call */
export function resultOf(call) {
  const out = [null];
  call(out);
  return /** @type {any} */ (out[0]);
}

/**
 * Describes a COM interface, and gives what wraps a pointer to one.
 * @param {Record<string, [slot: number, parameters?: string]>} methods Slots count from IUnknown's first method.
 * @returns {(pointer: unknown) => ComObject}
 */
export function comInterface(methods) {
  const described = Object.entries({ ...methods, release: [2] }).map(([name, [slot, parameters]]) => ({
    name,
    offset: slot * koffi.sizeof('void *'),
    type: koffi.proto(`int __stdcall (void *${parameters ? `, ${parameters}` : ''})`),
  }));
  return pointer => {
    const table = koffi.decode(pointer, 'void *');
    return Object.fromEntries(
      described.map(({ name, offset, type }) => {
        const method = koffi.decode(table, offset, 'void *');
        return [name, (...args) => check(koffi.call(method, type, pointer, ...args))];
      }),
    );
  };
}

/** @param {Buffer} classId @param {Buffer} interfaceId */
export const createObject = (classId, interfaceId) =>
  resultOf(out => check(createInstance(classId, null, ANY_CONTEXT, interfaceId, out)));

/** @template T @param {ComObject} object Released afterwards. @param {(object: ComObject) => T} use */
export function using(object, use) {
  try {
    return use(object);
  } finally {
    object.release();
  }
}
