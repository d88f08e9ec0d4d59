import { type OfficePhone, type PhoneError, sellersApi } from '@sfr/contract';
import { compareKeys } from '@sfr/domain';
import { knownOr, type Translator } from '@sfr/messages';

import { useOfficeQuery } from '../../../api';
import { DataTable, Loaded, Section, useColumns } from '../../../components';
import { useT } from '../../../hooks';
import { phoneWords } from '../phoneWords';

/** Enough of an install's id to tell a seller's phones apart. */
const INSTALL_SHOWN = 6;

type ErrorRow = PhoneError & Pick<OfficePhone, 'sellerName' | 'installId'>;

/** A newer phone can count kinds of work that this desk has no words for. */
const unsentText = ({ unsent }: OfficePhone, t: Translator) =>
  Object.entries(unsent)
    .map(([name, count]) => t(knownOr({ code: `unsent_${name}`, params: { count } }, `${count} ${name}`)))
    .join(', ') || t(phoneWords.nothing);

const PhoneErrors = ({ phones }: { phones: OfficePhone[] }) => {
  const t = useT();
  const column = useColumns<ErrorRow>();
  const rows = phones
    .flatMap(({ sellerName, installId, errors }) => errors.map((error) => ({ ...error, sellerName, installId })))
    .sort((a, b) => compareKeys(b.at, a.at));
  if (rows.length === 0) return null;

  return (
    <Section flush title={t(phoneWords.errors)} hint={t(phoneWords.errorsHint)}>
      <DataTable
        label={t(phoneWords.errors)}
        columns={[
          column.moment('at', t(phoneWords.at)),
          column.text('sellerName', t(phoneWords.seller)),
          column.code('appVersion', t(phoneWords.version)),
          column.text('place', t(phoneWords.place)),
          column.text('kind', t(phoneWords.kind)),
          column.text('frames', t(phoneWords.frames), { flex: 3, valueGetter: (_, { frames }) => frames.join(' ← ') }),
        ]}
        rows={rows}
        idOf={({ installId, id }) => `${installId} ${id}`}
        empty={null}
      />
    </Section>
  );
};

export const Phones = ({ isShown }: { isShown: (code: string, name: string) => boolean }) => {
  const t = useT();
  const query = useOfficeQuery(sellersApi.phones);
  const column = useColumns<OfficePhone>();

  return (
    <Loaded query={query}>
      {(all) => {
        const phones = all.filter(({ sellerCode, sellerName }) => isShown(sellerCode, sellerName));
        return (
          <>
            <Section flush title={t(phoneWords.phones)} hint={t(phoneWords.hint)}>
              <DataTable
                label={t(phoneWords.phones)}
                columns={[
                  column.text('sellerName', t(phoneWords.seller)),
                  column.code('installId', t(phoneWords.install), {
                    valueGetter: (_, { installId }) => installId.slice(0, INSTALL_SHOWN),
                  }),
                  column.code('system', t(phoneWords.system)),
                  column.code('appVersion', t(phoneWords.version)),
                  column.moment('lastSyncAt', t(phoneWords.lastSync)),
                  column.text('unsent', t(phoneWords.unsent), { flex: 2, valueGetter: (_, row) => unsentText(row, t) }),
                ]}
                rows={phones}
                idOf={({ sellerCode, installId }) => `${sellerCode} ${installId}`}
                empty={t(phoneWords.none)}
              />
            </Section>
            <PhoneErrors phones={phones} />
          </>
        );
      }}
    </Loaded>
  );
};
