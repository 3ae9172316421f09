import { ANATOMY_LAYERS } from '@plinth/domain/anatomy/turntable';
import type { AnatomyItem } from '@plinth/domain/content/anatomy';
import { z } from 'zod';
import { loadEntries } from './load-entries';
import { buildBody } from './model/body';
import { writeContactSheets } from './output/contact-sheets';
import { writeFrameModule } from './output/frame-module';
import { writeLayer } from './output/frames';
import { writePicture } from './output/pictures';

const USAGE = 'Usage: tsx tools/anatomy/render.ts [frames [layer...] | pictures [entry-id...]]';

function selectEntries(entryIds: string[]): AnatomyItem[] {
  const entries = loadEntries();
  if (entryIds.length === 0) return entries;
  return entryIds.map((id) => {
    const entry = entries.find((candidate) => candidate.id === id);
    if (!entry) throw new Error(`Unknown anatomy entry id "${id}"`);
    return entry;
  });
}

async function renderFrames(layerNames: string[]): Promise<void> {
  const layers =
    layerNames.length > 0 ? z.enum(ANATOMY_LAYERS).array().parse(layerNames) : ANATOMY_LAYERS;
  const body = buildBody();
  for (const layer of layers) {
    await writeLayer(body, layer);
    console.log(`Rendered the ${layer} layer`);
  }
  await writeFrameModule();
}

async function renderPictures(entryIds: string[]): Promise<void> {
  const entries = selectEntries(entryIds);
  const body = buildBody();
  for (const entry of entries) await writePicture(body, entry);
  const sheetPaths = await writeContactSheets(entries.map(({ id }) => id));
  console.log(`Rendered ${entries.length} pictures. Contact sheets:\n${sheetPaths.join('\n')}`);
}

const [command, ...names] = process.argv.slice(2);
if (command === undefined) {
  await renderFrames([]);
  await renderPictures([]);
} else if (command === 'frames') {
  await renderFrames(names);
} else if (command === 'pictures') {
  await renderPictures(names);
} else {
  console.error(USAGE);
  process.exitCode = 1;
}
