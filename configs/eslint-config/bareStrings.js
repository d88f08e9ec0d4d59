const WORD = '/^(?!#).*[A-Za-z]{2}/';
const SENTENCE = '/^[A-Z][a-z]*,? [a-z]|[a-z]{2} [a-z]{2,} [a-z]{2}/';
const SHOWN =
  '/^(aria-label|alt|placeholder|title|subtitle|headerName|helperText|hint|detail|note|label|\\w+Label|text|message)$/';
const SHOWS = `:matches(JSXAttribute[name.name=${SHOWN}], Property[key.name=${SHOWN}], JSXElement, JSXFragment)`;
const WORDS = `:matches(Literal[value=${WORD}], TemplateLiteral:has(> TemplateElement[value.raw=${WORD}]))`;
const CHOICE = ':matches(ConditionalExpression, LogicalExpression)';
const FOR_PROGRAMMERS =
  'NewExpression[callee.name="Error"] *, JSXAttribute[name.name="sx"] *, Property[key.name="fontFamily"] *';

/** Text that a person would read, written outside a file of words. */
export const BARE_STRINGS = [
  `JSXText[value=${WORD}]`,
  `${SHOWS} > ${WORDS}:not(.key)`,
  `${SHOWS} > JSXExpressionContainer > ${WORDS}`,
  `${SHOWS} > ${CHOICE} > ${WORDS}`,
  `${SHOWS} > JSXExpressionContainer > ${CHOICE} > ${WORDS}`,
  `:matches(Literal[value=${SENTENCE}], TemplateElement[value.raw=${SENTENCE}]):not(${FOR_PROGRAMMERS})`,
].map((selector) => ({ selector, message: 'Put this text in a file of words, in every language.' }));
