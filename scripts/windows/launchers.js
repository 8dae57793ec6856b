/** What each file runs. A window closes when its program ends, so a message or a result needs a `pause`. */
const LAUNCHERS = [
  ['Try Hamdigi', 'desktop --simulate', 'if errorlevel 1 pause'],
  ['Operate at this PC', 'desktop --companion', 'if errorlevel 1 pause'],
  ['Start companion', 'companion', 'if errorlevel 1 pause'],
  ['Change settings', 'companion --setup', 'if errorlevel 1 pause'],
  ['Check station', 'companion --check', 'pause'],
];

/** Explorer runs a file from inside a zip by unpacking that one file alone. @param {string[]} launcher */
const scriptOf = ([title, command, ending]) => `@echo off
title Hamdigi: ${title}
if exist "%~dp0node.exe" goto unpacked
echo Unpack the zip first: right-click it and choose Extract All. Then start this from the new folder.
pause
exit /b 1
:unpacked
"%~dp0node.exe" "%~dp0bin\\hamdigi.js" ${command} %*
${ending}
`;

/** @returns {[string, Buffer][]} */
export const launchers = () =>
  LAUNCHERS.map(launcher => [`${launcher[0]}.cmd`, Buffer.from(scriptOf(launcher).replaceAll('\n', '\r\n'))]);
