import { useTranslation } from 'react-i18next';

import { getGstinStateCode, matchesGstinPattern } from '../../../domain/gst';
import { useIsOwner } from '../../../hooks/useIsOwner';
import { useStoreProfile } from '../../../hooks/useStoreProfile';
import {
  FormChoiceField,
  FormFields,
  FormGstinField,
  FormMoneyField,
  FormPercentField,
  FormPhoneField,
  FormTextField,
} from '../../../widgets';
import { useDuplicatePhoneWarning } from '../useDuplicatePhoneWarning';

/** The form has no minus sign: an opening balance is an amount and `isOpeningAdvance`. */
export const getCustomerFormValues = (customer = {}) => ({
  name: customer.name ?? null,
  phone: customer.phone ?? null,
  address: customer.address ?? null,
  gstin: customer.gstin ?? null,
  discountBasisPoints: customer.defaultDiscountBasisPoints || null,
  openingPaise: Math.abs(customer.openingDuesPaise) || null,
  isOpeningAdvance: customer.openingDuesPaise < 0,
});

/** Returns the `customers` columns that form values stand for. */
export const getCustomerColumns = ({
  discountBasisPoints,
  openingPaise,
  isOpeningAdvance,
  ...columns
}) => ({
  ...columns,
  defaultDiscountBasisPoints: discountBasisPoints ?? 0,
  openingDuesPaise: (isOpeningAdvance ? -openingPaise : openingPaise) || 0,
});

/** The fields of a new customer, or of the customer `customerId`. */
export const CustomerFields = ({ form, customerId }) => {
  const { t } = useTranslation('customers');
  const { stateCode } = useStoreProfile();
  const isOwner = useIsOwner();
  const { phone, gstin, openingPaise } = form.watch();
  const phoneWarning = useDuplicatePhoneWarning(phone, customerId);
  const isOpeningLocked = Boolean(customerId) && !isOwner;
  const isOtherState = matchesGstinPattern(gstin ?? '') && getGstinStateCode(gstin) !== stateCode;

  return (
    <FormFields form={form}>
      <FormTextField
        name="name"
        label={t('common:labels.name')}
        isRequired
        autoFocus={!customerId}
      />
      <FormPhoneField name="phone" label={t('common:labels.phone')} warning={phoneWarning} />
      <FormTextField name="address" kind="address" label={t('common:labels.address')} />
      <FormGstinField
        name="gstin"
        label={t('common:labels.gstin')}
        warning={isOtherState ? t('form.otherState') : undefined}
      />
      <FormPercentField
        name="discountBasisPoints"
        label={t('form.discount')}
        hint={t('form.discountHint')}
      />
      <FormMoneyField
        name="openingPaise"
        label={t('form.opening')}
        hint={isOpeningLocked ? t('errors.openingDuesOwnerOnly') : t('form.openingHint')}
        isDisabled={isOpeningLocked}
      />
      {openingPaise > 0 && !isOpeningLocked && (
        <FormChoiceField
          name="isOpeningAdvance"
          label={t('form.openingKind')}
          options={[
            { value: false, label: t('form.openingOwed') },
            { value: true, label: t('form.openingAdvance') },
          ]}
        />
      )}
    </FormFields>
  );
};
