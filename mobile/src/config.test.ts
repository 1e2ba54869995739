import exampleConfig from '../config.example.json';
import { parseConfig } from './config';

test('accepts the fields of the example once they have values', () => {
  const firebase = Object.fromEntries(Object.keys(exampleConfig.firebase).map((key) => [key, key]));

  expect(parseConfig({ firebase })).toEqual({ firebase });
});

test('names the file and the field of an empty value', () => {
  expect(() => parseConfig(exampleConfig)).toThrow(/mobile\/config\.json.*firebase\.projectId/s);
});
