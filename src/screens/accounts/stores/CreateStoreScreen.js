import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useAsyncQuery } from '../../../hooks/useAsyncQuery';
import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { RouteName } from '../../../navigation/routeNames';
import { selectStores } from '../../../slices/session';
import {
  Banner,
  Button,
  Card,
  FormFields,
  IconAction,
  IconTile,
  ListRow,
  Screen,
  ScrollBody,
} from '../../../widgets';
import { useUnsentChangeCounter } from '../useUnsentChangeCounter';

import { getLogoUri, LogoPicker } from './LogoPicker';
import { StoreFields } from './StoreFields';
import { useCreateStore } from './useCreateStore';

const BLANK_STORE = {
  name: null,
  gstin: null,
  drugLicence: null,
  address: null,
  phone: null,
  logo: null,
};

/** For a user without a store, who may be invited staff, or removed staff with unsent bills. */
const StaffJoinHint = ({ onJoin }) => {
  const { t } = useTranslation('accounts');
  const { data: unsentCount } = useAsyncQuery(useUnsentChangeCounter());
  return (
    <>
      {unsentCount > 0 && (
        <Banner
          title={t('unsentCount', { count: unsentCount })}
          message={t('createStore.unsentMessage')}
        />
      )}
      <Card isFlush>
        <ListRow
          leading={<IconTile icon="ticket-confirmation-outline" />}
          title={t('join.title')}
          subtitle={t('createStore.joinHint')}
          hasChevron
          onPress={onJoin}
        />
      </Card>
    </>
  );
};

/** Creates the user's first store, or another branch. */
export const CreateStoreScreen = ({ navigation }) => {
  const { t } = useTranslation('accounts');
  const isFirstStore = useSelector(selectStores).length === 0;
  const form = useForm({ defaultValues: BLANK_STORE });
  const logo = useWatch({ control: form.control, name: 'logo' });
  const [createStore, isCreating] = useFormSubmit(form, useCreateStore());
  useUnsavedChangesGuard(form.formState.isDirty);

  return (
    <Screen
      title={isFirstStore ? t('createStore.title') : t('stores.add')}
      subtitle={t('createStore.subtitle')}
      hasSyncStatus={false}
      actions={
        isFirstStore && (
          <IconAction
            icon="account-circle-outline"
            label={t('account.title')}
            onPress={() => navigation.navigate(RouteName.ACCOUNT)}
          />
        )
      }
      footer={<Button label={t('createStore.submit')} isBusy={isCreating} onPress={createStore} />}
    >
      <ScrollBody>
        {isFirstStore && <StaffJoinHint onJoin={() => navigation.navigate(RouteName.JOIN_STORE)} />}
        <FormFields form={form}>
          <StoreFields />
        </FormFields>
        <LogoPicker
          uri={getLogoUri(logo)}
          onChange={pickedLogo => form.setValue('logo', pickedLogo, { shouldDirty: true })}
        />
      </ScrollBody>
    </Screen>
  );
};
