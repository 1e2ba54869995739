import { createHash } from 'node:crypto';

import { HOUR_MS } from '@dutymark/domain';
import { buildTestLocation, TEST_DEVICE, TEST_NOW } from '@dutymark/domain/testing';
import Papa from 'papaparse';

import { createTestAgency } from '../testing/createTestAgency';
import { seedChain } from './testing/seedChain';

const JANUARY = { fromDate: '2027-01-01', toDate: '2027-01-31' };

let fixture;
beforeEach(async () => {
  fixture = await createTestAgency();
});

function exportAuditLog(request = {}) {
  return fixture.callAs(fixture.owner, 'exportAuditLog', { ...JANUARY, ...request });
}

async function exportRows(request) {
  const { csv } = await exportAuditLog(request);
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

/** Follows docs/audit-format.md and uses no project code. */
function recomputeHash(row) {
  const textColumns = /^(id|.+Id|type|source|deviceModel|.+Version)$/;
  const event = { geofence: {} };
  for (const [column, cell] of Object.entries(row).slice(3, -2)) {
    const isText = cell !== '' && textColumns.test(column);
    const target = column.startsWith('geofence.') ? event.geofence : event;
    target[column.split('.').at(-1)] = isText ? cell.replace(/^'/, '') : JSON.parse(cell || 'null');
  }
  const sortedKeys = [...Object.keys(event), 'radiusM'].sort();
  const json = JSON.stringify(event, sortedKeys);
  return createHash('sha256').update(`${row.prevHash}${json}`).digest('hex');
}

async function workShift(clockOutOverrides = {}, clockOutDelayMs = 8 * HOUR_MS) {
  const { id: shiftId } = await fixture.seedShift();
  const location = buildTestLocation(80);
  const request = { shiftId, deviceTime: TEST_NOW, location, device: TEST_DEVICE };
  await fixture.callAs(fixture.worker, 'clockIn', request);
  fixture.setNow(TEST_NOW + clockOutDelayMs);
  await fixture.callAs(fixture.worker, 'clockOut', { ...request, ...clockOutOverrides });
}

function buildDeviceOverrides(deviceModel) {
  return { device: { ...TEST_DEVICE, deviceModel } };
}

describe('every stored hash can be recomputed from the file', () => {
  async function expectRecomputableHashes() {
    const storedHashes = (await fixture.readCollection('clockEvents')).map(({ hash }) => hash);
    expect(storedHashes).toHaveLength(2);
    expect((await exportRows()).map(recomputeHash)).toEqual(storedHashes);
  }

  it.each(['', "'", '=1+1', "'=1+1", '-5', '@a', 'null', '007', 'a,"b"\r\nc\\', 'Şule’s 📱\u0001'])(
    'with deviceModel %j',
    async (deviceModel) => {
      await workShift(buildDeviceOverrides(deviceModel));

      await expectRecomputableHashes();
    },
  );

  it.each([null, { lat: -1e-7, lng: -0, accuracyM: 1e21, isMocked: true }])(
    'with location %j',
    async (location) => {
      await workShift({ location });

      await expectRecomputableHashes();
    },
  );

  it('with the null fields of an automatic clock-out', async () => {
    await workShift({}, 14 * HOUR_MS);

    expect((await exportRows())[1]).toMatchObject({ source: 'auto', deviceModel: '' });
    await expectRecomputableHashes();
  });
});

it('escapes device text that a spreadsheet would run, and no negative number', async () => {
  await workShift(buildDeviceOverrides('=1+1'));

  expect((await exportRows())[1]).toMatchObject({ deviceModel: "'=1+1", lng: '-2.6018' });
});

it('labels each event with its worker, site and local time', async () => {
  await workShift();

  expect(await exportRows()).toMatchObject([
    { Staff: 'Amara Obi', Site: 'Oak House', 'Local time': '2027-01-12 08:50:00', type: 'in' },
    { Staff: 'Amara Obi', Site: 'Oak House', 'Local time': '2027-01-12 16:50:00', type: 'out' },
  ]);
});

it('selects events by their date in the agency’s time zone', async () => {
  fixture = await createTestAgency({ timezone: 'Australia/Brisbane' });
  await seedChain(fixture, 3);

  const rows = await exportRows({ fromDate: '2027-01-10', toDate: '2027-01-10' });

  expect(rows.map((row) => row['Local time'])).toEqual([
    '2027-01-10 03:30:00',
    '2027-01-10 19:00:00',
  ]);
});

it('filters by a worker, including a deactivated one', async () => {
  const formerWorker = await fixture.seedMember({ name: 'Jon Park', status: 'deactivated' });
  await Promise.all([seedChain(fixture, 1), seedChain(fixture, 1, formerWorker)]);

  const rows = await exportRows({ staffUserId: formerWorker.userId });

  expect(rows.map((row) => row.Staff)).toEqual(['Jon Park', 'Jon Park']);
});

it('exports no row for a period without events', async () => {
  expect(await exportRows()).toEqual([]);
});

it('refuses a period of 367 days', async () => {
  await expect(exportAuditLog({ toDate: '2028-01-02' })).toBeRefused('export_too_large', {
    limit: 366,
  });
});

it('refuses a file that would not fit in a response', async () => {
  const { clockEvents } = fixture.collections;
  const { id: shiftId } = await fixture.seedShift({ siteName: 'x'.repeat(800_000) });
  const events = await seedChain(fixture, 20);
  await Promise.all(events.map(({ id }) => clockEvents.doc(id).update({ shiftId })));

  await expect(exportAuditLog({ fromDate: '2026-12-01' })).toBeRefused('export_too_large', {
    limit: 31_000_000,
  });
});

it('refuses a period that ends before it starts', async () => {
  await expect(exportAuditLog({ toDate: '2026-12-31' })).toBeRefused('invalid_input', {
    field: 'toDate',
  });
});
