import { SAVE_FAILED_MESSAGE } from '@/constants/messages';
import {
  failRequestsFor,
  FIRST_PACK,
  LARGE_PACK,
  SECOND_PACK,
  setUpPack,
  setUpWithPausedDownload,
  setUpWithReadyPack,
} from './pack-fixtures';

describe('without the pack', () => {
  test('only files that were read before are available offline', async () => {
    const { server, content } = await setUpPack();
    await content.readJson('free.json');
    server.isOnline = false;

    expect(await content.readJson('free.json')).toBe('free 1');
    await expect(content.readJson('old.json')).rejects.toMatchObject({ code: 'offline' });
  });

  test('a sync downloads only the catalogue', async () => {
    const { server, pack } = await setUpPack();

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
    const { server, pack, launchApp } = await setUpPack();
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
    const { server, pack } = await setUpPack({ 'a.json': '12345678', 'b.json': '123' });
    failRequestsFor(server, 'b.json');

    await pack.startDownload();

    expect(pack.transfer.getState().progress).toEqual({ storedBytes: 10, totalBytes: 15 });
  });

  test('a file with the wrong hash fails the download and is not stored', async () => {
    const { server, device, pack } = await setUpPack();
    server.interceptFile = (path) => (path === 'free.json' ? 'corrupt' : undefined);

    await pack.startDownload();

    expect(pack.transfer.getState().error).toMatchObject({ code: 'hash_mismatch' });
    expect(await device.listBlobValues()).not.toContain('corrupt');
  });

  test('switches to a pack that is published during the download', async () => {
    const { server, device, pack } = await setUpPack();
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
    const { device, pack, getState } = await setUpPack();
    device.canWrite = () => false;

    await pack.startDownload();

    expect(getState()).toBe('failed');
    expect(pack.transfer.getState().error).toMatchObject({ message: SAVE_FAILED_MESSAGE });
  });

  test('an index that could not be written is written by the retry', async () => {
    const { server, device, pack, launchApp } = await setUpPack();
    device.canWrite = (path) => !path.endsWith('index.json');
    await pack.startDownload();
    device.canWrite = () => true;

    await pack.startDownload();

    server.isOnline = false;
    expect(await (await launchApp()).content.readJson('paid.json')).toBe('paid 1');
  });
});
