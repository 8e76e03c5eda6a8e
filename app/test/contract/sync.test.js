import { randomUUID } from 'node:crypto';
import { SCHEMA_VERSION } from '../../src/api/createApiClient';
import { describeBothServers, expectErrorCode } from './describeBothServers';

function buildRecord({ amount = 100, label = 'Rent', ...envelope } = {}) {
  const data = { label, amount, frequency: 'month', presetKey: null };
  return {
    type: 'fixedCost',
    id: randomUUID(),
    updatedAt: 1000,
    deleted: false,
    data,
    ...envelope,
  };
}

describeBothServers((context) => {
  const pushRecords = (...records) => context.apiClient.pushRecords(records);
  const getStatuses = ({ results }) => results.map((result) => result.status);
  const listRecords = async (since = 0) => (await context.apiClient.pullRecords(since)).records;

  async function openLiveSocket() {
    const socket = context.openSocket(context.session.token);
    await new Promise((resolve) => (socket.onopen = resolve));
    return socket;
  }

  test('a later timestamp replaces the stored record', async () => {
    const record = buildRecord();
    const laterRecord = buildRecord({ id: record.id, updatedAt: 1001, deleted: true });
    await pushRecords(record);

    expect(getStatuses(await pushRecords(laterRecord))).toEqual(['accepted']);
    expect(await listRecords()).toEqual([laterRecord]);
  });

  test.each([999, 1000])('timestamp %d is stale against 1000', async (updatedAt) => {
    const record = buildRecord();
    await pushRecords(record);

    const { results } = await pushRecords(buildRecord({ id: record.id, updatedAt, amount: 5 }));

    expect(results).toEqual([{ status: 'stale', record }]);
  });

  test('the oldest timestamp is accepted', async () => {
    expect(getStatuses(await pushRecords(buildRecord({ updatedAt: 0 })))).toEqual(['accepted']);
  });

  test('only a timestamp over a minute ahead is a clock skew', async () => {
    const records = [30_000, 600_000].map((ms) => buildRecord({ updatedAt: Date.now() + ms }));
    expect(getStatuses(await pushRecords(...records))).toEqual(['accepted', 'clock_skew']);
  });

  test.each([
    ['a value out of range', { amount: -1 }],
    ['a missing field', { data: { label: 'Rent' } }],
    ['an unknown field', { data: { ...buildRecord().data, colour: 'red' } }],
    ['an unknown type', { type: 'unknown' }],
    ['a malformed id', { id: '42' }],
    ['over 256 KiB', { label: 'x'.repeat(300_000) }],
  ])('a record with %s is rejected alone', async (description, changes) => {
    const { results } = await pushRecords(buildRecord(), buildRecord(changes), buildRecord());

    expect(results).toEqual([
      { status: 'accepted' },
      { status: 'rejected', reason: expect.any(String) },
      { status: 'accepted' },
    ]);
  });

  test('a batch of over 2,000 records is refused', () =>
    expectErrorCode(
      pushRecords(...Array.from({ length: 2001 }, buildRecord)),
      'payload_too_large',
    ));

  test('a pull returns only the records stored after its version', async () => {
    await pushRecords(buildRecord());
    const { version } = await context.apiClient.pullRecords(0);
    const olderRecord = buildRecord({ updatedAt: 1 });

    await pushRecords(olderRecord);

    expect(await listRecords(version)).toEqual([olderRecord]);
  });

  test('an empty pull keeps its version', async () => {
    const { version } = await pushRecords(buildRecord());
    const page = await context.apiClient.pullRecords(version);
    expect(page).toMatchObject({ records: [], version, hasMore: false });
  });

  test('a push reports the versions before and after it', async () => {
    const firstReply = await pushRecords(buildRecord());

    const { previousVersion, version } = await pushRecords(buildRecord(), buildRecord());

    expect(previousVersion).toBe(firstReply.version);
    expect(await listRecords(previousVersion)).toHaveLength(2);
    expect(await listRecords(version)).toEqual([]);
  });

  test('a page holds at most 5,000 records', async () => {
    for (const length of [2000, 2000, 1001]) {
      await pushRecords(...Array.from({ length }, buildRecord));
    }

    const page = await context.apiClient.pullRecords(0);

    expect([page.records.length, page.hasMore]).toEqual([5000, true]);
    expect(await listRecords(page.version)).toHaveLength(1);
  });

  test('push and pull carry the same generation id', async () => {
    const { generationId } = await pushRecords(buildRecord());
    expect(await context.apiClient.pullRecords(0)).toMatchObject({ generationId });
  });

  test('another account neither reads nor overwrites a record', async () => {
    const record = buildRecord();
    await pushRecords(record);
    const { apiClient: otherClient } = await context.createAccount();

    expect((await otherClient.pullRecords(0)).records).toEqual([]);
    await otherClient.pushRecords([buildRecord({ id: record.id, updatedAt: 2000 })]);

    expect(await listRecords()).toEqual([record]);
  });

  test('an app older than the newest one of the account must update', async () => {
    await context.httpClient.request({
      method: 'GET',
      url: '/sync/pull',
      params: { since: 0 },
      headers: {
        Authorization: `Bearer ${context.session.token}`,
        'X-Schema-Version': String(SCHEMA_VERSION + 1),
      },
    });

    await expectErrorCode(pushRecords(buildRecord()), 'update_required');
    await expectErrorCode(listRecords(), 'update_required');
  });

  test('the socket announces a push', async () => {
    const socket = await openLiveSocket();
    const message = new Promise((resolve) => (socket.onmessage = resolve));

    await pushRecords(buildRecord());

    expect((await message).data).toBe('changed');
    socket.close();
  });

  test('the socket closes with code 4401 on sign-out', async () => {
    const socket = await openLiveSocket();
    const closeEvent = new Promise((resolve) => (socket.onclose = resolve));

    await context.apiClient.signOut();

    expect((await closeEvent).code).toBe(4401);
  });
});
