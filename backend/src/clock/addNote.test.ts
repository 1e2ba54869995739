import { randomUUID } from 'node:crypto';

import { TEST_NOW } from '@dutymark/domain/testing';

import { createClockFixture } from './testing/createClockFixture';

let fixture;
beforeEach(async () => {
  fixture = await createClockFixture();
});

describe('after a clock-in', () => {
  beforeEach(() => fixture.clockIn());

  it('stores the trimmed text with server time beside device time', async () => {
    await fixture.addNote({ text: ' Room 4\nneeds a call ', deviceTime: 5 });

    expect(await fixture.readCollection('shiftNotes')).toMatchObject([
      { text: 'Room 4\nneeds a call', createdAt: TEST_NOW, deviceTime: 5 },
    ]);
  });

  it('stores one note for concurrent calls with one clientId', async () => {
    const clientId = randomUUID();

    await Promise.all([fixture.addNote({ clientId }), fixture.addNote({ clientId })]);

    expect(await fixture.readCollection('shiftNotes')).toHaveLength(1);
  });

  it('does not change a note when its clientId is reused', async () => {
    const { note } = await fixture.addNote();

    await fixture.addNote({ clientId: note.clientId, text: 'Edited' });

    expect(await fixture.readCollection('shiftNotes')).toEqual([note]);
  });

  it('does not return a note to a colleague who sends its clientId', async () => {
    const { note } = await fixture.addNote();
    const colleague = await fixture.seedMember();

    await expect(fixture.addNote({ clientId: note.clientId }, colleague)).toBeRefused(
      'permission_denied',
    );
  });

  it.each([
    ['the clock-out', () => fixture.clockOut()],
    ['the agency became read-only', () => fixture.cancelSubscription()],
    ['its author became an admin', () => fixture.seedMember({ ...fixture.worker, role: 'admin' })],
  ])('accepts a note after %s', async (_, applyChange) => {
    await applyChange();

    await expect(fixture.addNote()).resolves.toMatchObject({ note: { text: 'Handover done.' } });
  });

  it.each([
    ['blank', ' \n'],
    ['2,001-character', 'a'.repeat(2001)],
    ['lone surrogate', '\uD83D'],
  ])('refuses %s text', async (_, text) => {
    await expect(fixture.addNote({ text })).toBeRefused('invalid_input', { field: 'text' });
  });
});

it('refuses a note before a clock-in', async () => {
  await expect(fixture.addNote()).toBeRefused('not_clocked_in');
});

it('accepts a note after an attendance report', async () => {
  await fixture.createReport();

  await expect(fixture.addNote()).resolves.toMatchObject({ note: { shiftId: fixture.shift.id } });
});
