import { countsInWords, selectAccount, selectWorkElsewhere } from '@sfr/offline';

import { useAppSelector } from '../hooks/store';
import { useT } from '../hooks/useLanguage';

import { Notice } from './Notice';
import { unsentWords } from './unsentWords';

/** The seller's unsent work in each company that is not open. With nobody signed in, everybody's. */
export const UnsentElsewhere = () => {
  const t = useT();
  const isSignedIn = useAppSelector((state) => selectAccount(state) !== null);
  const elsewhere = useAppSelector(selectWorkElsewhere).filter(({ isOwn }) => isOwn || !isSignedIn);

  return elsewhere.map(({ accountId, sellerCode, company, isOwn, isLocked, counts }) => (
    <Notice
      key={`${accountId} ${company.id}`}
      tone="warning"
      icon={isLocked ? 'lock-outline' : 'domain'}
      title={isOwn ? company.name : t(unsentWords.ofSeller, { company: company.name, code: sellerCode })}
      text={t(isLocked ? unsentWords.locked : unsentWords.notSent, {
        work: countsInWords(counts, ({ counted }) => counted).map((count) => t(count)),
      })}
    />
  ));
};
