import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getCustomer, saveCustomer } from '../../database/customers';
import { normalizePhone } from '../../domain/phone';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useStoreContext } from '../../hooks/useStoreContext';
import {
  BottomSheet,
  Button,
  FormFields,
  FormGstinField,
  FormPhoneField,
  FormTextField,
} from '../../widgets';
import { useDuplicatePhoneWarning } from './useDuplicatePhoneWarning';

const PHONE_LIKE_PATTERN = /^[\d+][\d\s-]*$/;

const parseSearch = searchText =>
  PHONE_LIKE_PATTERN.test(searchText)
    ? { phone: normalizePhone(searchText) ?? searchText }
    : { name: searchText || null };

/** Creates a customer without leaving the bill. `searchText` fills the name or the phone. */
export const NewCustomerSheet = ({ searchText, onCreate, onClose }) => {
  const { t } = useTranslation('billing');
  const context = useStoreContext();
  const form = useForm({
    defaultValues: {
      name: null,
      phone: null,
      address: null,
      gstin: null,
      ...parseSearch(searchText),
    },
  });
  const phoneWarning = useDuplicatePhoneWarning(form.watch('phone'));
  const [save, isSaving] = useFormSubmit(form, async values => {
    const customerId = await saveCustomer(context, values);
    onCreate(await getCustomer(context.database, { customerId }));
  });

  return (
    <BottomSheet
      title={t('customer.new')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('customer.save')} isBusy={isSaving} onPress={save} />}
    >
      <FormFields form={form}>
        <FormTextField name="name" label={t('common:labels.name')} isRequired />
        <FormPhoneField name="phone" label={t('common:labels.phone')} warning={phoneWarning} />
        <FormTextField name="address" kind="address" label={t('common:labels.address')} />
        <FormGstinField name="gstin" label={t('common:labels.gstin')} onSubmitEditing={save} />
      </FormFields>
    </BottomSheet>
  );
};
