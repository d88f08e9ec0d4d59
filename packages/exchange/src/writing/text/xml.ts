import XmlBuilder from 'fast-xml-builder';

/** An element in the builder's ordered form, or none at all when it would be empty. */
export type XmlElement = object[];

type Attributes = Record<string, string>;

const NOT_IN_XML = /[^\t\n\r -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

const builder = new XmlBuilder({ preserveOrder: true, ignoreAttributes: false, attributeNamePrefix: '', format: true });

/** No children give no element. */
export const branch = (name: string, children: XmlElement[], attributes: Attributes = {}): XmlElement => {
  const content = children.flat();
  return content.length === 0 ? [] : [{ [name]: content, ':@': attributes }];
};

/** Blank text gives no element. */
export const leaf = (name: string, text: string | null, attributes?: Attributes): XmlElement =>
  text?.trim() ? branch(name, [[{ '#text': text.replace(NOT_IN_XML, '\ufffd') }]], attributes) : [];

export const xmlDocument = (root: XmlElement): string =>
  `<?xml version="1.0" encoding="UTF-8"?>\n${builder.build(root).trim()}\n`;
