import { type AgedDocument, DOCUMENT_KIND_LABELS, type Formats, isCredit } from '@sfr/domain';

import { Badge, Text } from '../../../components';
import { useFormats } from '../../../hooks';
import { days } from '../wording';

import { LedgerRow } from './LedgerRow';
import { Swatch } from './Swatch';

const storyOf = (document: AgedDocument, { day, money }: Formats): string => {
  const { kind, amount, paid, issueDate } = document;
  const label = DOCUMENT_KIND_LABELS[kind];
  return [
    amount === null ? label : `${label} of ${money(Math.abs(amount))}`,
    issueDate !== null && `issued ${day(issueDate)}`,
    paid && `${money(paid)}\u00a0${isCredit(document) ? 'used' : 'paid'}`,
  ]
    .filter(Boolean)
    .join(' · ');
};

const Lateness = ({ document: { daysOverdue, dueInDays, band } }: { document: AgedDocument }) => {
  if (daysOverdue > 0) {
    return (
      <Text variant="label" tone="danger">
        {days(daysOverdue)} overdue
      </Text>
    );
  }
  if (dueInDays !== null) {
    return (
      <Badge tone="info" icon="clock-outline" label={dueInDays === 0 ? 'Due today' : `Due in ${days(dueInDays)}`} />
    );
  }
  return band === 'notDue' ? <Text variant="detail">Not due</Text> : null;
};

export const DocumentRow = ({ document }: { document: AgedDocument }) => {
  const formats = useFormats();
  const undated = isCredit(document) ? 'In the customer’s favour' : 'No due date';

  return (
    <LedgerRow
      testID="document"
      lead={<Swatch band={document.band} />}
      number={document.number}
      amount={formats.money(document.balance)}
      amountTone={isCredit(document) ? 'success' : 'text'}
      when={document.dueDate === null ? undated : `Due ${formats.day(document.dueDate)}`}
      status={<Lateness document={document} />}
      story={storyOf(document, formats)}
    />
  );
};
