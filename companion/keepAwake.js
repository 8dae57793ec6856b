import { spawn } from 'node:child_process';

const ES_CONTINUOUS = 0x80000000;
const ES_SYSTEM_REQUIRED = 0x1;

/** Each holds sleep off for as long as `cat` runs, which is until our end of its input closes, however we end. */
const COMMANDS = {
  darwin: ['caffeinate', '-i', 'cat'],
  linux: ['systemd-inhibit', '--what=sleep', '--who=Hamdigi', '--why=It must be able to unkey the radio', 'cat'],
};

async function keepWindowsAwake() {
  const { default: koffi } = await import('koffi');
  const setState = koffi.load('kernel32.dll').func('uint SetThreadExecutionState(uint)');
  setState(ES_CONTINUOUS + ES_SYSTEM_REQUIRED);
  return () => void setState(ES_CONTINUOUS);
}

/**
 * Keeps the computer from falling asleep by itself, since a sleeping one cannot unkey. The screen may still go dark.
 * @param {(text: string) => void} report @returns {Promise<() => void>} Lets it sleep again.
 */
export async function keepAwake(report) {
  if (process.platform === 'win32') return keepWindowsAwake();
  const [program, ...args] = COMMANDS[process.platform === 'darwin' ? 'darwin' : 'linux'];
  // Without a terminal it can neither ask for a password nor be ended by Ctrl+C before we are.
  const child = spawn(program, args, { stdio: ['pipe', 'ignore', 'ignore'], detached: true });
  child.on('error', () => {});
  child.on('close', code => {
    if (code) report(`${program} could not keep this computer awake. If it can fall asleep, switch that off.`);
  });
  child.unref();
  return () => void child.stdin.destroy();
}
