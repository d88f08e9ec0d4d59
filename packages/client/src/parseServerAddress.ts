// React Native's own URL class accepts anything, so the address is matched here.
const ADDRESS = /^(?:(https?):\/\/)?((?:[a-z\d][a-z\d.-]*|\[[\da-f:]+\])(?::\d{1,5})?)(\/[\w./~-]*)?$/i;

/** The one spelling of a typed address, HTTPS unless it says otherwise. Null when it is not an address. */
export const parseServerAddress = (typed: string): string | null => {
  const [, scheme = 'https', host, path = ''] = ADDRESS.exec(typed.trim()) ?? [];
  if (host === undefined) return null;
  return `${scheme}://${host}`.toLowerCase() + path.replace(/\/+$/, '');
};
