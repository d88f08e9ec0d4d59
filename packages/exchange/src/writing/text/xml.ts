import escapeHtml from 'escape-html';

// Not xmlbuilder2, which takes text such as "R&D;" for an entity and leaves it unescaped.

/** An element as its lines of text. One with nothing in it has none. */
export type XmlElement = string[];

const NOT_IN_XML = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const escapeXml = (text: string) => escapeHtml(text.replace(NOT_IN_XML, '\ufffd'));

const openingTag = (name: string, attributes: Record<string, string>) =>
  `<${[name, ...Object.entries(attributes).map(([key, value]) => `${key}="${escapeXml(value)}"`)].join(' ')}>`;

/** Blank text gives no element. */
export const leaf = (name: string, text: string | null, attributes: Record<string, string> = {}): XmlElement =>
  text?.trim() ? [`${openingTag(name, attributes)}${escapeXml(text)}</${name}>`] : [];

/** No children give no element. */
export const branch = (name: string, children: XmlElement[], attributes: Record<string, string> = {}): XmlElement => {
  const lines = children.flat();
  return lines.length === 0 ? [] : [openingTag(name, attributes), ...lines.map((line) => `  ${line}`), `</${name}>`];
};

export const xmlDocument = (root: XmlElement): string =>
  ['<?xml version="1.0" encoding="UTF-8"?>', ...root, ''].join('\n');
