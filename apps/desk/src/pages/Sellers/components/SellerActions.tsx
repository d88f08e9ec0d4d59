import MoreIcon from '@mui/icons-material/MoreVert';
import { IconButton, Menu, MenuItem, Typography } from '@mui/material';
import { newSellerSchema, type OfficeSeller, type SellerCodes, sellersApi, sessionApi } from '@sfr/contract';
import { saying } from '@sfr/messages';
import { useState } from 'react';

import { useOfficeAction, useOfficeQuery } from '../../../api';
import { ChoiceField, ConfirmDialog, FormDialog, InputField, validateWith } from '../../../components';
import { useNotify, useT } from '../../../hooks';
import { sellerWords } from '../words';

interface Props {
  seller: OfficeSeller;
  onCodes: (codes: SellerCodes) => void;
}

const LinkDialog = ({ seller, onClose }: { seller: OfficeSeller; onClose: () => void }) => {
  const t = useT();
  const link = useOfficeAction(sellersApi.link);
  const companies = useOfficeQuery(sessionApi.current).data?.session?.companies ?? [];
  const choices = companies
    .filter(({ id }) => !seller.companyIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormDialog
      title={t(sellerWords.linkTitle, { name: seller.name })}
      submitLabel={t(sellerWords.link)}
      initialValues={{ companyId: '' }}
      validate={({ companyId }) => (companyId ? {} : { companyId: saying({ code: 'choose_a_company' }) })}
      onSubmit={(body) => link({ params: { code: seller.code }, body })}
      onClose={onClose}
    >
      <ChoiceField
        name="companyId"
        label={t(sellerWords.company)}
        choices={choices}
        hint={choices.length === 0 ? t(sellerWords.linkedToAll) : t(sellerWords.linkHint)}
      />
    </FormDialog>
  );
};

export const SellerActions = ({ seller, onCodes }: Props) => {
  const t = useT();
  const [button, setButton] = useState<HTMLElement | null>(null);
  const [dialog, setDialog] = useState<'rename' | 'link' | 'endSignIns' | 'disable' | null>(null);
  const change = useOfficeAction(sellersApi.change);
  const issueCode = useOfficeAction(sellersApi.issueCode);
  const endSignIns = useOfficeAction(sellersApi.endSignIns);
  const notify = useNotify();
  const params = { code: seller.code };
  const closeDialog = () => setDialog(null);

  return (
    // The grid would take the arrow keys and spaces typed in these dialogs for its own.
    <div onKeyDown={(event) => dialog && event.stopPropagation()}>
      <IconButton
        aria-label={t(sellerWords.actionsFor, { name: seller.name })}
        onClick={(event) => setButton(event.currentTarget)}
      >
        <MoreIcon fontSize="small" />
      </IconButton>
      <Menu open={button !== null} anchorEl={button} onClose={() => setButton(null)} onClick={() => setButton(null)}>
        <MenuItem onClick={() => issueCode({ params }).then(onCodes, notify.failure)}>
          {t(sellerWords.issueCode)}
        </MenuItem>
        <MenuItem onClick={() => setDialog('rename')}>{t(sellerWords.rename)}</MenuItem>
        <MenuItem onClick={() => setDialog('link')}>{t(sellerWords.linkToAnother)}</MenuItem>
        <MenuItem onClick={() => setDialog('endSignIns')}>{t(sellerWords.endSignIns)}</MenuItem>
        {seller.disabled ? (
          <MenuItem onClick={() => change({ params, body: { disabled: false } }).catch(notify.failure)}>
            {t(sellerWords.enable)}
          </MenuItem>
        ) : (
          <MenuItem onClick={() => setDialog('disable')}>{t(sellerWords.disable)}</MenuItem>
        )}
      </Menu>
      {dialog === 'rename' && (
        <FormDialog
          title={t(sellerWords.renameTitle, { name: seller.name })}
          submitLabel={t(sellerWords.save)}
          initialValues={{ name: seller.name, code: seller.code }}
          validate={validateWith(newSellerSchema)}
          onSubmit={(_values, edit) => change({ params, body: edit })}
          onClose={closeDialog}
        >
          <InputField name="name" label={t(sellerWords.name)} autoFocus />
          <InputField name="code" label={t(sellerWords.sellerCode)} hint={t(sellerWords.newCodeHint)} />
        </FormDialog>
      )}
      {dialog === 'link' && <LinkDialog seller={seller} onClose={closeDialog} />}
      {dialog === 'endSignIns' && (
        <ConfirmDialog
          danger
          title={t(sellerWords.endSignInsTitle, { name: seller.name })}
          submitLabel={t(sellerWords.endSignIns)}
          onConfirm={() => endSignIns({ params })}
          onClose={closeDialog}
        >
          <Typography>{t(sellerWords.endSignInsEffect)}</Typography>
        </ConfirmDialog>
      )}
      {dialog === 'disable' && (
        <ConfirmDialog
          danger
          title={t(sellerWords.disableTitle, { name: seller.name })}
          submitLabel={t(sellerWords.disable)}
          onConfirm={() => change({ params, body: { disabled: true } })}
          onClose={closeDialog}
        >
          <Typography>{t(sellerWords.disableEffect)}</Typography>
        </ConfirmDialog>
      )}
    </div>
  );
};
