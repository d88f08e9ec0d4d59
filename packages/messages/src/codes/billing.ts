import { defineWords } from '../wording';

export const billingCodes = defineWords({
  band_not_due: { en: 'Not due', es: 'Por vencer' },
  band_credits: { en: 'Credits', es: 'Saldos a favor' },
  band_range: { en: '{from, number}–{to, number}', es: '{from, number}–{to, number}' },
  band_over: { en: 'Over {days, number}', es: 'Más de {days, number}' },
  band_days: { en: '{range} days', es: '{range} días' },
  band_overdue: { en: 'Overdue', es: 'Vencido' },
  over_limit: {
    en: 'Over the credit limit: the total due plus this order is {excess, number, money} above the limit of {limit, number, money}.',
    es: 'Supera el cupo: el saldo más este pedido pasa en {excess, number, money} el cupo de {limit, number, money}.',
  },
  over_limit_in_parts: {
    en: 'Over the credit limit by {total, number, money}: the total due plus this order is {excess, number, money} above the limit of {limit, number, money}, and earlier orders of {unseen, number, money} are not invoiced yet.',
    es: 'Supera el cupo en {total, number, money}: el saldo más este pedido pasa en {excess, number, money} el cupo de {limit, number, money}, y hay pedidos anteriores por {unseen, number, money} sin facturar.',
  },
  over_limit_with_unseen: {
    en: 'Earlier orders of {unseen, number, money} are not invoiced yet. With them, this order passes the limit of {limit, number, money} by {excess, number, money}.',
    es: 'Hay pedidos anteriores por {unseen, number, money} sin facturar. Con ellos, este pedido pasa el cupo de {limit, number, money} en {excess, number, money}.',
  },
  bad_unbilled_days: {
    en: 'Give a whole number of days from 1 to {most, number}',
    es: 'Indique un número entero de días, de 1 a {most, number}',
  },
  ageing_too_early: {
    en: 'No portfolio of {day, date, day} or earlier is kept. The earliest day is {earliest, date, day}',
    es: 'No se conserva ninguna cartera del {day, date, day} o anterior. El primer día disponible es el {earliest, date, day}',
  },
  no_such_batch_yet: {
    en: 'There is no batch {batch} yet; the last one is {last}',
    es: 'Aún no existe el lote {batch}; el último es el {last}',
  },
  portfolio_total_differs: {
    en: "The documents add up to {read, number, money}, but the file's own total is {stated, number, money}.",
    es: 'Los documentos suman {read, number, money}, pero el total del archivo es {stated, number, money}.',
  },
  portfolio_subtotal: {
    en: 'row {row} says {stated, number, money}',
    es: 'la fila {row} dice {stated, number, money}',
  },
  portfolio_subtotals_differ: {
    en: 'Subtotals differ from the documents above them: {subtotals}.',
    es: 'Hay subtotales que no coinciden con sus documentos: {subtotals}.',
  },
  portfolio_is_older: {
    en: 'The file is as of {asOf, date, day}, which is older than the current portfolio, of {current, date, day}.',
    es: 'El archivo tiene corte al {asOf, date, day}, anterior al de la cartera actual, del {current, date, day}.',
  },
  portfolio_is_short: {
    en: 'The file has {count, plural, one {# document} other {# documents}}, under half of the current {current, number}.',
    es: 'El archivo tiene {count, plural, one {# documento} other {# documentos}}, menos de la mitad de los {current, number} actuales.',
  },
  portfolio_is_empty: {
    en: 'The file has no documents, so every customer would owe nothing.',
    es: 'El archivo no tiene documentos: ningún cliente debería nada.',
  },
  portfolio_loses_numbers: {
    en: 'No document numbers were read, and the current portfolio has them. Sellers could not find an invoice by its number.',
    es: 'No se leyó ningún número de documento, y la cartera actual los tiene. Los vendedores no podrían buscar una factura por su número.',
  },
  portfolio_in_future: {
    en: '{asOf, date, day} is in the future. Until then, ageing reports use the portfolio before.',
    es: 'El {asOf, date, day} es una fecha futura. Hasta entonces, los informes de edades usan la cartera anterior.',
  },
  portfolio_rows_repeat: {
    en: 'Rows repeat, and each counts as a debt, for {count, plural, one {# document} other {# documents}}: {documents}. Is there a row per invoice line?',
    es: 'Hay filas repetidas, y cada una cuenta como deuda, en {count, plural, one {# documento} other {# documentos}}: {documents}. ¿Hay una fila por cada línea de factura?',
  },
  portfolio_ignored: { en: 'Ignored: {accounts}.', es: 'Cuentas ignoradas: {accounts}.' },
  document_of_customer: { en: '{number} of {customer}', es: '{number} de {customer}' },
  unnumbered_of_customer: { en: 'No number of {customer}', es: 'Sin número de {customer}' },
  account_unknown: {
    en: 'No customer has this code, tax ID or name. Match, create or ignore the account',
    es: 'Ningún cliente tiene este código, identificación o nombre. Asocie, cree o ignore la cuenta',
  },
  account_ambiguous: {
    en: 'This could be any of {codes}. Match the account to one',
    es: 'Puede ser cualquiera de estos: {codes}. Asocie la cuenta a uno',
  },
  account_match_unknown: {
    en: '"{account}" cannot be matched: no customer has the code "{customer}"',
    es: 'No se puede asociar "{account}": ningún cliente tiene el código "{customer}"',
  },
  document_needs_date: {
    en: 'Give an issue date or a due date',
    es: 'Indique la fecha de emisión o la de vencimiento',
  },
  nothing_to_undo: {
    en: 'There is no portfolio import left to undo',
    es: 'No queda ninguna importación de cartera por deshacer',
  },
  undo_only_last: {
    en: 'Only the last portfolio import can be undone',
    es: 'Solo se puede deshacer la última importación de cartera',
  },
  bills_orders: {
    en: 'Bills {billed, number} of {exported, plural, one {# exported order} other {# exported orders}}. {counting, plural, =0 {None still counts} one {# still counts} other {# still count}} against credit.',
    es: 'Trae facturas para {billed, number} de {exported, plural, one {# pedido exportado} other {# pedidos exportados}}. {counting, plural, =0 {Ninguno sigue} one {# sigue} other {# siguen}} ocupando cupo.',
  },
  bills_for_less: {
    en: '{count, plural, one {# is} other {# are}} billed for less.',
    es: '{count, plural, one {# se facturó} other {# se facturaron}} por menos.',
  },
  bills_posted: {
    en: '{count, plural, one {# with no invoice is} other {# with no invoice are}} taken as posted or paid in cash.',
    es: '{count, plural, one {# sin factura se da por contabilizado o pagado} other {# sin factura se dan por contabilizados o pagados}} de contado.',
  },
  cash_sale: {
    en: 'Cash sale: this customer has no credit, so {due, number, money} is to be paid on delivery.',
    es: 'Venta de contado: este cliente no tiene cupo, así que debe pagar {due, number, money} contra entrega.',
  },
  cash_sale_with_debt: {
    en: 'Cash sale: this customer has no credit, so {due, number, money} is to be paid on delivery. They also owe {owed, number, money}.',
    es: 'Venta de contado: este cliente no tiene cupo, así que debe pagar {due, number, money} contra entrega. Además debe {owed, number, money}.',
  },
  old_overdue_debt: {
    en: '{amount, number, money} has been overdue for more than {days, number} days.',
    es: 'Hay {amount, number, money} con más de {days, number} días de mora.',
  },
});
