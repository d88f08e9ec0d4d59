import type { FormatFinding } from '@sfr/contract';

type Kind = FormatFinding['kind'];

export type Fix = NonNullable<FormatFinding['fix']>;

export const problem = (kind: Kind, message: string, fix: Fix | null): FormatFinding => ({
  kind,
  blocking: true,
  message,
  fix,
});

export const note = (kind: Kind, message: string, fix: Fix | null): FormatFinding => ({
  kind,
  blocking: false,
  message,
  fix,
});

/** One of each, since an order's lines often share a fault. */
export const distinctFindings = (findings: FormatFinding[]): FormatFinding[] =>
  findings.length < 2
    ? findings
    : [...new Map(findings.map((finding) => [`${finding.fix?.key}\n${finding.message}`, finding])).values()];
