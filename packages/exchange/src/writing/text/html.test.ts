import { html } from './html';

test('values are escaped once, however deeply they are nested', () => {
  const items = ['<b>', 'A & B'].map((name) => html`<i title="${'"x'}">${name}</i>`);
  expect(String(html`${items}${null}${false}${0}`)).toBe(
    '<i title="&quot;x">&lt;b&gt;</i><i title="&quot;x">A &amp; B</i>0',
  );
});
