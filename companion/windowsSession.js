import koffi from 'koffi';

const WM_ENDSESSION = 0x0016;
const WM_POWERBROADCAST = 0x0218;
const PBT_APMSUSPEND = 0x4;
const GWLP_WNDPROC = -4;
const PM_REMOVE = 1;
/** The earliest turn at shutdown that a program may ask for, and so before the working process is ended. */
const FIRST_TO_BE_TOLD = 0x3ff;
const POLL_MS = 50;
/** Windows waits about 5 s at the end of a session, and 2 s before sleep. */
const LAST_MOMENT_MS = 4000;

const user32 = koffi.load('user32.dll');
const Procedure = koffi.proto('intptr __stdcall (void *, uint, uintptr, intptr)');
const createWindow = user32.func(
  'void *CreateWindowExW(uint, str16, str16, uint, int, int, int, int, void *, void *, void *, void *)',
);
const setProcedure = user32.func('intptr SetWindowLongPtrW(void *, int, void *)');
const usualProcedure = user32.func('intptr DefWindowProcW(void *, uint, uintptr, intptr)');
const peekMessage = user32.func('int PeekMessageW(void *, void *, uint, uint, uint)');
const destroyWindow = user32.func('int DestroyWindow(void *)');
const setShutdownTurn = koffi.load('kernel32.dll').func('int SetProcessShutdownParameters(uint, uint)');

/** Holds up this whole process until the other has ended. @param {number | undefined} pid */
function blockUntilEnded(pid) {
  const deadlineMs = performance.now() + LAST_MOMENT_MS;
  try {
    while (pid && performance.now() < deadlineMs && process.kill(pid, 0)) {
      Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 20);
    }
  } catch {
    // There is no such process any more.
  }
}

/**
 * Windows gives Node.js no signal at log-off, shutdown or sleep. It tells only windows, so this keeps a hidden one.
 * Each listener must stop the working process, and Windows is kept waiting until that has ended.
 * @param {{onEnd(): void, onSleep(): void, workerPid(): number | undefined}} supervisor
 * @returns {() => void} Stops watching.
 */
export function watchWindowsSession({ onEnd, onSleep, workerPid }) {
  /** @param {unknown} window @param {number} message @param {number | bigint} first @param {number | bigint} second */
  function onMessage(window, message, first, second) {
    const isEnding = message === WM_ENDSESSION && first;
    if (isEnding || (message === WM_POWERBROADCAST && first === PBT_APMSUSPEND)) {
      (isEnding ? onEnd : onSleep)();
      blockUntilEnded(workerPid());
    }
    return usualProcedure(window, message, first, second);
  }

  setShutdownTurn(FIRST_TO_BE_TOLD, 0);
  const window = createWindow(0, 'STATIC', 'Hamdigi companion', 0, 0, 0, 0, 0, null, null, null, null);
  if (!window) return () => {};
  const procedure = koffi.register(onMessage, koffi.pointer(Procedure));
  setProcedure(window, GWLP_WNDPROC, procedure);
  const message = Buffer.alloc(64);
  // These messages are sent, not posted, and looking at the queue delivers them.
  const timer = setInterval(() => peekMessage(message, null, 0, 0, PM_REMOVE), POLL_MS);
  return () => {
    clearInterval(timer);
    destroyWindow(window);
    koffi.unregister(procedure);
  };
}
