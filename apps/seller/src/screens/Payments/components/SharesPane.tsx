import { List, ListRow, Notice, Column, Text } from '../../../components';
import { useFormats, useT } from '../../../hooks';
import type { PaymentDraft } from '../usePaymentDraft';
import { collectWords } from '../words';

/** Each open invoice with its share of the payment. */
export const SharesPane = ({ draft, onChoose }: { draft: PaymentDraft; onChoose: (invoiceId: string) => void }) => {
  const t = useT();
  const { money } = useFormats();
  const reset = draft.hasOwnShares ? { label: t(collectWords.oldestFirst), onPress: draft.resetShares } : undefined;

  return (
    <List
      items={draft.payables}
      keyOf={({ invoiceId }) => invoiceId}
      extraData={draft}
      header={
        <Column padded>
          <Notice
            text={t(draft.payables.length > 0 ? collectWords.invoicesHint : collectWords.noInvoices)}
            action={reset}
          />
        </Column>
      }
      renderItem={({ invoiceId, number, open, daysOverdue }) => {
        const share = draft.shareOf(invoiceId);
        return (
          <ListRow
            testID="share"
            mark={
              share >= open
                ? { icon: 'check-bold', tone: 'success' }
                : { icon: share > 0 ? 'circle-half-full' : 'minus', tone: share > 0 ? 'info' : 'muted' }
            }
            title={number || t(collectWords.noNumber)}
            detail={t(collectWords.leftToPay, { amount: open })}
            right={<Text variant="name">{share > 0 ? money(share) : '–'}</Text>}
            onPress={() => onChoose(invoiceId)}
          >
            {daysOverdue > 0 && (
              <Text variant="detail" tone="danger">
                {t(collectWords.daysOverdue, { count: daysOverdue })}
              </Text>
            )}
          </ListRow>
        );
      }}
    />
  );
};
