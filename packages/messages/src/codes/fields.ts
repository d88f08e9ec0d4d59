import { defineWords } from '../wording';

/** What is wrong with something typed or sent. */
export const fieldCodes = defineWords({
  field_problem: { en: '{field}: {problem}', es: '{field}: {problem}' },
  field_problems: { en: '{problems}', es: '{problems}' },
  field_empty: { en: 'This cannot be empty', es: 'Este dato es obligatorio' },
  field_invalid: { en: 'This is not valid here', es: 'Este valor no es válido aquí' },
  field_unknown: { en: 'These are not expected here: {names}', es: 'Estos datos no se esperan aquí: {names}' },
  field_not_number: { en: 'Enter a number', es: 'Escriba un número' },
  field_not_whole: { en: 'Enter a whole number', es: 'Escriba un número entero' },
  field_not_day: { en: 'Enter a date, as year-month-day', es: 'Escriba una fecha, como año-mes-día' },
  field_not_among: { en: 'Choose one of these: {choices}', es: 'Elija una de estas opciones: {choices}' },
  field_too_long: { en: 'Use at most {most} characters', es: 'Use como máximo {most} caracteres' },
  field_too_short: { en: 'Use at least {least} characters', es: 'Use al menos {least} caracteres' },
  field_too_many: { en: 'Give at most {most, number}', es: 'Indique como máximo {most, number}' },
  field_too_few: { en: 'Give at least {least, number}', es: 'Indique al menos {least, number}' },
  field_too_high: { en: 'The most is {most, number}', es: 'El máximo es {most, number}' },
  field_too_low: { en: 'The least is {least, number}', es: 'El mínimo es {least, number}' },
  field_not_below: { en: 'Enter less than {limit, number}', es: 'Escriba menos de {limit, number}' },
  field_not_above: { en: 'Enter more than {limit, number}', es: 'Escriba más de {limit, number}' },
  field_too_fine: {
    en: 'Use at most {decimals, plural, one {# decimal} other {# decimals}}',
    es: 'Use como máximo {decimals, plural, one {# decimal} other {# decimales}}',
  },
  field_not_one_line: {
    en: 'Tabs and line breaks are not allowed',
    es: 'No se permiten tabulaciones ni saltos de línea',
  },
  field_not_email: { en: 'Enter an email address', es: 'Escriba un correo electrónico' },
  edit_clash: {
    en: 'Nothing was saved, because someone else has changed this meanwhile: {fields}',
    es: 'No se guardó nada porque otra persona cambió esto mientras tanto: {fields}',
  },

  enter_name: { en: 'Enter the name', es: 'Escriba el nombre' },
  enter_seller_code: { en: 'Enter the seller code', es: 'Escriba el código del vendedor' },
  enter_default_list: { en: 'Enter the default price list', es: 'Escriba la lista de precios predeterminada' },
  enter_code: { en: 'Enter a code', es: 'Escriba un código' },
  enter_new_code: { en: 'Enter the new code', es: 'Escriba el código nuevo' },
  enter_reason: { en: 'Give the reason', es: 'Indique el motivo' },
  enter_reason_label: { en: 'Enter the words that sellers see', es: 'Escriba el texto que ven los vendedores' },
  reason_code_taken: { en: 'Another reason has this code', es: 'Otro motivo tiene este código' },
  enter_column: { en: 'Add at least one column', es: 'Agregue al menos una columna' },
  bad_tax_rate: {
    en: 'The tax rate is a fraction from 0 to 1, with six decimals at most: 0.19 is 19%',
    es: 'La tarifa de impuesto es una fracción de 0 a 1, con seis decimales como máximo: 0.19 es 19%',
  },
  bad_discount_limit: {
    en: 'The discount limit is a percentage from 0 to 100, with two decimals at most',
    es: 'El descuento máximo es un porcentaje de 0 a 100, con dos decimales como máximo',
  },
  bad_ageing_edges: {
    en: 'Give 1 to {most} whole numbers of days in rising order, such as 30,60,90',
    es: 'Indique de 1 a {most} números enteros de días en orden ascendente, como 30,60,90',
  },
  ageing_edge_too_far: { en: 'An edge is {most} days at most', es: 'Un límite es de {most} días como máximo' },
  bad_currency: {
    en: 'The currency is a three-letter code, such as USD',
    es: 'La moneda es un código de tres letras, como COP',
  },
  bad_time_zone: {
    en: 'The time zone is a name such as America/Bogota',
    es: 'La zona horaria es un nombre como America/Bogota',
  },
  bad_company_id: {
    en: 'A company id is up to 64 letters, digits, dots, dashes or underscores',
    es: 'El identificador de una empresa tiene hasta 64 letras, dígitos, puntos, guiones o guiones bajos',
  },
  bad_document_prefix: {
    en: 'Use up to 16 letters, digits and . _ / -, from a letter or digit',
    es: 'Use hasta 16 letras, dígitos y . _ / -, empezando por una letra o un dígito',
  },
  bad_layout_name: {
    en: 'Use up to 40 letters, digits, spaces and . _ -',
    es: 'Use hasta 40 letras, dígitos, espacios y . _ -',
  },
  bad_cursor: {
    en: 'Give the cursor of the last answer, unchanged',
    es: 'Envíe el cursor de la última respuesta, sin cambios',
  },
  period_backwards: {
    en: 'The first day must not be after the last',
    es: 'El primer día no puede ser posterior al último',
  },
  period_too_long: { en: 'Choose {most} days at most', es: 'Elija {most} días como máximo' },
  layout_needs_more_rows: {
    en: 'The headings take one row; allow more',
    es: 'Los encabezados ocupan una fila; permita más',
  },
  layout_line_in_order_row: {
    en: "A row per order has no place for a line's value",
    es: 'Una fila por pedido no admite el valor de una línea',
  },
  layout_needs_width: { en: 'A fixed-width column needs a width', es: 'Una columna de ancho fijo necesita un ancho' },
  layout_text_too_wide: { en: 'The text is longer than its column', es: 'El texto es más largo que su columna' },
  order_too_many_lines: {
    en: 'An order holds {most} lines at most; split it',
    es: 'Un pedido admite {most} líneas como máximo; divídalo',
  },
});
