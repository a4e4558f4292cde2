import { writeFileSync } from 'node:fs';

import type { ScanOutcome } from '../../src/domain/scan';

// Writes assets/sounds/*.wav. Run it with `npx tsx dev/scripts/generateScanSounds.ts`.

const SAMPLE_RATE_HZ = 22_050;
const BYTES_PER_SAMPLE = 2;
const PEAK_AMPLITUDE = 22_000;
const FADE_SAMPLE_COUNT = 130;

/** A frequency of 0 is silence. */
type Tone = [frequencyHz: number, durationMs: number];

// The sounds differ in rhythm as well as pitch, so they can be told apart in a noisy room.
const TONES_BY_OUTCOME: Record<ScanOutcome, Tone[]> = {
  success: [[2093, 90]],
  duplicate: [
    [1175, 60],
    [0, 50],
    [1175, 60],
  ],
  failure: [
    [622, 130],
    [440, 220],
  ],
};

function synthesizeTone([frequencyHz, durationMs]: Tone): number[] {
  const sampleCount = Math.round((SAMPLE_RATE_HZ * durationMs) / 1000);
  return Array.from({ length: sampleCount }, (_element, index) => {
    const phase = (2 * Math.PI * frequencyHz * index) / SAMPLE_RATE_HZ;
    const gain = Math.min(1, index / FADE_SAMPLE_COUNT, (sampleCount - index) / FADE_SAMPLE_COUNT);
    // The third harmonic keeps a low tone audible on a phone's speaker.
    return Math.round(PEAK_AMPLITUDE * gain * (Math.sin(phase) + Math.sin(3 * phase) / 5));
  });
}

/** Encodes 16-bit mono PCM. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.alloc(samples.length * BYTES_PER_SAMPLE);
  samples.forEach((sample, index) => data.writeInt16LE(sample, index * BYTES_PER_SAMPLE));

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Size of the format chunk
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

for (const [outcome, tones] of Object.entries(TONES_BY_OUTCOME)) {
  writeFileSync(`assets/sounds/${outcome}.wav`, encodeWav(tones.flatMap(synthesizeTone)));
}
