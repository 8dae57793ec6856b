import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  closeSync,
  existsSync,
  mkdtempSync,
  openSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { waitFor } from './waitFor.js';

const ROOT = join(import.meta.dirname, '../..');
const { version } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
export const ZIP = join(ROOT, `dist/hamdigi-${version}-windows-x64.zip`);

const run = promisify(execFile);
export const windowsPath = path => `Z:${path.replaceAll('/', '\\')}`;

/** Windows 10, windows that need no screen, sound only through PulseAudio, and COM9 at `serialPath`. */
const registryWith = serialPath => String.raw`REGEDIT4

[HKEY_CURRENT_USER\Software\Wine]
"Version"="win10"

[HKEY_CURRENT_USER\Software\Wine\Drivers]
"Graphics"="null"
"Audio"="pulse"

[HKEY_LOCAL_MACHINE\Software\Wine\Ports]
"COM9"="${serialPath}"
`;

function textOf(file) {
  try {
    return readFileSync(file, 'latin1');
  } catch {
    return '';
  }
}

/**
 * A new Windows under Wine, with nothing on it but the unpacked zip. `npm run package:windows` must have run.
 * COM9 leads to whatever is put at `serialPath`.
 */
export async function startWindows() {
  assert.ok(existsSync(ZIP), 'This test needs the Windows zip: run "npm run package:windows".');
  const scratch = mkdtempSync(join(tmpdir(), 'hamdigi-wine-'));
  const folder = join(scratch, 'Hamdigi (x64) é');
  const serialPath = join(scratch, 'radio');
  const env = {
    ...{ PATH: process.env.PATH, HOME: scratch, LANG: 'C.UTF-8', WINEPREFIX: join(scratch, 'prefix') },
    ...{ WINEDEBUG: '-all', WINEDLLOVERRIDES: 'mscoree=;mshtml=;winemenubuilder.exe=' },
    // Neither the sound server nor the message bus of this computer is touched.
    PULSE_SERVER: `unix:${scratch}/no-sound`,
    DBUS_SYSTEM_BUS_ADDRESS: `unix:path=${scratch}/no-bus`,
  };
  let started = 0;

  /** Node.js cannot use a Unix pipe under Wine, so input and output are files. */
  function start(args, { input = '', env: more } = {}) {
    const [inFile, outFile] = ['in', 'out'].map(name => join(scratch, `${name}${started++}.txt`));
    writeFileSync(inFile, input);
    const [stdin, stdout] = [openSync(inFile, 'r'), openSync(outFile, 'a')];
    const child = spawn('wine', args, { cwd: scratch, env: { ...env, ...more }, stdio: [stdin, stdout, stdout] });
    [stdin, stdout].forEach(fd => closeSync(fd));
    const exited = once(child, 'exit').then(([code]) => code);
    const output = () => readFileSync(outFile, 'utf8');
    const says = pattern =>
      waitFor(() => pattern.exec(output()), { timeoutMs: 90_000 }).catch(() =>
        assert.fail(`No ${pattern} in:\n${output()}`),
      );
    return { child, exited, outFile, output, says };
  }

  async function finish(args, options) {
    const { exited, output } = start(args, options);
    return { status: await exited, output: output() };
  }

  /** Of the programs in this Windows, those whose command line fits. */
  const pidsOf = pattern =>
    readdirSync('/proc')
      .filter(pid => textOf(`/proc/${pid}/environ`).includes(`WINEPREFIX=${env.WINEPREFIX}\0`))
      .filter(pid => pattern.test(textOf(`/proc/${pid}/cmdline`)))
      .map(Number);

  const stopAll = () =>
    run('wineserver', ['-k'], { env })
      .catch(() => {})
      .then(() => run('wineserver', ['-w'], { env }));

  await run('unzip', ['-q', ZIP, '-d', folder]);
  writeFileSync(join(scratch, 'setup.reg'), registryWith(serialPath));
  await finish(['regedit', 'setup.reg']).catch(cause => {
    throw new Error('This test needs Wine (Debian packages wine and wine64).', { cause });
  });
  await stopAll();

  const node = join(folder, 'node.exe');
  /** As a double click does, with more arguments. */
  const launch = (title, args = [], options) =>
    start(['cmd', '/c', 'call', windowsPath(join(folder, `${title}.cmd`)), ...args.map(String)], options);

  return {
    scratch,
    folder,
    serialPath,
    settingsFile: join(
      env.WINEPREFIX,
      'drive_c/users',
      userInfo().username,
      'AppData/Roaming/hamdigi/Config/companion.json',
    ),
    finish,
    launch,
    /** Ends every program, and no other Wine. */
    stopAll,
    hamdigi: (args, options) => finish([node, windowsPath(join(folder, 'bin/hamdigi.js')), ...args], options),
    node: (args, options) => finish([node, ...args], options),

    /** Like `startCompanion`, but through the launcher. */
    async startCompanion(t, args, options) {
      const companion = launch('Start companion', ['--cat-port', '0', ...args], options);
      t.after(stopAll);
      await companion.says(/Ctrl\+C stops/);
      const pidOf = script => pidsOf(new RegExp(`^[^\0]*node\\.exe\0.*${script}`))[0];
      return { ...companion, parentPid: () => pidOf('hamdigi.js'), workerPid: () => pidOf('worker.js') };
    },

    /** For `openApp`: runs the desktop host through a launcher, and passes its output on through a pipe. */
    hostOf: (title, options) => flags => {
      const host = launch(
        title,
        flags.map(flag => (flag.startsWith('/') ? windowsPath(flag) : flag)),
        options,
      );
      const follower = spawn('tail', ['-n', '+1', '-s', '0.1', '-f', host.outFile, `--pid=${host.child.pid}`]);
      return Object.assign(follower, { kill: stopAll });
    },

    async close() {
      await stopAll();
      rmSync(scratch, { recursive: true, force: true });
    },
  };
}
