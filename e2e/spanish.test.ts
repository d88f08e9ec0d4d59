import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { addDays, localDay } from '@sfr/domain';
import { DEMO_ACCOUNTS } from '@sfr/sample';
import type { Page } from 'playwright-core';

import { choose, dialog, expectFigure, expectScreen, field, row, search, tap, tapRow, typeOnKeypad } from './phone';
import { fitCamera } from './phone/camera';
import { importFiles } from './phone/twoCompanies';
import { DESK, expectText, SMALL_PHONE } from './support/browser';
import { choose as pick } from './support/desk';
import { englishIn } from './support/english';
import { cutOffTexts, fitTextScale, scaleText, textOf } from './support/layout';
import { describeInBrowser, withProductAndBrowser } from './support/suite';

const LARGEST_TEXT = 1.6;
const A4 = { viewport: { width: 700, height: 1000 } };

const daysAgo = (count: number) => addDays(localDay(new Date()), -count);

// Small enough that every expected figure can be worked out by hand.
const FILES = {
  customers: `code,name,seller,credit_limit,tax_id,phone,address,terms_days
    K1,Supermercado La Gran Economía,S01,50000000,900123456-8,3105550101,Carrera 68 # 40-15,30
    K2,Mayorista del Altiplano,S01,,900654321-1,,,30
    K3,Tienda Doña Inés,S01,,,,,0`,
  products: `code,name,stock,price,tax_pct,case_qty
    Z0,Bulto de arroz 50 kg,500,185000,0,
    Z5,Bulto de café 12 kg,500,412500,5,
    Z19,Bidón de aceite 20 L,30,96350,19,4`,
  routes: ['seller,customer,date,extra', ...['K1', 'K2', 'K3'].map((code) => `S01,${code},${daysAgo(0)},yes`)].join(
    '\n',
  ),
};

const BOOKS = `Cliente;Número;Vencimiento;Saldo;Pedido
K2;FV-9004;${daysAgo(70)};1.234.567.890;
K2;FV-9005;${daysAgo(-5)};2.345.678.901;
K1;FV-9003;${daysAgo(-3)};10.500.000;`;

