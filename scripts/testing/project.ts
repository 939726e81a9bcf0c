import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { onTestFinished } from 'vitest';

/** A folder that lasts for one test. Its files are executable, so that some can be programs. */
export function createProject(files: Record<string, string>) {
  const root = mkdtempSync(join(tmpdir(), 'coursemate-project-'));
  onTestFinished(() => rmSync(root, { recursive: true, force: true }));
  const path = (name: string) => join(root, name);
  function write(name: string, text: string): void {
    mkdirSync(dirname(path(name)), { recursive: true });
    writeFileSync(path(name), text, { mode: 0o755 });
  }
  for (const [name, text] of Object.entries(files)) write(name, text);
  return { root, path, write };
}
