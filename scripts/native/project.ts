import {readFileSync} from 'node:fs';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dist');

export const PLATFORMS = ['ios', 'android'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

export function getPackagePath(...segments: string[]): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', ...segments);
}

export function readJsonFile<Contents>(filePath: string): Contents {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}
