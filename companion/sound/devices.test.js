import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findSoundDevice, outputOf, warnOfDefaultOutput, withDistinctNames } from './devices.js';
import { devicesOfHints, pcmNameOf } from './drivers/alsaDevices.js';
import { deviceOfEndpoint } from './drivers/wasapiDevices.js';

const CODEC = 'USB Audio CODEC, USB Audio';
const hintsOf = (card, title, ways) =>
  ways.map(way => ({
    name: `${way}:CARD=${card}${way === 'sysdefault' ? '' : ',DEV=0'}`,
    description: `${title}\nMore`,
  }));
const ALL_WAYS = ['hw', 'plughw', 'sysdefault', 'front', 'surround40', 'iec958', 'dmix', 'dsnoop'];

test('on Linux each card is listed once, as plughw, and found by the documented name', () => {
  const devices = devicesOfHints([
    { name: 'null', description: 'Discard all samples' },
    { name: 'default', description: 'Playback/recording through the PulseAudio sound server' },
    ...hintsOf('PCH', 'HDA Intel PCH, ALC257 Analog', ['sysdefault', 'front']),
    ...hintsOf('CODEC', CODEC, ALL_WAYS),
  ]);
  assert.deepEqual(
    devices.map(({ id, isDefault }) => [id, isDefault]),
    [
      ['alsa:default', true],
      ['alsa:plughw:CARD=PCH,DEV=0', false],
      ['alsa:plughw:CARD=CODEC,DEV=0', false],
    ],
  );
  assert.equal(findSoundDevice(devices, 'USB Audio').id, 'alsa:plughw:CARD=CODEC,DEV=0');
});

test('an id that an earlier release saved or listed still opens, through plughw where it was bare hardware', () => {
  const ids = ['alsa:hw:CARD=1,DEV=0', 'alsa:dsnoop:CARD=CODEC,DEV=0'].map(id => findSoundDevice([], id).id);
  assert.deepEqual(ids.map(pcmNameOf), ['plughw:CARD=1,DEV=0', 'dsnoop:CARD=CODEC,DEV=0']);
});

test('two radios with the same codec get different names, and each its own output', () => {
  const devices = withDistinctNames(
    devicesOfHints(['CODEC', 'CODEC_1'].flatMap(card => hintsOf(card, CODEC, ALL_WAYS))),
  );
  assert.equal(new Set(devices.map(({ name }) => name)).size, 2);
  assert.throws(() => findSoundDevice(devices, 'USB Audio'), /fits several/);
  assert.equal(outputOf(devices, findSoundDevice(devices, 'CODEC_1')).id, 'alsa:plughw:CARD=CODEC_1,DEV=0');
});

test('on Windows an input leads to the output of its own card, with a warning if that is the default', () => {
  const endpoint = name => deviceOfEndpoint({ id: name, name }, 'Speakers (USB Audio CODEC )');
  const outputs = ['Speakers (Realtek(R) Audio)', 'Speakers (2- USB Audio CODEC )', 'Speakers (USB Audio CODEC )'].map(
    endpoint,
  );
  const inputs = ['Microphone Array (Realtek(R) Audio)', 'Radio (RX) (2- USB Audio CODEC )', 'Line (USB Audio CODEC )'];
  assert.deepEqual(
    inputs.map(name => outputOf(outputs, endpoint(name))),
    outputs,
  );
  const warnings = [];
  for (const output of outputs) warnOfDefaultOutput(outputs, output, text => warnings.push(text));
  assert.equal(warnings.length, 1);
  assert.match(warnings[0], /“Speakers \(USB Audio CODEC \)” is this computer’s default output/);
});
