import { addDays, DAY_MS, getLocalDate, getPayableMin } from '@dutymark/domain';
import { TEST_NOW, TEST_TIMEZONE } from '@dutymark/domain/testing';
import { sumBy } from 'es-toolkit';

import { runScheduledJobs } from '../../src/jobs/runScheduledJobs';
import { sumPayableColumn } from '../../src/timesheets/testing/sumPayableColumn';

// `model.summaries` holds each final export as `{ name, period, result }`, oldest first.

const FIRST_DATE = addDays(getLocalDate(TEST_NOW, TEST_TIMEZONE), -7);

function listSummaries(model, name) {
  return model.summaries.filter((summary) => summary.name === name);
}

async function approveClosedLines({ callAs, owner, readCollection }) {
  const lines = await readCollection('timesheetLines');
  const lineIds = lines.filter(({ isOpen }) => !isOpen).map(({ id }) => id);
  await callAs(owner, 'approveTimesheetLines', { lineIds });
}

/** Approves, then exports from the end of the previous `name` summary to `endOffsetDays` after today. */
export async function exportNextSummary(model, name, endOffsetDays) {
  const { fixture, now } = model;
  const previousSummary = listSummaries(model, name).at(-1);
  const period = {
    fromDate: previousSummary ? addDays(previousSummary.period.toDate, 1) : FIRST_DATE,
    toDate: addDays(getLocalDate(now, TEST_TIMEZONE), endOffsetDays),
  };
  await approveClosedLines(fixture);
  const result = await fixture.callAs(fixture.owner, name, { ...period, isFinal: true });
  model.summaries.push({ name, period, result });
}

export async function assertSummariesUnchanged({ fixture, summaries }) {
  for (const { name, period, result } of summaries) {
    expect(await fixture.callAs(fixture.owner, name, period)).toEqual(result);
  }
}

/** Closes every shift, approves every line and exports the remaining dates, then compares totals. */
export async function assertMinutesExportedOnce(model) {
  const { fixture } = model;
  model.now += 7 * DAY_MS;
  fixture.setNow(model.now);
  await runScheduledJobs(fixture.dependencies);
  const expectedMin = sumBy(await fixture.readCollection('timesheetLines'), getPayableMin);

  for (const name of ['exportPayrollSummary', 'exportSiteSummary']) {
    await exportNextSummary(model, name, -1);
    const exportedMin = sumBy(listSummaries(model, name), ({ result }) => sumPayableColumn(result));
    expect(exportedMin).toBe(expectedMin);
  }
}
