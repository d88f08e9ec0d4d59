import type { Problem } from '@sfr/offline';

import { useT } from '../hooks/useLanguage';

import { Notice } from './Notice';

export const ProblemNotice = ({ problem }: { problem: Problem | null }) => {
  const t = useT();
  return problem && <Notice tone="danger" text={t(problem)} />;
};
