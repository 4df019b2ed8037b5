import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { updateStoreProfile } from '../../database/storeProfile';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useStoreProfile } from '../../hooks/useStoreProfile';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { useToast } from '../../widgets';

/**
 * A form over the columns `fieldNames` of the store's row. `save` sends only the edited fields,
 * so it keeps what another device changed meanwhile, and then closes the screen. `extraValues`
 * are the defaults of fields without a column, which `toColumns(edits)` converts.
 */
export const useStoreProfileForm = (
  fieldNames,
  { extraValues, toColumns = edits => edits } = {}
) => {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const context = useStoreContext();
  const store = useStoreProfile();
  const { showToast } = useToast();
  const form = useForm({
    defaultValues: {
      ...Object.fromEntries(fieldNames.map(name => [name, store[name]])),
      ...extraValues,
    },
  });
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);

  const [save, isSaving] = useFormSubmit(form, async values => {
    const editedEntries = Object.entries(values).filter(
      ([name, value]) => value !== form.formState.defaultValues[name]
    );
    await updateStoreProfile(context, await toColumns(Object.fromEntries(editedEntries)));
    allowLeave();
    showToast(t('saved'), { tone: 'success' });
    navigation.goBack();
  });

  return { form, save, isSaving };
};
