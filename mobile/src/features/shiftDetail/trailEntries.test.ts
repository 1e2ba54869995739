import { listTrailEntries } from './trailEntries';

const events = [
  { id: 'out', type: 'out', serverTime: 200 },
  { id: 'in', type: 'in', serverTime: 100 },
];

function listEntryIds(notes) {
  return listTrailEntries(events, notes).map((entry) => (entry.event ?? entry.note).id);
}

it('orders a note that arrived after the clock-out last', () => {
  expect(listEntryIds([{ id: 'note', createdAt: 300, deviceTime: 150 }])).toEqual([
    'in',
    'out',
    'note',
  ]);
});

it.each([100, 200])(
  'orders notes with createdAt %i as written, between the events',
  (createdAt) => {
    const notes = [
      { id: 'second', createdAt, deviceTime: 2 },
      { id: 'first', createdAt, deviceTime: 1 },
    ];

    expect(listEntryIds(notes)).toEqual(['in', 'first', 'second', 'out']);
  },
);
