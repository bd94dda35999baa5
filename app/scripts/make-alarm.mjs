// Writes the alarm sound for all three platforms: node app/scripts/make-alarm.mjs
import { Buffer } from 'node:buffer';
import { writeFileSync } from 'node:fs';
import { URL } from 'node:url';

const RATE = 22050;
const BEEP_SECONDS = 0.18;
const FADE_SECONDS = 0.008;
/** Hertz of each beep, 0 for a rest. A phone's small speaker is loudest up here. */
const BURST = [1400, 1870, 1400, 1870, 1400, 1870, 0];
const BEEPS = [...BURST, ...BURST, ...BURST];

function sampleAt(seconds) {
  const pitch = BEEPS[Math.floor(seconds / BEEP_SECONDS)] ?? 0;
  const into = seconds % BEEP_SECONDS;
  const fade = Math.min(into, BEEP_SECONDS - into, FADE_SECONDS) / FADE_SECONDS;
  const phase = 2 * Math.PI * pitch * into;
  return fade * (Math.sin(phase) + Math.sin(3 * phase) / 3);
}

const count = Math.floor(BEEPS.length * BEEP_SECONDS * RATE);
const wav = Buffer.alloc(44 + 2 * count);
wav.write('RIFF', 0);
wav.writeUInt32LE(wav.length - 8, 4);
wav.write('WAVEfmt ', 8);
wav.writeUInt32LE(16, 16); // Length of the format chunk
wav.writeUInt16LE(1, 20); // PCM
wav.writeUInt16LE(1, 22); // Mono
wav.writeUInt32LE(RATE, 24);
wav.writeUInt32LE(2 * RATE, 28); // Bytes a second
wav.writeUInt16LE(2, 32); // Bytes a sample
wav.writeUInt16LE(16, 34); // Bits a sample
wav.write('data', 36);
wav.writeUInt32LE(2 * count, 40);
for (let i = 0; i < count; i++) {
  wav.writeInt16LE(Math.round(32767 * sampleAt(i / RATE)), 44 + 2 * i);
}

for (const folder of [
  'android/app/src/main/res/raw',
  'ios/SensorAlert',
  'web/public',
]) {
  writeFileSync(new URL(`../${folder}/alarm.wav`, import.meta.url), wav);
}
