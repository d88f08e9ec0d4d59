import type { FormatFinding } from '@sfr/contract';
import { inEnglish, type Message } from '@sfr/messages';

export type Fix = NonNullable<FormatFinding['fix']>;

const finding =
  (blocking: boolean) =>
  (kind: FormatFinding['kind'], why: Message, fix: Fix | null): FormatFinding => ({
    kind,
    blocking,
    message: inEnglish(why),
    why,
    fix,
  });

export const problem = finding(true);

export const note = finding(false);

/** One of each, since a document's lines often share a fault. */
export const distinctFindings = (findings: FormatFinding[]): FormatFinding[] =>
  findings.length < 2
    ? findings
    : [...new Map(findings.map((each) => [JSON.stringify([each.why, each.fix]), each])).values()];
