import { useFormSubmit } from '../../hooks/useFormSubmit';
import { BottomSheet, Button, FormFields } from '../../widgets';

/** A sheet with one form and its save button. */
export const FormSheet = ({
  title,
  form,
  submitLabel,
  submitVariant,
  onSubmit,
  onClose,
  children,
}) => {
  const [submit, isSubmitting] = useFormSubmit(form, onSubmit);
  return (
    <BottomSheet
      title={title}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          variant={submitVariant}
          isBusy={isSubmitting}
          onPress={submit}
        />
      }
    >
      <FormFields form={form}>{children}</FormFields>
    </BottomSheet>
  );
};
