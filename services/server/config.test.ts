import { expect, test } from 'vitest';
import { readConfig } from './config';

test('the defaults listen on this machine only and trust no proxy', () => {
  expect(readConfig({ PORT: ' ', DATABASE_URL: '' })).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8080,
    PUBLIC_URL: 'http://127.0.0.1:8080',
    TRUST_PROXY: [],
    CORS_ORIGINS: [],
    DATABASE_URL: undefined,
  });
});

test('values are read as people type them', () => {
  expect(
    readConfig({
      UPSTREAM_MIRROR: ' http://127.0.0.1:8081/ ',
      TRUST_PROXY: '10.0.0.0/8, ::1',
      LOG_LEVEL: 'Debug',
    }),
  ).toMatchObject({
    UPSTREAM_MIRROR: 'http://127.0.0.1:8081',
    TRUST_PROXY: ['10.0.0.0/8', '::1'],
    LOG_LEVEL: 'debug',
  });
});

test.each([
  [{ PORT: 'eighty' }, 'PORT must be a number'],
  [{ PORT: '70000' }, 'PORT must be a number'],
  [{ UPSTREAM_MIRROR: 'localhost:8081' }, 'UPSTREAM_MIRROR must be a URL'],
  [{ TRUST_PROXY: 'nginx' }, 'TRUST_PROXY must be'],
  [{ DATABASE_URL: 'postgres://localhost/x' }, 'SECRET_KEY is required when DATABASE_URL is set'],
  [{ SECRET_KEY: 'short' }, 'SECRET_KEY must have 32'],
  [{ AI_BASE_URL: 'http://127.0.0.1:1/v1' }, 'AI_MODEL is required'],
])('%j names its variable', (env, message) => {
  expect(() => readConfig(env)).toThrow(message);
});

test('an error does not repeat the value, which may hold a password', () => {
  expect(() => readConfig({ DATABASE_URL: 'mysql://user:marker@localhost/x' })).toThrow(
    /^(?![^]*marker)DATABASE_URL/,
  );
});
