import MoreIcon from '@mui/icons-material/MoreVert';
import { IconButton, Menu, MenuItem, Typography } from '@mui/material';
import { newSellerSchema, type OfficeSeller, type SellerCodes, sellersApi, sessionApi } from '@sfr/contract';
import { useState } from 'react';

import { useOfficeAction, useOfficeQuery } from '../../../api';
import { ChoiceField, ConfirmDialog, FormDialog, InputField, validateWith } from '../../../components';
import { useNotify } from '../../../hooks';

interface Props {
  seller: OfficeSeller;
  onCodes: (codes: SellerCodes) => void;
}

const LinkDialog = ({ seller, onClose }: { seller: OfficeSeller; onClose: () => void }) => {
  const link = useOfficeAction(sellersApi.link);
  const companies = useOfficeQuery(sessionApi.current).data?.session?.companies ?? [];
  const choices = companies
    .filter(({ id }) => !seller.companyIds.includes(id))
    .map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormDialog
      title={`Link ${seller.name} to a company`}
      submitLabel="Link"
      initialValues={{ companyId: '' }}
      validate={({ companyId }) => (companyId ? {} : { companyId: 'Choose a company' })}
      onSubmit={(body) => link({ params: { code: seller.code }, body })}
      onClose={onClose}
    >
      <ChoiceField
        name="companyId"
        label="Company"
        choices={choices}
        hint={
          choices.length === 0
            ? 'The seller already works for all of your companies.'
            : 'The seller sees it after signing in again.'
        }
      />
    </FormDialog>
  );
};

export const SellerActions = ({ seller, onCodes }: Props) => {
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
      <IconButton aria-label={`Actions for ${seller.name}`} onClick={(event) => setButton(event.currentTarget)}>
        <MoreIcon fontSize="small" />
      </IconButton>
      <Menu open={button !== null} anchorEl={button} onClose={() => setButton(null)} onClick={() => setButton(null)}>
        <MenuItem onClick={() => issueCode({ params }).then(onCodes, notify.failure)}>Issue a one-time code</MenuItem>
        <MenuItem onClick={() => setDialog('rename')}>Rename</MenuItem>
        <MenuItem onClick={() => setDialog('link')}>Link to another company</MenuItem>
        <MenuItem onClick={() => setDialog('endSignIns')}>End sign-ins</MenuItem>
        {seller.disabled ? (
          <MenuItem onClick={() => change({ params, body: { disabled: false } }).catch(notify.failure)}>
            Enable
          </MenuItem>
        ) : (
          <MenuItem onClick={() => setDialog('disable')}>Disable</MenuItem>
        )}
      </Menu>
      {dialog === 'rename' && (
        <FormDialog
          title={`Rename ${seller.name}`}
          submitLabel="Save"
          initialValues={{ name: seller.name }}
          validate={validateWith(newSellerSchema.pick({ name: true }))}
          onSubmit={(_values, edit) => change({ params, body: edit })}
          onClose={closeDialog}
        >
          <InputField name="name" label="Name" autoFocus />
        </FormDialog>
      )}
      {dialog === 'link' && <LinkDialog seller={seller} onClose={closeDialog} />}
      {dialog === 'endSignIns' && (
        <ConfirmDialog
          danger
          title={`End ${seller.name}'s sign-ins?`}
          submitLabel="End sign-ins"
          onConfirm={() => endSignIns({ params })}
          onClose={closeDialog}
        >
          <Typography>
            Use this for a lost phone. No phone can sync as this seller until the seller signs in again. Unsent orders
            stay on the phone.
          </Typography>
        </ConfirmDialog>
      )}
      {dialog === 'disable' && (
        <ConfirmDialog
          danger
          title={`Disable ${seller.name}?`}
          submitLabel="Disable"
          onConfirm={() => change({ params, body: { disabled: true } })}
          onClose={closeDialog}
        >
          <Typography>
            The seller can no longer sync with this company, so have them upload their orders first. Past orders and
            visits stay, and the seller's routes stop counting as planned.
          </Typography>
        </ConfirmDialog>
      )}
    </div>
  );
};
