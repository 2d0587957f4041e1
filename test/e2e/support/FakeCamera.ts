import type {Page} from '@playwright/test';
import {readFile} from 'node:fs/promises';

/** Runs in the page. Chromium's fake device still decides the permission, but it cannot change its picture. */
function replaceCameraFrames() {
  // about:blank has no camera API.
  if (!navigator.mediaDevices) {
    return;
  }
  const FRAME_INTERVAL_MS = 200;
  const canvas = document.createElement('canvas');
  const context = canvas.getContext('2d')!;
  const {mediaDevices} = navigator;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  mediaDevices.getUserMedia = async () => {
    (await getUserMedia({video: true}))
      .getTracks()
      .forEach(track => track.stop());
    const stream = canvas.captureStream();
    // The stream emits a frame only when the canvas is drawn on.
    const timer = setInterval(
      () =>
        stream.active ? context.fillRect(0, 0, 1, 1) : clearInterval(timer),
      FRAME_INTERVAL_MS,
    );
    return stream;
  };
  Object.assign(window, {fakeCameraCanvas: canvas});
}

/** Runs in the page, and resolves once an open preview has presented the new picture. */
async function drawCameraFrame(imageUrl: string) {
  const image = Object.assign(new Image(), {src: imageUrl});
  await image.decode();
  const canvas: HTMLCanvasElement = Reflect.get(window, 'fakeCameraCanvas');
  canvas.width = image.naturalWidth;
  canvas.height = image.naturalHeight;
  canvas.getContext('2d')!.drawImage(image, 0, 0);
  const video = document.querySelector('video');
  // One frame of the previous picture may still be in transit.
  for (let frameIndex = 0; video && frameIndex < 2; frameIndex++) {
    await new Promise(resolve => video.requestVideoFrameCallback(resolve));
  }
}

/** Controls what the page's camera sees. */
export class FakeCamera {
  private constructor(private readonly page: Page) {}

  static async install(page: Page) {
    await page.addInitScript(replaceCameraFrames);
    return new FakeCamera(page);
  }

  /** Shows a JPEG file at its full size, until the next call or page load. */
  async showPhoto(photoPath: string) {
    const base64 = await readFile(photoPath, 'base64');
    await this.page.evaluate(
      drawCameraFrame,
      `data:image/jpeg;base64,${base64}`,
    );
  }
}
