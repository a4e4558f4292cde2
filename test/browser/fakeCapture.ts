import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { test, type WorkerInfo } from '@playwright/test';
import { raw } from 'bwip-js/node';

const FRAME_WIDTH = 480;
const FRAME_HEIGHT = 1040;
const MODULE_WIDTH = 2;
const LABEL_BOUNDS = { left: 121, top: 310, width: 238, height: 128 };
const LABEL_PADDING = 24;
const LUMA = { background: 70, label: 235, bar: 16 };
const CHROMA = { blue: 124, red: 132 };

function getVideoPath({ project, workerIndex }: WorkerInfo) {
  return path.join(project.outputDir, `camera-${workerIndex}.y4m`);
}

/** A test whose Chromium has a camera that plays the video of `writeCameraVideo`. */
export const cameraTest = test.extend({
  launchOptions: ({ launchOptions }, provideValue, workerInfo) =>
    provideValue({
      ...launchOptions,
      args: [
        ...(launchOptions.args ?? []),
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${getVideoPath(workerInfo)}`,
      ],
    }),
});

function fillRectangle(lumaPlane: Buffer, { left, top, width, height }: typeof LABEL_BOUNDS, luma: number) {
  for (let row = top; row < top + height; row++) {
    lumaPlane.fill(luma, row * FRAME_WIDTH + left, row * FRAME_WIDTH + left + width);
  }
}

function drawLabel(lumaPlane: Buffer, ean13: string) {
  const [symbol] = raw('ean13', ean13, '');
  if (!symbol || !('sbs' in symbol)) throw new Error(`bwip-js returned no bar widths for ean13=${ean13}`);
  fillRectangle(lumaPlane, LABEL_BOUNDS, LUMA.label);

  const top = LABEL_BOUNDS.top + LABEL_PADDING;
  const height = LABEL_BOUNDS.height - 2 * LABEL_PADDING;
  let left = LABEL_BOUNDS.left + LABEL_PADDING;
  // `sbs` alternates the widths of bars and spaces, in modules.
  symbol.sbs.forEach((moduleCount, index) => {
    const width = moduleCount * MODULE_WIDTH;
    if (index % 2 === 0) fillRectangle(lumaPlane, { left, top, width, height }, LUMA.bar);
    left += width;
  });
}

/** Writes a one-frame Y4M video, which Chromium loops. Without `ean13`, no barcode is in view. */
export function writeCameraVideo(ean13?: string) {
  const lumaPlane = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, LUMA.background);
  if (ean13) drawLabel(lumaPlane, ean13);
  const header = Buffer.from(`YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`);
  const chromaPlanes = [CHROMA.blue, CHROMA.red].map((value) => Buffer.alloc(lumaPlane.length / 4, value));

  const videoPath = getVideoPath(test.info());
  mkdirSync(path.dirname(videoPath), { recursive: true });
  writeFileSync(videoPath, Buffer.concat([header, lumaPlane, ...chromaPlanes]));
}
