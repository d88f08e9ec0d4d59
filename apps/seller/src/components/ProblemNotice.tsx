import type { Problem } from '@sfr/offline';

import { Notice } from './Notice';

export const ProblemNotice = ({ problem }: { problem: Problem | null }) =>
  problem && <Notice tone="danger" text={problem.message} />;
