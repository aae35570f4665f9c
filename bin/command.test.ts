import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { join } from 'node:path';
import { PROJECT, scratchFolder } from '../test/folders';
import { serveWebBuild } from './webServer';

/** Laid out as the installed package is, with a small web build. */
const installed = scratchFolder();
const command = join(installed, 'bin', 'vertical-text-book-reader.js');
const build = join(installed, 'dist');
let server: Awaited<ReturnType<typeof serveWebBuild>>;

const runCommand = (...args: string[]) =>
  spawnSync(process.execPath, [command, ...args], { encoding: 'utf8' });

beforeAll(async () => {
  for (const name of ['bin', 'package.json'])
    cpSync(join(PROJECT, name), join(installed, name), { recursive: true });
  mkdirSync(join(build, 'assets', '@fonts'), { recursive: true });
  writeFileSync(join(build, 'index.html'), 'the app');
  writeFileSync(join(build, 'assets', 'canvaskit.2c3d.wasm'), 'skia');
  writeFileSync(join(build, 'assets', '@fonts', 'mincho.0a1b.ttf'), 'a font');
  server = await serveWebBuild({ folder: build });
});
afterAll(() => server.close());

describe('the server', () => {
  test.each([
    ['/', 'the app', 'text/html; charset=utf-8', 'no-cache'],
    ['/reader/12?entry=a.txt', 'the app', 'text/html; charset=utf-8', 'no-cache'],
    ['/assets/canvaskit.2c3d.wasm', 'skia', 'application/wasm', 'max-age=31536000, immutable'],
    ['/assets/%40fonts/mincho.0a1b.ttf', 'a font', 'font/ttf', 'max-age=31536000, immutable'],
  ])('answers %s', async (path, body, type, caching) => {
    const response = await fetch(server.url + path);
    expect(await response.text()).toBe(body);
    expect(response.headers.get('content-type')).toBe(type);
    expect(response.headers.get('cache-control')).toBe(caching);
  });

  test.each([
    '/gone.js',
    '/assets/gone',
    '/../package.json',
    '/%2e%2e%2fpackage.json',
    '/%E0%A4.js',
    '/%00.js',
  ])('has nothing at %s', async (path) => {
    // Not fetch, which would tidy the path before sending it.
    const [response] = await once(get(server.url, { path }), 'response');
    expect(response.resume().statusCode).toBe(404);
  });

  test('only reads', async () => {
    expect((await fetch(server.url, { method: 'POST' })).status).toBe(405);
  });

  test('says how to make a build that is missing', async () => {
    await expect(serveWebBuild({ folder: join(installed, 'bin') })).rejects.toThrow('npm run build:web');
  });
});

describe('the command', () => {
  test('serves the build beside it, on the loopback address that it prints', async () => {
    const child = spawn(process.execPath, [command, '--port', '0']);
    try {
      const [line] = await once(child.stdout, 'data');
      const [url] = String(line).match(/http:\/\/127\.0\.0\.1:\d+/)!;
      expect(await (await fetch(url)).text()).toBe('the app');
    } finally {
      child.kill();
    }
  });

  test('says when the port is taken', () => {
    const { port } = new URL(server.url);
    expect(runCommand('--port', port)).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`Port ${port} is in use`),
    });
  });

  test.each(['--port eighty', '--port 65536', '--port', '--host x'])('refuses %s', (args) => {
    expect(runCommand(...args.split(' '))).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Usage:'),
    });
  });
});
