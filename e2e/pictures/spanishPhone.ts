import { DEMO_ACCOUNTS } from '@sfr/sample';

import { button, field, tap, tapRow } from '../phone';
import { type Browser, expectText, PHONE } from '../support/browser';

import { takePicture } from './phone';

/** The pictures of the Spanish guide, taken in the demo's Colombian company as `docs/img/es-NAME.png`. */
export const takeSpanishPictures = async (browser: Browser, url: string) => {
  const page = await browser.newPage({ ...PHONE, locale: 'es-CO' });
  const picture = (name: string) => takePicture(page, `es-${name}`);
  const openTab = (name: string) => page.getByRole('tab', { name }).click();

  await page.goto(url);
  await field(page, 'Código de acceso').fill(DEMO_ACCOUNTS.colombian.accessCode);
  await page.getByLabel('Contraseña o código único').fill(DEMO_ACCOUNTS.password);
  await tap(page, 'Ingresar');
  await tapRow(page, 'La Sabana');
  await tap(page, 'Sincronizar todo');
  await expectText(page, 'Sincronización terminada');
  await picture('synced');

  await openTab('Ruta');
  await picture('route');
  await tapRow(page, /^\d.*vencido/i);
  await picture('visit');
  await tap(page, 'Cartera');
  await picture('portfolio');
  await tap(page, 'Volver');
  await tap(page, 'No venta');
  await picture('no-sale');
  await tap(page, 'Volver');

  await tap(page, 'Cobrar');
  await picture('collect');
  await tap(page, /^Cobrar \$/);
  await tap(page, 'Emitir recibo');
  await button(page, 'Imprimir').waitFor();
  await picture('receipt');
  await tap(page, 'Listo');

  await tap(page, 'Nuevo pedido');
  for (const place of [0, 0, 1, 2, 2, 2])
    await button(page, /^Uno más de /)
      .nth(place)
      .click();
  await picture('pad');
  await tap(page, 'Ver pedido');
  await picture('order');
  await page.context().close();
};
