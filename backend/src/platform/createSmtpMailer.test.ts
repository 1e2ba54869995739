import { delay, range } from 'es-toolkit';
import { createTransport } from 'nodemailer';

import { createSmtpMailer } from './createSmtpMailer';

jest.mock('nodemailer', () => ({ createTransport: jest.fn() }));
afterEach(() => jest.useRealTimers());

it('rejects without sending an email that waits more than 3 s for a connection', async () => {
  jest.useFakeTimers();
  const sendMail = jest.fn(() => delay(2000));
  createTransport.mockReturnValue({ sendMail });
  const mailer = createSmtpMailer('smtp://smtp.example.com', 'hello@example.com');

  const results = Promise.allSettled(range(11).map(() => mailer.send({ to: 'sam@example.com' })));
  await jest.runAllTimersAsync();

  expect((await results).map(({ status }) => status)).toEqual([
    ...Array(10).fill('fulfilled'),
    'rejected',
  ]);
  expect(sendMail).toHaveBeenCalledTimes(10);
});
