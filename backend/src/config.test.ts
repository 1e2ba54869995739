import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parseEnv } from 'node:util';

import { parseConfig } from './config';

const environment = {
  ...parseEnv(readFileSync(path.join(__dirname, '../.env.example'), 'utf8')),
  SMTP_URL: 'smtps://user:password@smtp.example.com:465',
};

it('accepts .env.example with the SMTP_URL secret', () => {
  expect(parseConfig(environment)).toMatchObject({
    ANDROID_CERTIFICATE_FINGERPRINTS: ['AA:BB:CC'],
  });
});

it('removes the trailing slash of LINK_BASE_URL', () => {
  const config = parseConfig({ ...environment, LINK_BASE_URL: 'https://links.example.com/' });

  expect(config.LINK_BASE_URL).toBe('https://links.example.com');
});

it.each(Object.keys(environment))('names a missing %s', (name) => {
  expect(() => parseConfig({ ...environment, [name]: undefined })).toThrow(name);
});
