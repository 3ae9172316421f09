import { SAVE_FAILED_MESSAGE } from '@/constants/messages';
import { AppError } from '../../api/errors';
import { createPackHarness } from './pack-harness';

const FIRST_PACK = {
  'catalogue.json': 'catalogue 1',
  'free.json': 'free 1',
  'old.json': 'old 1',
  'paid.json': 'paid 1',
};
const SECOND_PACK = {
  'catalogue.json': 'catalogue 2',
  'free.json': 'free 1',
  'new.json': 'new 2',
  'paid.json': 'paid 2',
};
const LARGE_PACK = Object.fromEntries(
  Array.from({ length: 50 }, (_, index) => [`${index}.json`, `file ${index}`]),
);

function failRequestsFor(server, failingPath: string | null) {
  server.interceptFile = (path) => {
    if (path === failingPath) throw new AppError('offline', 'offline');
  };
}

async function setUp(valuesByPath: Record<string, string> = FIRST_PACK) {
  const harness = createPackHarness(valuesByPath);
  return { ...harness, ...(await harness.launchApp()) };
}

async function setUpWithReadyPack() {
  const context = await setUp();
  await context.pack.startDownload();
  context.server.requestedPaths = [];
  return context;
}

async function setUpWithPausedDownload() {
  const context = await setUp(LARGE_PACK);
  context.server.interceptFile = (path) => {
    if (path === '10.json') void context.pack.pauseDownload();
  };
  await context.pack.startDownload();
  return context;
}

describe('without the pack', () => {
  test('only files that were read before are available offline', async () => {
    const { server, content } = await setUp();
    await content.readJson('free.json');
    server.isOnline = false;

    expect(await content.readJson('free.json')).toBe('free 1');
    await expect(content.readJson('old.json')).rejects.toMatchObject({ code: 'offline' });
  });

  test('a sync downloads only the catalogue', async () => {
    const { server, pack } = await setUp();

    await pack.sync();

    expect(server.requestedPaths).toEqual(['catalogue.json']);
  });
});

describe('download', () => {
  test('every file is readable offline after a relaunch', async () => {
    const { server, launchApp } = await setUpWithReadyPack();
    server.isOnline = false;

    const { content } = await launchApp();

    expect(await Promise.all(Object.keys(FIRST_PACK).map(content.readJson))).toEqual(
      Object.values(FIRST_PACK),
    );
  });

  test('after a failure and a relaunch, requests only the missing file', async () => {
    const { server, pack, launchApp } = await setUp();
    failRequestsFor(server, 'paid.json');
    await pack.startDownload();
    failRequestsFor(server, null);
    server.requestedPaths = [];

    const relaunchedApp = await launchApp();
    await relaunchedApp.pack.sync();

    expect(server.requestedPaths).toEqual(['paid.json']);
    expect(relaunchedApp.getState()).toBe('ready');
  });

  test('progress counts the bytes that are stored', async () => {
    const { server, pack } = await setUp({ 'a.json': '12345678', 'b.json': '123' });
    failRequestsFor(server, 'b.json');

    await pack.startDownload();

    expect(pack.transfer.getState().progress).toEqual({ storedBytes: 10, totalBytes: 15 });
  });

  test('a file with the wrong hash fails the download and is not stored', async () => {
    const { server, device, pack } = await setUp();
    server.interceptFile = (path) => (path === 'free.json' ? 'corrupt' : undefined);

    await pack.startDownload();

    expect(pack.transfer.getState().error).toMatchObject({ code: 'hash_mismatch' });
    expect(await device.listBlobValues()).not.toContain('corrupt');
  });

  test('switches to a pack that is published during the download', async () => {
    const { server, device, pack } = await setUp();
    server.interceptFile = jest.fn().mockImplementationOnce(() => server.publish(SECOND_PACK));

    await pack.startDownload();

    expect(await device.listBlobValues()).toEqual(Object.values(SECOND_PACK));
  });
});

describe('pause', () => {
  test('holds across a relaunch', async () => {
    const { server, launchApp } = await setUpWithPausedDownload();

    const { pack, getState } = await launchApp();
    await pack.sync();

    expect(getState()).toBe('paused');
    expect(server.requestedPaths).toHaveLength(11);
  });

  test('resuming requests no file twice', async () => {
    const { server, pack } = await setUpWithPausedDownload();

    await pack.startDownload();

    expect(server.requestedPaths).toEqual(Object.keys(LARGE_PACK));
  });

  test('a sync of the catalogue keeps the blobs of a paused download', async () => {
    const { server, device, pack } = await setUpWithPausedDownload();
    const pausedValues = await device.listBlobValues();
    server.publish({ ...LARGE_PACK, 'catalogue.json': 'catalogue' });

    await pack.sync();

    expect(await device.listBlobValues()).toEqual(['catalogue', ...pausedValues]);
  });
});

