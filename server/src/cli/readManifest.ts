import {readFile} from 'node:fs/promises';
import {dirname, resolve} from 'node:path';
import {z} from 'zod';

const manifestRowSchema = z.looseObject({
  id: z.union([z.string(), z.number()]).transform(String),
  frontPath: z.string(),
  backPath: z.string().nullish(),
});

export interface ManifestRow {
  id: string;
  frontPath: string;
  backPath: string | null;
}

function parseManifestRow(
  line: string,
  manifestDirectory: string,
): ManifestRow {
  const row = manifestRowSchema.parse(JSON.parse(line));
  return {
    ...row,
    frontPath: resolve(manifestDirectory, row.frontPath),
    backPath: row.backPath ? resolve(manifestDirectory, row.backPath) : null,
  };
}

/** Reads a JSON Lines manifest. Photo paths become absolute, and other fields pass through. */
export async function readManifest(
  manifestPath: string,
): Promise<ManifestRow[]> {
  const lines = (await readFile(manifestPath, 'utf8'))
    .split('\n')
    .map(line => line.trim());
  return lines.flatMap((line, index) => {
    try {
      return line === '' ? [] : [parseManifestRow(line, dirname(manifestPath))];
    } catch (error) {
      throw new Error(
        `${manifestPath}:${index + 1}: expected a JSON object with id, frontPath and optional backPath`,
        {cause: error},
      );
    }
  });
}
