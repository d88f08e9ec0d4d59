// Installs the release as a company would, in an empty folder, and runs the main job on it.
// Without an argument it packs this checkout; otherwise it installs what is named, such as a git+file:// address.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT } from './lib/run.mjs';

const folder = mkdtempSync(path.join(tmpdir(), 'sfr-package-'));
const inFolder = { cwd: folder, env: { ...process.env, SFR_DATA: path.join(folder, 'data'), DATABASE_URL: '' } };
const output = (command, args, options = inFolder) =>
  execFileSync(command, args, { ...options, encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] });
const sfr = (...args) => JSON.parse(output('npx', ['--no', 'sfr', ...args, '--json']));

const pack = () => {
  output('npm', ['pack', '--loglevel', 'warn', '--pack-destination', folder], { cwd: ROOT });
  return `./${readdirSync(folder).find((file) => file.endsWith('.tgz'))}`;
};

const startDemo = () => {
  const demo = spawn(path.join(folder, 'node_modules/.bin/sfr'), ['demo', '--port', '0'], inFolder);
  process.on('exit', () => demo.kill());
  demo.stderr.pipe(process.stderr);
  return new Promise((resolve, reject) => {
    let printed = '';
    demo.on('exit', () => reject(new Error(`The demo stopped:\n${printed}`)));
    demo.stdout.on('data', (chunk) => {
      printed += chunk;
      const [, url, accessCode, secret] = /(http:\S+)\/\s+access code (\S+), password (\S+)/.exec(printed) ?? [];
      if (url) resolve({ url, accessCode, secret });
    });
  });
};

const checkPage = async (address) => {
  const [, script] = /<script[^>]* src="([^"]+)"/.exec(await (await fetch(address)).text());
  assert.match((await fetch(new URL(script, address))).headers.get('content-type'), /javascript/);
};

const takeOrder = async ({ url, accessCode, secret }) => {
  const call = async (route, headers, body) => {
    const request = { method: body ? 'POST' : 'GET', body: JSON.stringify(body) };
    return (
      await fetch(url + route, { ...request, headers: { 'Content-Type': 'application/json', ...headers } })
    ).json();
  };
  const { token } = await call('/auth/login', {}, { accessCode, secret });
  const headers = { Authorization: `Bearer ${token}`, 'X-Company-Id': 'costa' };
  const { customers, products } = await call('/companies/costa/master', headers);

  const line = { id: '1', productId: products[0].id, qty: 3, unitPrice: 10, discountPct: 0, lineTotal: 30 };
  const order = { id: randomUUID(), number: 'S01-1', customerId: customers[0].id, createdAt: new Date().toISOString() };
  const orders = [{ ...order, lines: [line], subtotal: 30, tax: 3, total: 33 }];
  assert.equal((await call('/companies/costa/orders', headers, { orders })).results[0].status, 'accepted');
  return order.id;
};

process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
const source = process.argv[2] ?? pack();
writeFileSync(
  path.join(folder, 'package.json'),
  JSON.stringify({ allowScripts: { bcrypt: true, 'better-sqlite3': true } }),
);
output('npm', ['install', source]);
for (const tool of ['expo', 'react-native', 'webpack', 'typescript', 'esbuild']) {
  assert.equal(existsSync(path.join(folder, 'node_modules', tool)), false, `The package pulls in ${tool}`);
}

const demo = await startDemo();
await checkPage(`${demo.url}/`);
await checkPage(`${demo.url}/desk/`);
const orderId = await takeOrder(demo);
const { orders, total, files } = sfr('export', 'orders', '--company', 'costa', '--out', 'out');
assert.deepEqual({ orders, total }, { orders: 1, total: 33 });
assert.ok(readFileSync(path.resolve(folder, files[0]), 'utf8').includes(orderId));

console.log(`The package installs, takes an order and exports it on Node ${process.version}.`);
process.exit();
