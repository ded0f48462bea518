import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '..');

export function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(PROJECT_ROOT, relativePath), 'utf8');
}

/** Paths are relative to the project root. */
export function listSwiftFiles(): string[] {
  return ['modules', 'targets'].flatMap((directory) =>
    readdirSync(path.join(PROJECT_ROOT, directory), {
      recursive: true,
      encoding: 'utf8',
    })
      .filter((fileName) => fileName.endsWith('.swift'))
      .map((fileName) => path.join(directory, fileName)),
  );
}
