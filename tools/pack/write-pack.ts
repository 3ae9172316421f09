import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Manifest } from '@plinth/domain/pack/manifest';
import { computeSha256, createJsonFile, type OutputFile } from './output-file';

export function createManifest(outputFiles: OutputFile[]): Manifest {
  const files = outputFiles
    .filter((file) => file.access !== 'server')
    .map((file) => ({
      path: file.path,
      sha256: computeSha256(file.body),
      sizeBytes: file.body.length,
      paid: file.access === 'paid',
    }));
  return {
    formatVersion: 1,
    version: parseInt(computeSha256(JSON.stringify(files)).slice(0, 12), 16),
    sizeBytes: files.reduce((sum, file) => sum + file.sizeBytes, 0),
    files,
  };
}

/** Replaces `pack/` and `server/` in `outputDirectory`. */
export function writePack(files: OutputFile[], outputDirectory: string): Manifest {
  const manifest = createManifest(files);
  for (const name of ['pack', 'server']) {
    rmSync(path.join(outputDirectory, name), { recursive: true, force: true });
  }
  for (const file of [...files, createJsonFile('manifest.json', manifest, 'free')]) {
    const target = path.join(
      outputDirectory,
      file.access === 'server' ? 'server' : 'pack',
      file.path,
    );
    mkdirSync(path.dirname(target), { recursive: true });
    writeFileSync(target, file.body);
  }
  return manifest;
}
