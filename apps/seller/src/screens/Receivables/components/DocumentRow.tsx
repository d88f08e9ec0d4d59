import { type AgedDocument, isCredit } from '@sfr/domain';
import { documentKindWords, type Translator } from '@sfr/messages';
import type { Collecting } from '@sfr/offline';

import { Badge, Row, Text } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import { receivableWords } from '../words';

import { CollectedLine } from './CollectedLine';
import { LedgerRow } from './LedgerRow';
import { Swatch } from './Swatch';

const storyOf = (document: AgedDocument, t: Translator): string => {
  const { amount, paid, issueDate } = document;
  const kind = t(documentKindWords[document.kind]);
  return [
    amount === null ? kind : t(receivableWords.documentOf, { kind, amount: Math.abs(amount) }),
    issueDate !== null && t(receivableWords.issuedOn, { day: issueDate }),
    paid && t(document.kind === 'invoice' ? receivableWords.paidPart : receivableWords.usedPart, { amount: paid }),
  ]
    .filter(Boolean)
    .join(' · ');
};

const Lateness = ({ document: { daysOverdue, dueInDays, band } }: { document: AgedDocument }) => {
  const t = useT();
  if (daysOverdue > 0) {
    return (
      <Text variant="label" tone="danger">
        {t(receivableWords.daysOverdue, { count: daysOverdue })}
      </Text>
    );
  }
  if (dueInDays !== null) {
    return <Badge tone="info" icon="clock-outline" label={t(receivableWords.dueIn, { count: dueInDays })} />;
  }
  return band === 'notDue' ? <Text variant="detail">{t({ code: 'band_not_due' })}</Text> : null;
};

interface Props {
  document: AgedDocument;
  collecting: Collecting;
  onPress?: () => void;
}

export const DocumentRow = ({ document, collecting, onPress }: Props) => {
  const dispute = collecting.disputeOn.get(document.id);
  const t = useT();
  const formats = useFormats();
  const due = document.daysOverdue > 0 ? receivableWords.fellDueOn : receivableWords.dueOn;
  const undated = t(isCredit(document) ? receivableWords.inFavour : receivableWords.noDueDate);

  return (
    <LedgerRow
      testID="document"
      lead={<Swatch band={document.band} />}
      number={document.number}
      amount={formats.money(document.balance)}
      amountTone={isCredit(document) ? 'success' : 'text'}
      when={document.dueDate === null ? undated : t(due, { day: document.dueDate })}
      status={<Lateness document={document} />}
      story={storyOf(document, t)}
      onPress={onPress}
    >
      <CollectedLine amount={collecting.collectedOn.get(document.id) ?? 0} />
      {dispute && (
        <Row>
          {dispute.answer === null ? (
            <Badge tone="warning" icon="comment-question-outline" label={receivableWords.disputed} />
          ) : (
            <Badge tone="info" icon="comment-check-outline" label={receivableWords.disputeAnswered} />
          )}
        </Row>
      )}
    </LedgerRow>
  );
};
