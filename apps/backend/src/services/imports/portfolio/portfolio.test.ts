import { createWorld, type World } from '../../../../test/createWorld';
import { importerOf, portfolioBytes, portfolioFile } from '../../../../test/importing';
import { updateProfile } from '../../profile/profile';

const HEADINGS = 'customer,number,due_date,balance';

let world: World;
let importer: ReturnType<typeof importerOf>;

beforeEach(async () => {
  world = await createWorld();
  importer = importerOf(world);
  await importer.load('customers', portfolioBytes('customers'));
});

const load = (lines: string[], options = {}) => importer.load('portfolio', [HEADINGS, ...lines], options);
const sfrImport = (lines: string[], ...args: string[]) =>
  importer.sfrImport('portfolio', [HEADINGS, ...lines], ...args);
const owed = async () => (await importer.records('portfolio')).map(({ customer, balance }) => `${customer} ${balance}`);
const undo = () => world.sfr('undo-portfolio', '--company', 'acme');
const ageing = async (asOf: string) =>
  (await world.sfr('report', 'ageing', '--company', 'acme', '--as-of', asOf, '--json')).json.totals;

test('an invoice repeated on each of its lines needs confirming, whatever the total says', async () => {
  const lines = ['007,A,2026-11-01,50', '007,A,2026-11-01,50', '007,B,2026-11-01,9', '007,B,2026-12-01,9'];
  await expect(load([...lines, 'Total,,,118'])).rejects.toThrow('for 1 document: A of 007.');
  await load(lines, { repeats: 'once' });
  expect(await owed()).toEqual(['007 50', '007 9', '007 9']);
});

test.each([
  [HEADINGS, 'C2,1,2027-01-01,$5.00', 'C2,2,2027-01-01,€5.00'],
  [HEADINGS, 'C2,1,2027-01-01,5.00', 'C2,2,2027-01-01,5.00 EUR'],
  ['customer,due_date,Balance (EUR)', 'C2,2027-01-01,5'],
  [`${HEADINGS},Moneda`, 'C2,1,2027-01-01,5,$', 'C2,2,2027-01-01,5,Euros'],
])('a balance in another currency is refused: %s', async (...lines) => {
  const { details } = await importer.load('portfolio', lines).catch((refusal) => refusal);
  expect(details.problems).toMatchObject([{ row: lines.length, why: { params: { currency: 'EUR', ours: 'USD' } } }]);
});

test('the command says which headings it did not read', async () => {
  const lines = ['customer,date,Pay by,balance', '007,2026-11-01,2026-12-01,50'];
  expect((await importer.sfrImport('portfolio', lines)).stderr).toMatch(/Not read: Pay by\..*due_date/);
  expect((await importer.sfrImport('portfolio', lines, '--map', 'due_date=Pay by')).stderr).toBe('');
});

test.each(['clean', 'semicolons-1252', 'ageing-report', 'grouped-by-customer'])(
  '%s.csv gives the same four documents',
  async (name) => {
    const { json } = await importer.sfrImport('portfolio', portfolioFile(name));
    expect(json).toEqual({ rows: 4, added: 4, changed: 0, removed: 0 });

    const documents = (await importer.records('portfolio')).map((document) =>
      ['customer', 'number', 'kind', 'issue_date', 'due_date', 'balance'].map((column) => document[column]).join(' '),
    );
    expect(documents.sort()).toEqual([
      '007 00123 invoice 2026-10-14 2026-11-13 1250.5',
      '007 CN-9 credit_note 2026-12-02 2026-12-02 -200',
      'C2 00124 invoice 2026-12-20 2027-01-19 80',
      'C3 00098 invoice 2026-08-03 2026-09-02 351.04',
    ]);
    const totals = { notDue: 80, buckets: [0, 1250.5, 0, 351.04], credits: -200, total: 1481.54 };
    expect(await ageing('2027-01-06')).toMatchObject(totals);
  },
);

test('ambiguous dates are refused until their order is given', async () => {
  const refused = await importer.sfrImport('portfolio', portfolioFile('ambiguous-dates'));
  expect(refused).toMatchObject({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringMatching(/Row 2.*03\/04\/2026[^]*--date-order/),
  });

  await importer.sfrImport('portfolio', portfolioFile('ambiguous-dates'), '--date-order', 'dmy');
  expect(await importer.records('portfolio')).toMatchObject([{ issue_date: '2026-04-03', due_date: '2026-04-05' }]);
});

