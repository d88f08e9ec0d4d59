import Koa from 'koa';
import supertest from 'supertest';

import { sendDownload } from './sendDownload';

test("a download's name cannot leave its header or name a path", async () => {
  const name = '../año "1"\r\nSet-Cookie: a\u202e\ud800.csv';
  const app = new Koa().use((ctx) => sendDownload(ctx, { name, mediaType: 'text/csv', content: 'a,b' }));
  const { headers } = await supertest(app.callback()).get('/').expect(200, 'a,b');

  const sent = decodeURIComponent(headers['content-disposition']!.split("UTF-8''")[1]!);
  expect(sent).toBe('.._año _1___Set-Cookie_ a_\uFFFD.csv');
  expect(headers).not.toHaveProperty('set-cookie');
});
