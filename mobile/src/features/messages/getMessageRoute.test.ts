import { getMessageRoute } from './getMessageRoute';

it.each([
  ['staff', 'shift_reminder', 'Clock'],
  ['staff', 'shift_late', 'Clock'],
  ['staff', 'clock_out_reminder', 'Clock'],
  ['staff', 'auto_clock_out', 'TimeRequest'],
  ['staff', 'shift_change', 'ShiftDetail'],
  ['admin', 'late_alert', 'ShiftDetail'],
  // A promoted worker keeps earlier messages but has no staff screens.
  ['admin', 'auto_clock_out', 'ShiftDetail'],
])('for role %s, %s opens the shift in %s', (role, topic, name) => {
  expect(getMessageRoute({ topic, shiftId: 'shift-1' }, role, true)).toEqual({
    name,
    params: { shiftId: 'shift-1' },
  });
});

it.each([
  ['admin', 'billing_alert', { name: 'Billing' }],
  ['staff', 'billing_alert', null],
  ['staff', 'announcement', null],
  ['staff', 'shift_offer', { name: 'StaffTabs', params: { screen: 'MyShiftsTab' } }],
])('for role %s, %s without a shift leads to %j', (role, topic, expected) => {
  expect(getMessageRoute({ topic, shiftId: null }, role, true)).toEqual(expected);
});

it('opens the details of a closed shift from its reminder', () => {
  const reminder = { topic: 'shift_reminder', shiftId: 'shift-1' };

  expect(getMessageRoute(reminder, 'staff', false)).toMatchObject({ name: 'ShiftDetail' });
});
