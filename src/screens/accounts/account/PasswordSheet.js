import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, FormFields } from '../../../widgets';
import { NewPasswordField, PasswordField } from '../credentialFields';
import { useApiFormSubmit } from '../useApiFormSubmit';

/** Asks for the current password, and with `hasNewPassword` a new one, below `children`. */
export const PasswordSheet = ({
  title,
  submitLabel,
  submitVariant,
  hasNewPassword,
  onSubmit,
  onClose,
  children,
}) => {
  const { t } = useTranslation('accounts');
  const form = useForm({
    defaultValues: { password: null, ...(hasNewPassword && { newPassword: null }) },
  });
  const [submit, isSubmitting] = useApiFormSubmit(form, { wrong_password: 'password' }, onSubmit);

  return (
    <BottomSheet
      title={title}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          variant={submitVariant}
          label={submitLabel}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      {children}
      <FormFields form={form}>
        <PasswordField label={t('fields.currentPassword')} />
        {hasNewPassword && <NewPasswordField onSubmitEditing={submit} />}
      </FormFields>
    </BottomSheet>
  );
};
