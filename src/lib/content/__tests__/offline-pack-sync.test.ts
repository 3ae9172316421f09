import {
  failRequestsFor,
  FIRST_PACK,
  LARGE_PACK,
  SECOND_PACK,
  setUpPack,
  setUpWithReadyPack,
} from './pack-fixtures';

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
    const { server, device, pack } = await setUpPack();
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
    const { server, device, pack } = await setUpPack(LARGE_PACK);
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
    const { server, device, content, pack } = await setUpPack();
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