describeInBrowser('a Colombian distributor, in Spanish', () => {
  const running = withProductAndBrowser();
  const problems: string[] = [];
  const awaited = new Set();
  let phone: Page;
  let desk: Page;
  let paper: Page;

  const note = (name: string, fault: string, texts: string[]) =>
    problems.push(...texts.map((text) => `${name}, ${fault}: ${text}`));

  const read = async (name: string, page: Page) => {
    note(name, 'English', englishIn(await textOf(page)));
    note(name, 'cut off', await cutOffTexts(page));
  };

  /** Waits for a text of the phone's next screen, and reads that screen at the usual and the largest text size. */
  const see = async (text: string | RegExp) => {
    await expectText(phone, text);
    await read(String(text), phone);
    await scaleText(phone, LARGEST_TEXT);
    note(String(text), 'cut off in large text', await cutOffTexts(phone));
    await scaleText(phone, 1);
  };

  const seeOnDesk = async (text: string | RegExp) => {
    await expectText(desk, text);
    while (awaited.size > 0) await desk.waitForTimeout(20);
    await desk.waitForFunction(() => !document.querySelector('[role=progressbar]:not([aria-valuenow])'));
    await read(String(text), desk);
  };

  const print = async (title: string) => {
    await tap(phone, 'Imprimir');
    const printed = phone.frameLocator('#print-frame').locator('html', { hasText: title });
    await paper.setContent(`<!doctype html>${await printed.evaluate(({ outerHTML }) => outerHTML)}`);
    await read(title, paper);
    return paper.innerText('body');
  };

  const back = () => tap(phone, 'Volver');
  const openTab = (name: string, page = phone) => page.getByRole('tab', { name }).first().click();
  const sync = async () => {
    await openTab('Sincronizar');
    await tap(phone, 'Sincronizar todo');
    await see('Sincronización terminada');
  };
  const pages = () => desk.getByRole('navigation', { name: 'Páginas' });
  const goTo = (name: string) => pages().getByRole('link', { name, exact: true }).click();
  const openRow = (name: string) => desk.getByRole('gridcell', { name, exact: true }).first().click();
  const submit = async (name: string) => {
    await tap(dialog(desk), name);
    await dialog(desk).waitFor({ state: 'hidden' });
  };
  const download = async (name: RegExp) => {
    const [file] = await Promise.all([desk.waitForEvent('download'), tap(desk, name)]);
    return readFileSync(await file.path(), 'utf8');
  };

  beforeAll(async () => {
    const { browser, product } = running;
    const books = path.join(product.folder, 'cartera.csv');
    writeFileSync(books, `${BOOKS}\nK1;FV-9001;${daysAgo(100)};12.345.678;\nK1;FV-9002;${daysAgo(45)};23.456.789;`);
    importFiles(product, 'sabana', FILES);
    product.sfr('import', 'portfolio', books, '--force', '--company', 'sabana');
    product.sfr('seller', 'add', 'S02', '--name', 'Vendedor zona 2', '--company', 'sabana');
    phone = await browser.newPage({ ...SMALL_PHONE, locale: 'es-CO', permissions: ['camera'] });
    desk = await browser.newPage({ ...DESK, locale: 'es-CO' });
    paper = await browser.newPage(A4);
    desk.on('request', (request) => awaited.add(request));
    desk.on('response', (response) => awaited.delete(response.request()));
    desk.on('requestfailed', (request) => awaited.delete(request));
    desk.on('load', () => awaited.clear());
  });
  afterEach(() => expect([...problems.splice(0), ...running.browser.complaints.splice(0)]).toEqual([]));

  test('the checks find English, an ellipsis, a broken figure and text off the screen', async () => {
    await paper.setContent(`<!doctype html><p>Books of 6 ene 2027</p><button aria-label="Close modal">Cerrar</button>
      <p style="width: 3em; overflow: hidden; white-space: nowrap">Guardar borrador</p>
      <p style="width: 3em; overflow-wrap: anywhere">$12.345.678</p><p style="position: absolute; left: 690px">Saldo</p>`);
    expect(englishIn(await textOf(paper))).toEqual(['Books of 6 ene 2027', 'Close modal']);
    expect(await cutOffTexts(paper)).toEqual(['Guardar borrador', '$12.345.678', 'Saldo']);
  });

  test('a seller signs in, reads a debt, and takes a dispute, a payment and a promise', async () => {
    await fitCamera(phone);
    await fitTextScale(phone);
    await phone.goto(running.product.url);
    await tap(phone, 'Ingresar');
    await see('Escriba su código de acceso');
    await field(phone, 'Código de acceso').fill(DEMO_ACCOUNTS.colombian.accessCode);
    await phone.getByLabel(/^Contraseña/).fill(DEMO_ACCOUNTS.password);
    await tap(phone, 'Ingresar');
    await see('Elija una empresa');
    await tapRow(phone, 'La Sabana');
    await see('Sin datos maestros');
    await sync();
    await openTab('Ruta');
    await tapRow(phone, 'Gran Economía');
    await see('En la ruta de hoy');
    await tap(phone, 'Cartera');
    await see('3 documentos');
    expect(await print('Estado de cuenta')).toMatch(/Saldo total\s\$\s46\.302\.467\s+Vencido\s\$\s35\.802\.467/);
    await tapRow(phone, 'FV-9003');
    await see('Reclamar');
    await tap(phone, 'Reclamar');
    await choose(phone, 'Precio o descuento');
    await see('Reclamo de FV-9003');
    await tap(phone, 'Guardar reclamo');
    await choose(phone, 'Abonos recientes');
    await see('No hay abonos recientes');
    await back();

    await tap(phone, 'Cobrar');
    await typeOnKeypad(phone, 20_000_000);
    await see('Se aplica a FV-9001, FV-9002');
    await choose(phone, 'Facturas');
    await see('Primero se paga la más vencida');
    await tap(phone, /^Cobrar \$/);
    await see('¿Recibió $ 20.000.000?');
    await tap(phone, 'Emitir recibo');
    await see('Sin enviar');
    expect(await print('Recibo de caja')).toMatch(/FV-9001\s+\$\s12\.345\.678.*FV-9002\s+\$\s7\.654\.322/s);
    await tap(phone, 'Anular');
    await see('Anular $ 20.000.000');
    await back();
    await tap(phone, 'Listo');
    await tap(phone, 'Promesa de pago');
    await see('Estará en su ruta');
    await tap(phone, 'Guardar promesa');
    await see('Prometió $ 15.802.467');
  });

  test('takes an order at three tax rates', async () => {
    await tap(phone, 'Nuevo pedido');
    await see('Aún no hay nada pedido');
    for (const [name, qty] of Object.entries({ 'Bulto de arroz': 40, 'Bulto de café': 20, 'Bidón de aceite': 33 })) {
      await search(phone, 'Buscar productos', name);
      await tapRow(phone, name);
      await typeOnKeypad(phone, qty);
      if (qty === 20) await see('$ 8.250.000');
      await tap(phone, 'Agregar al pedido');
    }
    await tap(phone, /^Cantidad de Bidón/);
    await see('8 cajas + 1');
    await tap(phone, 'Ver pedido');
    await see('Cupo con este pedido');
    await tap(phone, 'Nota y entrega');
    await see('Sin fecha');
    await back();
    await tap(phone, 'Escanear un código');
    await see('Ponga el código dentro del recuadro');
    await tap(phone, 'Listo');
    await tap(phone, 'Confirmar');
    await see('Antes de confirmar');
    await tap(phone, 'Confirmar igual');
    await see('Guardado en este teléfono');
    expect(await print('No es una factura')).toMatch(/\$\s412\.500.*\$\s604\.115\s+Total\s+\$\s19\.846\.165/s);
    await tap(phone, 'Listo');
  });

  test('records a complaint, closes the day and looks through every tab', async () => {
    await tapRow(phone, 'Doña Inés');
    await tap(phone, 'No venta');
    await see('Tiene existencias');
    await tapRow(phone, 'Inconforme');
    await field(phone, 'Nota').fill('Llegaron dos cajas mojadas');
    await see('La oficina lo recibe como tarea');
    await tap(phone, 'Guardar no venta');
    await see('Deshacer');
    await tapRow(phone, 'Doña Inés');
    await see('Cambiar motivo');
    await tapRow(phone, 'Historial');
    await see('0 pedidos, 1 no venta');
    await back();
    await tapRow(phone, 'Editar cliente');
    await see('Nombre comercial');
    await back();
    await back();
    await tap(phone, 'Ver el mapa');
    await see('El norte está arriba');
    await tap(phone, 'Ver la lista');
    await tap(phone, 'Dinero por entregar');
    await see('Efectivo (1)');
    expect(await print('Entregado por')).toMatch(/Total\s+\$\s20\.000\.000/);
    await back();
    await tapRow(phone, 'Cerrar el día');
    await see('Toque una parada');
    await back();
    await tapRow(phone, /^Pedidos, /);
    await see('3 líneas');
    await back();

    await openTab('Clientes');
    await see('Nuevo cliente');
    await choose(phone, 'Cartera');
    await see('$ 3.580.246.791');
    await tapRow(phone, 'Altiplano');
    await see('2 documentos');
    await back();
    await openTab('Productos');
    await see('en el catálogo');
    await tapRow(phone, 'Aceite de girasol');
    await see('Precio sin impuesto');
    await back();
    await openTab('Informes');
    await see('Resumen diario de visitas');
    expect(await print('Ventas por producto')).toContain('19.846.165');
    await tap(phone, 'Compartir');
    await see('Compartir como CSV');
    await tap(phone, 'Cancelar');
    await openTab('Sincronizar');
    await see('1 pedido por enviar');
    await tap(phone, 'Ajustes');
    await see('Este teléfono');
    for (const [link, shown] of [
      ['Depurar pedidos', 'La oficina conserva estos pedidos'],
      ['Cambiar contraseña', 'Use al menos'],
    ] as const) {
      await tapRow(phone, link);
      await see(shown);
      await back();
    }
    await tapRow(phone, 'Restablecer datos');
    await see('Aún no se puede restablecer');
    await tap(phone, 'Ir a Sincronizar');
    await sync();
  });

  test('the office reads every page', async () => {
    await desk.goto(`${running.product.url}/desk/`);
    await seeOnDesk('Ingresar al escritorio');
    await desk.getByLabel('Correo').fill(DEMO_ACCOUNTS.colombian.deskEmail);
    await desk.getByLabel('Contraseña o código').fill(DEMO_ACCOUNTS.password);
    await tap(desk, 'Ingresar');
    await expectText(desk.getByRole('group', { name: 'Vendido hoy' }), '$ 19.846.165');

    const links = await pages().getByRole('link').all();
    expect(links.length).toBeGreaterThanOrEqual(20);
    for (const link of links) {
      await link.click();
      await link.and(desk.locator('[aria-current=page]')).waitFor();
      const title = await link.innerText();
      await seeOnDesk(title);
      const views = title === 'Rutas' ? [] : await desk.getByRole('main').getByRole('tab').all();
      for (const view of views.slice(1)) {
        await view.click();
        await seeOnDesk(await view.innerText());
      }
    }
  });

  test('answers the seller, counts the cash and rearranges the routes', async () => {
    await goTo('Tareas');
    await desk.getByRole('listitem').filter({ hasText: 'mojadas' }).getByRole('button').click();
    await desk.getByLabel('Respuesta para el vendedor').fill('Las cambiamos el viernes');
    await seeOnDesk('Enviar la respuesta');
    await submit('Enviar la respuesta');

    await goTo('Recaudos');
    await tap(desk.getByRole('row', { name: '20.000.000' }), 'Registrar entrega');
    await dialog(desk).getByLabel('Efectivo').fill('20.000.000');
    await seeOnDesk('Cuadra');
    await submit('Registrar entrega');
    await openTab('Reclamos', desk);
    await openRow('FV-9003');
    await dialog(desk).getByLabel('Respuesta').fill('El precio es el de lista');
    await seeOnDesk('Su saldo era $ 10.500.000');
    await submit('Enviar la respuesta');

    await goTo('Reemplazos');
    await tap(desk, 'Día libre');
    await pick(desk, 'Vendedor ausente', 'Todos');
    await desk.getByLabel('Primer día').fill(daysAgo(-2));
    await seeOnDesk('Dar un día libre');
    await submit('Guardar');
    await tap(desk, 'Traspasar');
    await pick(desk, 'Del vendedor', /S01/);
    await pick(desk, 'Al vendedor', /S02/);
    await seeOnDesk('Traspasar rutas definitivamente');
    await submit('Cancelar');
    await seeOnDesk('Hoy y próximos días');
    await expectText(desk.getByRole('row', { name: 'Todos (festivo)' }), 'Nadie: día libre');
  });

  test('exports the day and loads the new books, and the phone then shows the same figures', async () => {
    await goTo('Pedidos');
    await desk.getByRole('gridcell', { name: 'Gran Economía' }).click();
    await seeOnDesk('Impuesto 19% $ 604.115');
    await submit('Cerrar');
    await goTo('Exportar');
    const lines = (await download(/^Exportar \d+ pedidos/)).split('\r\n').filter((line) => line.includes(',K1,'));
    expect(lines.map((line) => line.split(',').slice(-4, -1).join())).toEqual([
      '7400000.00,0.00,7400000.00',
      '8250000.00,412500.00,8662500.00',
      '3179550.00,604115.00,3783665.00',
    ]);
    await desk.getByText('Abrir el lote').click();
    await seeOnDesk('Para la bodega');
    await desk.goto(`${running.product.url}/desk/export?kind=payments`);
    expect(await download(/^Exportar \d+ pago/)).toMatch(/FV-9001,12345678\.00.*FV-9002,7654322\.00/s);

    const document = lines[0]!.split(',')[0];
    const books = `${BOOKS}\nK1;FV-9002;${daysAgo(45)};15.802.467;\nK1;FV-9007;${daysAgo(-30)};19.846.165;${document}`;
    await desk.goto(`${running.product.url}/desk/imports?kind=portfolio`);
    await desk.setInputFiles('[type=file]', { name: 'cartera.csv', mimeType: 'text/csv', buffer: Buffer.from(books) });
    await seeOnDesk('5 filas leídas');
    await tap(desk, 'Importar');
    await seeOnDesk('Importación terminada');
    await goTo('Conciliación');
    await expectText(desk.getByRole('row', { name: /^Facturado 1 / }), '$ 19.846.165');
    await goTo('Cartera por edades');
    await expectText(desk.getByRole('row', { name: 'Gran Economía' }), '$ 46.148.632');

    await sync();
    await openTab('Ruta');
    await tapRow(phone, 'Gran Economía');
    await expectFigure(phone, 'Saldo total', '$ 46.148.632');
    await expectFigure(phone, 'Cupo disponible', '$ 3.851.368');
    await row(phone, /Contabilizado \$\s20\.000\.000/).waitFor();
    await see('El precio es el de lista');
    await back();
    await tapRow(phone, 'Doña Inés');
    await see('Las cambiamos el viernes');
    await back();
  });

  test('numbers are saved as the office typed them, and it is asked about one that could be either', async () => {
    const edit = async (kind: string, code: string, label: string, typed: string) => {
      await desk.goto(`${running.product.url}/desk/data/${kind}`);
      await desk.getByLabel('Buscar').fill(code);
      await openRow(code);
      await dialog(desk).getByLabel(label, { exact: true }).fill(typed);
      await tap(desk, 'Guardar');
    };
    const saved = async (kind: string, code: string) => {
      await dialog(desk).waitFor({ state: 'hidden' });
      const address = `${running.product.url}/office/companies/sabana/data/${kind}?search=${code}`;
      return (await (await desk.request.get(address)).json()).rows[0];
    };

    await edit('customers', 'K3', 'Cupo de crédito', '1.500.000');
    expect(await saved('customers', 'K3')).toMatchObject({ credit_limit: 1_500_000 });
    await edit('products', 'Z0', 'Precio', '4,75');
    expect(await saved('products', 'Z0')).toMatchObject({ price: 4.75 });
    await edit('products', 'Z5', 'Precio', '1.500');
    await seeOnDesk('¿Cuál quiso decir?');
  });

  test('each Settings changes the language, which then outlives a restart', async () => {
    await tap(phone, 'Ajustes');
    await tapRow(phone, 'Idioma');
    await see('El mismo del teléfono');
    await choose(phone, 'English');
    await expectScreen(phone, 'Settings');
    await phone.reload();
    await expectScreen(phone, 'Route');

    await desk.goto(`${running.product.url}/desk/settings`);
    await pick(desk, /^Idioma( El del navegador)?$/, 'English');
    await desk.getByRole('heading', { name: 'Settings' }).waitFor();
    await desk.reload();
    await desk.getByRole('heading', { name: 'Settings' }).waitFor();
  });
});
