import { Platform } from 'react-native';
import Share from 'react-native-share';

import { shareService } from './shareService';

// The user dismisses every share sheet; the library then rejects unless `failOnCancel` is false.
jest.mock('react-native-share', () => ({
  open: jest.fn(async ({ failOnCancel = true }) =>
    failOnCancel ? Promise.reject(new Error('User did not share')) : { success: false },
  ),
}));

const FILE = { fileName: 'timesheet.csv', csv: '\uFEFFStaff\r\nZoë Łukasz 陈 🙂\r\n' };

test('shareText resolves when the user dismisses the sheet', async () => {
  await shareService.shareText({ title: 'Invite', message: 'Join us' });

  expect(Share.open.mock.lastCall[0]).toMatchObject({ subject: 'Invite', message: 'Join us' });
});

test('shareCsv passes the UTF-8 bytes, with the BOM, in a data URL without a charset', async () => {
  await shareService.shareCsv(FILE);

  expect(Share.open.mock.lastCall[0]).toMatchObject({
    url: `data:text/csv;base64,${Buffer.from(FILE.csv).toString('base64')}`,
    useInternalStorage: true,
  });
});

test('shareCsv omits the extension on Android, which appends it', async () => {
  await shareService.shareCsv(FILE);

  expect(Share.open.mock.lastCall[0].filename).toBe(
    Platform.select({ ios: 'timesheet.csv', android: 'timesheet' }),
  );
});
