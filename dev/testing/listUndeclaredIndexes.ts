import { readFileSync } from 'node:fs';

import { FIRESTORE_URL } from '../environment';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json', 'utf8'));

// Queries filter these fields by equality only. The emulator's report does not name operators, so
// every other field counts as ordered, which can only demand an index that is not needed.
const EQUALITY_FIELD_PATTERN = /Id$|^(status|role|type|readAt|isOffered)$/;

function isEqualityField({ fieldPath }) {
  return EQUALITY_FIELD_PATTERN.test(fieldPath);
}

/** Equality fields can be in any order; ordered fields cannot. */
function getIndexKey({ collectionGroup, queryScope, fields }) {
  const firstOrderedIndex = fields.findIndex((field) => !isEqualityField(field));
  const prefixLength = firstOrderedIndex === -1 ? fields.length : firstOrderedIndex;
  const names = fields.map(({ fieldPath, order }) => `${fieldPath} ${order}`);
  return [
    collectionGroup,
    queryScope,
    ...names.slice(0, prefixLength).sort(),
    ...names.slice(prefixLength),
  ].join();
}

/** A field has both orders at collection scope, unless an override replaces them. */
function hasSingleFieldIndex({ collectionGroup, queryScope }, { fieldPath, order }) {
  const override = fieldOverrides.find(
    (entry) => entry.collectionGroup === collectionGroup && entry.fieldPath === fieldPath,
  );
  return override
    ? override.indexes.some((index) => index.queryScope === queryScope && index.order === order)
    : queryScope === 'COLLECTION';
}

function isIndexDeclared(usedIndex) {
  const { fields } = usedIndex;
  const canUseSingleFieldIndexes = fields.length === 1 || fields.every(isEqualityField);
  return (
    (canUseSingleFieldIndexes && fields.every((field) => hasSingleFieldIndex(usedIndex, field))) ||
    indexes.some((index) => getIndexKey(index) === getIndexKey(usedIndex))
  );
}

/**
 * Returns the indexes that queries in `projectId` have used and firestore.indexes.json lacks.
 * The emulator runs such queries, but production refuses them.
 */
export async function listUndeclaredIndexes(projectId) {
  const response = await fetch(
    `${FIRESTORE_URL}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  if (!response.ok) {
    throw new Error(`The index report of project "${projectId}" returned ${response.status}.`);
  }
  const { reports = [] } = await response.json();
  return reports
    .map(({ index: { name, queryScope, fields } }) => ({
      collectionGroup: name.split('/').at(-3),
      queryScope,
      fields: fields.filter(({ fieldPath }) => fieldPath !== '__name__'),
    }))
    .filter((usedIndex) => !isIndexDeclared(usedIndex));
}