test('instalments stay apart, settled documents go, and a document needs a date', async () => {
  await load(['C2,1,2027-01-01,10', 'C2,1,2027-02-01,10', 'C2,1,2027-02-01,10', 'C2,2,2027-01-01,0'], {
    repeats: 'each',
  });
  expect(await owed()).toEqual(['C2 10', 'C2 10', 'C2 10']);
  await expect(load(['C2,1,2027-01-01,10', 'C2,2,,10'])).rejects.toThrow(/Row 3.*Give an issue date or a due date/);
});

describe('accounts', () => {
  test('are found by code, tax ID or name, however written', async () => {
    const accounts = ['c2', '900.100.200 1', 'CAFE  PENA', 'Norte Sur & Co.', 'C2 - Total Foods', 'Café Peña (007)'];
    await load(accounts.map((account) => `${account},1,2027-01-01,1`));
    expect(await owed()).toEqual(['C2 1', '007 1', '007 1', 'C3 1', 'C2 1', '007 1']);
  });

  test('an unknown or ambiguous one is named by its row, and nothing changes', async () => {
    await load(['C2,1,2027-01-01,1']);
    await importer.load('customers', ['code,name', 'C4,Total Foods']);
    const { exitCode, stderr } = await sfrImport([
      'C3,1,2027-01-01,1',
      'Total Foods,2,2027-01-01,2',
      'Nobody,3,2027-01-01,3',
    ]);
    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/Row 3, customer, "Total Foods": This could be any of C2, C4[^]*Row 4[^]*--match/);
    expect(await owed()).toEqual(['C2 1']);
  });

  test('go by tax ID before name, and each branch keeps its own debts', async () => {
    await importer.load('customers', ['code,name,tax_id,branch', 'N0,Chain,800200300-4,0', 'N1,Chain,800200300-4,1']);
    const file = (...lines) => ['NIT,Sucursal,Cliente,Vence,Saldo', ...lines.map((line) => `${line},2027-01-01,1`)];
    await importer.load('portfolio', file('900.100.200,,Total Foods', '800200300,01,Chain', '800.200.300-4,0,Chain'));
    expect(await owed()).toEqual(['007 1', 'N1 1', 'N0 1']);

    const refusal = await importer
      .load('portfolio', file('800200300,2,Chain', '800200300,,Chain', '555666777,,Total Foods'))
      .catch((error) => error);
    expect(refusal.details.portfolio.accounts.map(({ account, state }) => `${account}: ${state}`)).toEqual([
      'Chain / 2: unknown',
      'Chain: ambiguous',
      'Total Foods: unknown',
    ]);

    const withNew = file('800200300,2,Chain', '800200300,1,Chain');
    await importer.load('portfolio', withNew, { accounts: [{ account: 'Chain / 2', action: 'create' }] });
    expect(await importer.load('portfolio', withNew)).toMatchObject({ added: 0 });
    expect(await owed()).toEqual(['800200300-2 1', 'N1 1']);
  });

  test('can be parked, and stay on Home until they are settled', async () => {
    const desk = await world.desk();
    const home = async () => (await desk.get('/overview')).body;
    const lines = ['C2,1,2027-01-01,1', 'Newcomer,2,2027-01-01,20', 'Staff loans,3,2027-01-01,4.5'];

    await sfrImport(lines, '--dry-run');
    expect((await home()).refusedImports).toEqual([]);
    await sfrImport(lines);
    const refused = { kind: 'portfolio', source: 'import.csv', refusal: expect.anything(), canUndo: false };
    expect((await home()).refusedImports).toMatchObject([refused]);

    expect(await sfrImport(lines, '--park-unknown')).toMatchObject({
      exitCode: 0,
      stderr: expect.stringContaining('Newcomer (20.00)'),
    });
    expect(await owed()).toEqual(['C2 1']);
    expect(await home()).toMatchObject({ refusedImports: [], parked: { accounts: 2, total: 24.5 } });
    expect((await desk.get('/imports')).body.rows.slice(0, 2)).toMatchObject([{ refusal: null }, refused]);

    const accounts = [
      { account: 'Staff loans', action: 'ignore' },
      { account: 'Newcomer', action: 'match', customer: 'C3' },
    ];
    await desk.put('/portfolio-accounts', { accounts }).expect(204);
    expect((await home()).parked).toEqual({ accounts: 1, total: 20 });
    await sfrImport(lines, '--park-unknown');
    expect((await home()).parked).toEqual({ accounts: 0, total: 0 });
    await undo();
    expect((await home()).parked).toEqual({ accounts: 1, total: 20 });
  });

  test('can be matched, created or ignored, and the choice is remembered', async () => {
    const lines = ['TF Ltd,1,2027-01-01,1', 'Newcomer,2,2027-01-01,2', 'Staff loans,3,2027-01-01,4.5'];
    const { stderr } = await sfrImport(
      lines,
      '--match',
      'TF Ltd=C2',
      '--create',
      'Newcomer',
      '--ignore',
      'Staff loans',
    );
    expect(stderr).toContain('Staff loans (4.50)');

    const again = await load([...lines, 'tf ltd.,4,2027-01-01,8']);
    expect(again.portfolio).toMatchObject({ totalRead: 15.5, ignored: 4.5, total: 11, previousTotal: 3 });
    expect(await owed()).toEqual(['C2 1', 'Newcomer 2', 'C2 8']);

    await importer.load('customers', ['code,name', 'C9,Staff loans']);
    await load(lines);
    expect(await owed()).toContain('C9 4.5');
  });
});

