import { randomUUID } from 'node:crypto';

import { buildTestMembership } from '@dutymark/domain/testing';
import { deburr, range } from 'es-toolkit';

import { addWriteTime } from '../../backend/src/platform/addWriteTime';

const FIRST_NAMES =
  'Tom Ines Jon Lena Sami Wei Rosa Şule Ana Bo Grace Omar Maya Kofi Elif Noah Zara Ivan Niamh Luca'.split(
    ' ',
  );
const LAST_NAMES =
  'Reyes Duarte Park Novak Haddad Lin Bell Öztürk Sousa Chen Mensah Khan Patel Boateng Demir Clarke Ali Petrov Walsh Rossi Evans Okafor Silva Kowalski Murphy Singh Adams'.split(
    ' ',
  );

/** Returns up to 540 people with distinct names and emails. */
export function buildPeople(personCount) {
  return range(personCount).map((index) => {
    const name = `${FIRST_NAMES[index % FIRST_NAMES.length]} ${LAST_NAMES[index % LAST_NAMES.length]}`;
    return {
      name,
      email: `${deburr(name).toLowerCase().replace(' ', '.')}@example.com`,
      phone: `07700 ${900_100 + index}`,
      payrollId: `P${1000 + index}`,
    };
  });
}

/** Returns `people` as cells copied from a spreadsheet. */
export function formatStaffList(people) {
  const lines = people.map((person) => Object.values(person).join('\t'));
  return ['Name\tEmail\tPhone\tPayroll ID', ...lines].join('\n');
}

export function seedPeople(agency, personCount) {
  const batch = agency.dependencies.firestore.batch();
  for (const person of buildPeople(personCount)) {
    const member = buildTestMembership({ ...person, agencyId: agency.id, userId: randomUUID() });
    batch.set(agency.collections.memberships.doc(member.id), addWriteTime(member));
  }
  return batch.commit();
}
