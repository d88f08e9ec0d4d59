import escapeHtml from 'escape-html';

/** Markup that is safe as it stands. Only `html` makes it. */
class Markup {
  constructor(private readonly source: string) {}

  toString(): string {
    return this.source;
  }
}

export type Html = Markup;

type HtmlValue = Html | string | number | null | undefined | false | readonly HtmlValue[];

const sourceOf = (value: HtmlValue): string => {
  if (value === null || value === undefined || value === false) return '';
  if (value instanceof Markup) return value.toString();
  return typeof value === 'object' ? value.map(sourceOf).join('') : escapeHtml(String(value));
};

/** A template that escapes every value but other `html`. Lists are joined; null, undefined and false give nothing. */
export const html = (parts: TemplateStringsArray, ...values: HtmlValue[]): Html =>
  new Markup(parts.map((part, index) => part + sourceOf(values[index])).join(''));
