import { buildPushPayload } from './pushPayload';

it('truncates a long body between code points', () => {
  expect(buildPushPayload({ body: '😀'.repeat(1000) }).body).toBe(`${'😀'.repeat(500)}…`);
});
