import { type Formatters, IntlMessageFormat } from 'intl-messageformat';

import { CODES } from './codes';
import { isMessageCode, type Message } from './message';
import type { Coded, Language, Param, Params, ParamsOf, Wording } from './wording';

/** How figures read. A text picks one by its style: `{total, number, money}`, `{due, date, day}`. */
export interface Figures {
  number: (value: number) => string;
  money: (amount: number) => string;
  price: (price: number) => string;
  percent: (fraction: number) => string;
  day: (day: string) => string;
  longDay: (day: string) => string;
  time: (instant: string) => string;
  moment: (instant: string) => string;
}

type ParamsArgument<Worded extends Wording> = string extends Worded['en']
  ? [params?: Params]
  : [ParamsOf<Worded> extends infer Each ? (Each extends unknown ? keyof Each : never) : never] extends [never]
    ? [params?: undefined]
    : [params: ParamsOf<Worded>];

export interface Translator {
  <Worded extends Wording>(wording: Worded, ...params: ParamsArgument<Worded>): string;
  (message: Message | Coded): string;
  language: Language;
}

const stylesNamed = (...names: (keyof Figures)[]) => Object.fromEntries(names.map((figure) => [figure, { figure }]));

// The library hands each style back to our formatters, so that a figure reads the same in a sentence as on its own.
const STYLES = {
  number: stylesNamed('money', 'price', 'percent'),
  date: stylesNamed('day', 'longDay', 'time', 'moment'),
} as object;

const formattersOver = (language: Language, figures: Figures): Formatters => {
  const formatterFor = (_locales: unknown, style?: object) =>
    ({ format: figures[(style as { figure?: keyof Figures } | undefined)?.figure ?? 'number'] }) as never;
  let plurals: Intl.PluralRules | undefined;
  return {
    getNumberFormat: formatterFor,
    getDateTimeFormat: formatterFor,
    getPluralRules: () => (plurals ??= new Intl.PluralRules(language)),
  };
};

/** It keeps each text that it has parsed, so make one for a language and share it. */
export const createTranslator = (language: Language, figures: Figures): Translator => {
  const options = { formatters: formattersOver(language, figures), ignoreTag: true };
  const parsed = new Map<string, IntlMessageFormat>();

  const valueOf = (param: Param): string | number => {
    if (typeof param !== 'object') return param;
    if ('code' in param) return wordMessage(param);
    return param.map(valueOf).join(typeof param[0] === 'object' ? '; ' : ', ');
  };

  const word = (wording: Wording, params: Params = {}): string => {
    const text = wording[language];
    if (!text.includes('{')) return text;
    const format = parsed.get(text) ?? new IntlMessageFormat(text, language, STYLES, options);
    parsed.set(text, format);
    return format.format(
      Object.fromEntries(Object.entries(params).map(([name, param]) => [name, valueOf(param)])),
    ) as string;
  };

  const wordMessage = ({ code, params }: Coded): string => (isMessageCode(code) ? word(CODES[code], params) : code);

  const translate = (said: Wording | Coded, params?: Params) =>
    'code' in said ? wordMessage(said) : word(said, params);

  return Object.assign(translate, { language }) as Translator;
};