describe('full disk', () => {
  test('fails the download with a message that names the cause', async () => {
    const { device, pack, getState } = await setUp();
    device.canWrite = () => false;

    await pack.startDownload();

    expect(getState()).toBe('failed');
    expect(pack.transfer.getState().error).toMatchObject({ message: SAVE_FAILED_MESSAGE });
  });

  test('an index that could not be written is written by the retry', async () => {
    const { server, device, pack, launchApp } = await setUp();
    device.canWrite = (path) => !path.endsWith('index.json');
    await pack.startDownload();
    device.canWrite = () => true;

    await pack.startDownload();

    server.isOnline = false;
    expect(await (await launchApp()).content.readJson('paid.json')).toBe('paid 1');
  });
});

describe('update', () => {
  test('requests only new and changed files', async () => {
    const { server, pack } = await setUpWithReadyPack();
    server.publish(SECOND_PACK);

    await pack.sync();

    expect(server.requestedPaths).toEqual(['catalogue.json', 'new.json', 'paid.json']);
  });

  test('reports the added, changed and removed paths', async () => {
    const { server, pack, onFilesChanged } = await setUpWithReadyPack();
    server.publish(SECOND_PACK);

    await pack.sync();

    expect(onFilesChanged).toHaveBeenLastCalledWith(
      new Set(['catalogue.json', 'new.json', 'paid.json', 'old.json']),
    );
  });

  test('the old pack serves until the new one is whole', async () => {
    const { server, content, pack } = await setUpWithReadyPack();
    server.publish(SECOND_PACK);
    failRequestsFor(server, 'new.json');

    await expect(pack.sync()).rejects.toMatchObject({ code: 'offline' });

    expect(await Promise.all(Object.keys(FIRST_PACK).map(content.readJson))).toEqual(
      Object.values(FIRST_PACK),
    );
  });

  test('a paused update replaces no file', async () => {
    const { server, content, pack } = await setUpWithReadyPack();
    server.publish(SECOND_PACK);
    await pack.pauseDownload();

    await pack.sync();

    expect(await content.readJson('catalogue.json')).toBe('catalogue 1');
  });

  test('a check that fails offline leaves the pack ready', async () => {
    const { server, pack, getState } = await setUpWithReadyPack();
    server.isOnline = false;

    await expect(pack.sync()).rejects.toMatchObject({ code: 'offline' });

    expect(getState()).toBe('ready');
  });
});

describe('orphaned blobs', () => {
  test('an update removes the blobs of the old pack', async () => {
    const { server, device, pack } = await setUpWithReadyPack();
    server.publish(SECOND_PACK);

    await pack.sync();

    expect(await device.listBlobValues()).toEqual(Object.values(SECOND_PACK));
  });

  test('blobs of an unfinished download of an older pack are removed', async () => {
    const { server, device, pack } = await setUp();
    failRequestsFor(server, 'old.json');
    await pack.startDownload();
    server.publish(SECOND_PACK);

    await pack.sync();

    expect(await device.listBlobValues()).toEqual(Object.values(SECOND_PACK));
  });

  test('removing the download keeps only the catalogue', async () => {
    const { server, device, content, pack } = await setUpWithReadyPack();
    server.isOnline = false;

    await pack.removeDownload();

    expect(await device.listBlobValues()).toEqual(['catalogue 1']);
    expect(await content.readJson('catalogue.json')).toBe('catalogue 1');
  });

  test('removing a running download also removes the files that were in flight', async () => {
    const { server, device, pack } = await setUp(LARGE_PACK);
    let removal;
    server.interceptFile = (path) => {
      if (path === '10.json') removal = pack.removeDownload();
    };

    await pack.startDownload();
    await removal;

    expect(await device.listBlobValues()).toEqual([]);
  });
});

describe('lapsed Pro', () => {
  test('an installed paid file is refused', async () => {
    const { device, content } = await setUpWithReadyPack();
    device.isPro = false;

    await expect(content.readJson('paid.json')).rejects.toMatchObject({ code: 'pro_required' });
  });

  test('a paid blob of an unfinished download is refused', async () => {
    const { server, device, content, pack } = await setUp();
    failRequestsFor(server, 'old.json');
    await pack.startDownload();
    device.isPro = false;

    await expect(content.readJson('paid.json')).rejects.toMatchObject({ code: 'pro_required' });
  });

  test('a sync removes the paid files and keeps the free ones', async () => {
    const { device, pack } = await setUpWithReadyPack();
    device.isPro = false;

    await pack.sync();

    expect(await device.listBlobValues()).toEqual(['catalogue 1', 'free 1', 'old 1']);
  });

  test('a renewal downloads only the paid files', async () => {
    const { server, device, pack, getState } = await setUpWithReadyPack();
    device.isPro = false;
    await pack.sync();
    device.isPro = true;

    await pack.sync();

    expect(server.requestedPaths).toEqual(['paid.json']);
    expect(getState()).toBe('ready');
  });
});
