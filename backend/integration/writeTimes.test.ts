import { isEqual } from 'es-toolkit';

import { CALLABLE_SCENARIOS } from './testing/callableScenarios';
import { prepareScenario } from './testing/prepareScenario';
import { readDatabase } from './testing/readDatabase';

const LIVE_LIST_PATH_PATTERN = /\/(shifts|timesheetLines|memberships)\//;

it.each(CALLABLE_SCENARIOS)(
  '$name sets writtenAt wherever a live list needs it',
  async (scenario) => {
    const { fixture, sendCall } = await prepareScenario(scenario);
    const documentsBefore = await readDatabase(fixture.dependencies.firestore);
    const startedAt = Date.now();

    await sendCall();

    const unmarkedPaths = Object.entries(await readDatabase(fixture.dependencies.firestore))
      .filter(([path]) => LIVE_LIST_PATH_PATTERN.test(path))
      .filter(([path, document]) => !isEqual(document, documentsBefore[path]))
      .filter(([, { writtenAt = 0 }]) => writtenAt < startedAt)
      .map(([path]) => path);
    expect(unmarkedPaths).toEqual([]);
  },
);
