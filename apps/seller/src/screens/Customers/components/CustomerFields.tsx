import type { Customer, CustomerDetails } from '@sfr/domain';
import { selectCustomerWithTaxId } from '@sfr/offline';
import { useFormikContext } from 'formik';

import { Field, FormField, Notice } from '../../../components';
import { useAppSelector, useFormats } from '../../../hooks';

import { PositionField } from './PositionField';
import { PriceListField } from './PriceListField';

export const CustomerFields = ({ customer }: { customer: Customer | undefined }) => {
  const formats = useFormats();
  const { values, setValues, setFieldValue } = useFormikContext<CustomerDetails>();
  const sameTaxId = useAppSelector((state) => selectCustomerWithTaxId(state, values.taxId, customer?.id));
  const creditLimit = customer?.creditLimit ?? null;

  return (
    <>
      <FormField name="name" label="Business name" autoCapitalize="words" />
      <FormField name="taxId" label="Tax ID" autoCapitalize="characters" autoCorrect={false} />
      {sameTaxId && (
        <Notice tone="warning" text={`${sameTaxId.name} has this tax ID too. Go on if this is another branch.`} />
      )}
      <FormField name="contact" label="Contact name" autoCapitalize="words" />
      <FormField name="phone" label="Phone" inputMode="tel" />
      <FormField name="address" label="Address" autoCapitalize="words" />
      <FormField name="area" label="Area" autoCapitalize="words" />
      <PriceListField value={values.priceListId} onChange={(id) => void setFieldValue('priceListId', id)} />
      <Field
        readOnly
        label="Credit limit"
        value={creditLimit === null ? 'No limit' : formats.money(creditLimit)}
        hint="Only the office can change it"
      />
      <PositionField
        value={values}
        // The position arrives seconds later, so it must not bring back what the other fields held then.
        onChange={(position) =>
          void setValues((latest) => ({ ...latest, lat: position?.lat ?? null, lng: position?.lng ?? null }))
        }
      />
    </>
  );
};
