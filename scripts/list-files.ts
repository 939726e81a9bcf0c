import { readdirSync } from 'node:fs';
import { join } from 'node:path';

const GENERATED = new Set(['.expo', 'coverage', 'dist', 'node_modules']);

/** Every file under `folder` that no tool generated, in a fixed order. Needs no git checkout. */
export function listFiles(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter((entry) => !GENERATED.has(entry.name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? listFiles(path) : [path];
    })
    .toSorted();
}
