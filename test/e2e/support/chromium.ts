import type {LaunchOptions} from '@playwright/test';
import {existsSync} from 'node:fs';
import path from 'node:path';
import {readDevEnvironment} from '../../../dev/server/environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const {CHROMIUM_PATH, PATH = ''} = readDevEnvironment();
  const candidatePaths = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap(directory =>
        EXECUTABLE_NAMES.map(name => path.join(directory, name)),
      );
  const executablePath = candidatePaths.find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      `Chromium was not found ${CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH'}. Install it, or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}

export function createLaunchOptions(): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--no-proxy-server',
      '--use-fake-device-for-media-stream',
      '--deny-permission-prompts',
    ],
  };
}
