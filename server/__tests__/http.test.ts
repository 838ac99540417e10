import fs from 'node:fs';
import path from 'node:path';
import zlib from 'node:zlib';

import { buildCatalogue } from '@/services/catalogue/build';
import { catalogueSchema } from '@/types/catalogue';

import { post, startLocal, tempFolder } from './support';

const catalogue = { ...buildCatalogue(), version: '7-0123abcd' };
const SCRIPT = 'let answer = 960;\n'.repeat(200);
let url;

beforeAll(async () => {
  const webDir = tempFolder();
  fs.writeFileSync(path.join(webDir, 'index.html'), '<title>App</title>');
  fs.writeFileSync(path.join(webDir, 'main.0123abcd.js'), SCRIPT);
  url = await startLocal({ webDir, catalogue });
});

describe('the catalogue', () => {
  test.each([
    ['gzip, br', 'br'],
    ['gzip', 'gzip'],
    ['identity', null],
  ])('an app that accepts %s gets all of it', async (accepted, encoding) => {
    const response = await fetch(`${url}/catalogue?since=6-ffffffff`, {
      headers: { 'Accept-Encoding': accepted },
    });
    expect(response.headers.get('content-encoding')).toBe(encoding);
    expect(response.headers.get('cache-control')).toContain('public');
    expect(catalogueSchema.parse(await response.json())).toEqual(catalogue);
  });

  test.each([
    ['?since=7-0123abcd', 204],
    ['?since=12-0123abcd', 204],
    ['?since=rubbish', 200],
    ['', 200],
  ])('asking with "%s" is answered %i', async (query, status) => {
    const response = await fetch(`${url}/catalogue${query}`, { method: 'HEAD' });
    expect(response.status).toBe(status);
  });

  test('a cache that holds it is not sent it again', async () => {
    const { headers } = await fetch(`${url}/catalogue`, { method: 'HEAD' });
    const again = await fetch(`${url}/catalogue`, {
      headers: { 'If-None-Match': headers.get('etag'), 'Cache-Control': 'max-age=0' },
    });
    expect(again.status).toBe(304);
  });
});

describe('the web build', () => {
  test('the page is checked each time, and a hashed file is packed and kept', async () => {
    expect((await fetch(url)).headers.get('cache-control')).toBe('no-cache');
    const script = await fetch(`${url}/main.0123abcd.js`);
    expect(script.headers.get('cache-control')).toContain('immutable');
    expect(script.headers.get('content-encoding')).toMatch(/gzip|br/);
    expect(await script.text()).toBe(SCRIPT);
  });

  test('30 visitors share one compression', async () => {
    const packed = jest.spyOn(zlib, 'gzip');
    const webDir = tempFolder();
    fs.writeFileSync(path.join(webDir, 'main.0123abcd.js'), SCRIPT);
    const script = `${await startLocal({ webDir, catalogue })}/main.0123abcd.js`;
    const visit = async () =>
      (await fetch(script, { headers: { 'Accept-Encoding': 'gzip' } })).text();
    expect(await Promise.all(Array.from({ length: 30 }, visit))).toEqual(
      Array(30).fill(SCRIPT)
    );
    expect(packed).toHaveBeenCalledTimes(1);
    packed.mockRestore();
  });

  test.each(['gone.0123abcd.js', '..%2Fmain.0123abcd.js'])(
    '%s is not found',
    async (name) => {
      expect((await fetch(`${url}/${name}`)).status).toBe(404);
    }
  );

  test('the local page may reach no other host, and stays on http', async () => {
    const { headers } = await fetch(url);
    const policy = headers.get('content-security-policy');
    expect(policy).toContain("script-src 'self' 'wasm-unsafe-eval';");
    expect(policy).not.toMatch(/https|upgrade-insecure-requests/);
    expect(headers.has('strict-transport-security')).toBe(false);
  });
});

describe('a bad request', () => {
  test.each([
    ['oversized', JSON.stringify({ idToken: 'x'.repeat(20_000) }), 413],
    ['deeply nested', `{"idToken":${'['.repeat(8000)}${']'.repeat(8000)}}`, 400],
    ['cut off', '{"idToken":"private', 400],
    ['of the wrong shape', '{"idToken":["private"]}', 400],
  ])('that is %s gets a JSON error, and is not logged', async (_name, body, status) => {
    const log = jest.spyOn(console, 'error');
    const answer = await post(`${url}/auth/google`, body);
    expect(answer).toMatchObject({ status, body: { error: expect.any(String) } });
    expect(answer.body.error).not.toContain('private');
    expect(log).not.toHaveBeenCalled();
  });

  test('for an unknown address gets a JSON error', async () => {
    expect(await post(`${url}/nothing`)).toMatchObject({
      status: 404,
      body: { error: 'There is nothing here.' },
    });
  });
});
