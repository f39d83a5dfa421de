import { writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import QRCode from 'qrcode';

const FRAME_WIDTH = 480;
const FRAME_HEIGHT = 854;
const MODULE_SIZE = 7;
const LUMA = { dark: 16, paper: 235, desk: 60 };
const NEUTRAL_CHROMA = 128;
const QUIET_ZONE_MODULE_COUNT = 2;

// Each worker has its own browser, which reads the file again whenever the camera starts.
const VIDEO_PATH = path.join(tmpdir(), `tierline-camera-${process.pid}.y4m`);

/** For `test.use`, at the top of a file. */
export const FAKE_CAMERA_OPTIONS = {
  launchOptions: [
    ({ launchOptions }, provideOptions) =>
      provideOptions({
        ...launchOptions,
        args: [
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${VIDEO_PATH}`,
        ],
      }),
    { scope: 'worker' },
  ],
};

function drawQrCode(lumaPlane, payload) {
  const { modules } = QRCode.create(payload);
  const left = (FRAME_WIDTH - modules.size * MODULE_SIZE) >> 1;
  const top = (FRAME_HEIGHT - modules.size * MODULE_SIZE) >> 1;
  const endIndex = modules.size + QUIET_ZONE_MODULE_COUNT;
  for (let row = -QUIET_ZONE_MODULE_COUNT; row < endIndex; row += 1) {
    for (let column = -QUIET_ZONE_MODULE_COUNT; column < endIndex; column += 1) {
      const isInside = Math.min(row, column) >= 0 && Math.max(row, column) < modules.size;
      const luma = isInside && modules.get(row, column) ? LUMA.dark : LUMA.paper;
      for (let line = 0; line < MODULE_SIZE; line += 1) {
        const offset = (top + row * MODULE_SIZE + line) * FRAME_WIDTH + left + column * MODULE_SIZE;
        lumaPlane.fill(luma, offset, offset + MODULE_SIZE);
      }
    }
  }
}

/** Allows the camera, and makes it show a QR code of `payload`, or no code if that is null. */
export async function prepareCamera(page, payload) {
  const lumaPlane = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, LUMA.desk);
  if (payload !== null) {
    drawQrCode(lumaPlane, payload);
  }
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const chromaPlanes = Buffer.alloc(lumaPlane.length / 2, NEUTRAL_CHROMA);
  writeFileSync(VIDEO_PATH, Buffer.concat([Buffer.from(header), lumaPlane, chromaPlanes]));
  await page.context().grantPermissions(['camera']);
}
