import { type Customer, type CustomerDetails, nameOfField } from '@sfr/domain';
import { selectCustomerWithTaxId } from '@sfr/offline';
import { useFormikContext } from 'formik';

import { Field, FormField, Notice } from '../../../components';
import { useAppSelector, useFormats, useT } from '../../../hooks';
import { customerWords } from '../words';

import { PositionField } from './PositionField';
import { PriceListField } from './PriceListField';

export const CustomerFields = ({ customer }: { customer: Customer | undefined }) => {
  const t = useT();
  const formats = useFormats();
  const { values, setValues, setFieldValue } = useFormikContext<CustomerDetails>();
  const sameTaxId = useAppSelector((state) => selectCustomerWithTaxId(state, values.taxId, customer?.id));
  const creditLimit = customer?.creditLimit ?? null;

  return (
    <>
      <FormField name="name" label={t(nameOfField('name'))} autoCapitalize="words" />
      <FormField name="shopName" label={t(nameOfField('shopName'))} autoCapitalize="words" />
      <FormField name="taxId" label={t(nameOfField('taxId'))} autoCapitalize="characters" autoCorrect={false} />
      {sameTaxId && <Notice tone="warning" text={t(customerWords.sameTaxId, { name: sameTaxId.name })} />}
      <FormField name="contact" label={t(nameOfField('contact'))} autoCapitalize="words" />
      <FormField name="phone" label={t(nameOfField('phone'))} inputMode="tel" />
      <FormField
        name="email"
        label={t(nameOfField('email'))}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormField name="address" label={t(nameOfField('address'))} autoCapitalize="words" />
      <FormField name="area" label={t(nameOfField('area'))} autoCapitalize="words" />
      <PriceListField value={values.priceListId} onChange={(id) => void setFieldValue('priceListId', id)} />
      <Field
        readOnly
        label={t(customerWords.creditLimit)}
        value={creditLimit === null ? t(customerWords.noLimit) : formats.money(creditLimit)}
        hint={t(customerWords.officeOnly)}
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
