import type { ReactTestRendererNode } from 'react-test-renderer';

/** The strings that stand outside a <Text>. A browser shows them, and a phone crashes on them. */
export const strayText = (node: ReactTestRendererNode | ReactTestRendererNode[] | null): string[] => {
  if (node === null) return [];
  if (typeof node === 'string') return [node];
  if (Array.isArray(node)) return node.flatMap(strayText);
  return node.type === 'Text' ? [] : strayText(node.children);
};