test.each([
  ['disagrees with its own total', ['C2,1,2027-01-01,1', 'C2,2,2027-01-01,2', 'Total,,,4'], [], 'own total is 4.00'],
  ['is older', ['C2,1,2027-01-01,1', 'C2,2,2027-01-01,2'], ['--as-of', '2027-01-05'], 'older than'],
  ['has under half as many documents', ['C2,1,2027-01-01,1'], [], 'under half'],
])('a file that %s needs --force', async (_title, lines, args, cause) => {
  await importer.load('portfolio', portfolioBytes('clean'));
  const refused = await sfrImport(lines, ...args);
  expect(refused).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(new RegExp(`${cause}[^]*--force`)) });
  expect(await owed()).toHaveLength(4);

  expect(await sfrImport(lines, ...args, '--force')).toMatchObject({ exitCode: 0, json: { removed: 4 } });
});

test('reductions reach the phone, and undoing the import takes them back', async () => {
  const seller = await world.seller('S1');
  await load(['C2,1,2027-01-01,100', 'C2,2,2027-01-01,50'], { asOf: '2027-01-05' });
  await load(['C2,1,2027-01-01,60']);
  await load(['C2,1,2027-01-01,60']);
  expect((await seller.get('/portfolio')).body.reductions).toMatchObject([
    { number: '1', previousBalance: 100, balance: 60 },
    { number: '2', previousBalance: 50, balance: 0 },
  ]);

  expect((await undo()).exitCode).toBe(0);
  expect((await seller.get('/portfolio')).body).toMatchObject({ portfolioAsOf: '2027-01-05', reductions: [] });
  expect(await owed()).toEqual(['C2 100', 'C2 50']);

  await undo();
  expect((await seller.get('/portfolio')).body).toMatchObject({ portfolioAsOf: null, invoices: [] });
  expect(await undo()).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('left to undo') });
});

test("each month's last import is kept, and the others go", async () => {
  const days = ['2026-11-10', '2026-11-30', '2026-12-15', '2026-12-31', '2027-01-02', '2027-01-04', '2027-01-06'];
  for (const [index, asOf] of days.entries()) await load([`C2,1,2026-11-01,${index + 1}`], { asOf });

  expect(await ageing('2026-11-30')).toMatchObject({ total: 2 });
  expect(await ageing('2026-12-31')).toMatchObject({ total: 4 });
  const kept = await world.backend.db.read((sql) => sql.selectFrom('invoices').select('balanceCents').execute());
  expect(kept.map(({ balanceCents }) => balanceCents).sort()).toEqual([200, 400, 600, 700]);
});

test('an invoice that names an order takes it out of the uninvoiced ones, until it is undone', async () => {
  await world.seed({ customers: [{ code: 'C9' }], products: [{ code: 'P1' }] });
  await updateProfile(world.backend, world.company, (profile) => ({ ...profile, documentPrefix: 'SO-' }));
  const seller = await world.seller('S1');
  const orders = [];
  for (let count = 0; count < 5; count += 1) {
    orders.push(await seller.order({ customerId: 'C9', lines: [{ productId: 'P1', qty: 1, unitPrice: 10 }] }));
  }
  const uninvoiced = async () => (await seller.get('/portfolio')).body.uninvoiced;

  await importer.load('portfolio', [
    `${HEADINGS},order`,
    `C9,1,2027-02-01,11.90,${orders[0]!.number}`,
    `C9,2,2027-02-01,0,${orders[1]!.id.toUpperCase()}`,
    'C9,3,2027-02-01,23.80,"so-3, 4"',
    'C2,4,2027-02-01,1,5',
  ]);
  expect(await uninvoiced()).toMatchObject([{ orderId: orders[4]!.id }]);
  await undo();
  expect(await uninvoiced()).toHaveLength(5);
});
