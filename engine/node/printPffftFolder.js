// For the phone builds, which find the FFT library's sources wherever npm has put them.
import { PFFFT_FOLDER } from './toolchain.js';

console.log(PFFFT_FOLDER.replaceAll('\\', '/'));
