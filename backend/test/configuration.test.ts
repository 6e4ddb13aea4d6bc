import { Configuration } from '../src/configuration';

const VALID_ENVIRONMENT = {
  DATABASE_URL: 'postgres://siltline:secret@localhost:5432/siltline',
  JWT_SECRET: 'x'.repeat(32),
  STORAGE_DIRECTORY: 'storage',
  PORT: '3000',
};

it.each(Object.keys(VALID_ENVIRONMENT))('has no default for %s', (name) => {
  expect(() => new Configuration({ ...VALID_ENVIRONMENT, [name]: undefined })).toThrow(
    `${name} must`,
  );
});

it.each([
  ['DATABASE_URL', 'mysql://localhost/siltline'],
  ['JWT_SECRET', 'secret'],
  ['STORAGE_DIRECTORY', ''],
  ['PORT', 'http'],
  ['PORT', '70000'],
])('rejects %s=%s', (name, value) => {
  expect(() => new Configuration({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(`${name} must`);
});

it('trusts no proxy by default', () => {
  expect(new Configuration(VALID_ENVIRONMENT).trustedProxyCount).toBe(0);
});
