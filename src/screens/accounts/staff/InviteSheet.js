import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { postInvite } from '../../../api/storeApi';
import { useApi } from '../../../hooks/useApi';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStoreProfile } from '../../../hooks/useStoreProfile';
import { useWhatsApp } from '../../../hooks/useWhatsApp';
import { formatCalendarDate } from '../../../localization';
import { AppText, Banner, BottomSheet, Button, FormFields, FormTextField } from '../../../widgets';
import { CodePanel } from '../CodePanel';
import { useApiFormSubmit } from '../useApiFormSubmit';

const InviteForm = ({ form, onSubmit }) => {
  const { t } = useTranslation('accounts');
  return (
    <>
      <AppText color="secondaryText">{t('invite.message')}</AppText>
      <FormFields form={form}>
        <FormTextField name="name" label={t('invite.name')} />
        <FormTextField
          name="email"
          kind="email"
          autoComplete="off"
          label={t('invite.email')}
          hint={t('invite.emailHint')}
          onSubmitEditing={onSubmit}
        />
      </FormFields>
    </>
  );
};

const InviteCode = ({ invite }) => {
  const { t } = useTranslation('accounts');
  return (
    <>
      <CodePanel caption={t('fields.inviteCode')} code={invite.code} />
      {invite.email ? (
        <Banner tone="success" message={t('invite.mailed', { email: invite.email })} />
      ) : null}
      <AppText color="secondaryText">
        {t('invite.instructions', { date: formatCalendarDate(invite.expiresAt) })}
      </AppText>
    </>
  );
};

/** Creates a single-use invite code, then shows it for sharing. */
export const InviteSheet = ({ onCreated, onClose }) => {
  const { t } = useTranslation('accounts');
  const api = useApi();
  const store = useStoreProfile();
  const sendWhatsApp = useWhatsApp();
  const [invite, setInvite] = useState(null);
  const form = useForm({ defaultValues: { name: null, email: null } });

  const [createInvite, isCreating] = useApiFormSubmit(
    form,
    { invalid_email: 'email' },
    async values => {
      setInvite(await postInvite(api, store.id, values));
      onCreated();
    }
  );
  const [shareInvite] = useAsyncAction(() => {
    const date = formatCalendarDate(invite.expiresAt);
    return sendWhatsApp({
      text: t('invite.shareText', { storeName: store.name, code: invite.code, date }),
    });
  });

  return (
    <BottomSheet
      title={t('invite.title')}
      isDirty={form.formState.isDirty && !invite}
      onClose={onClose}
      footer={
        invite ? (
          <Button icon="whatsapp" label={t('invite.share')} onPress={shareInvite} />
        ) : (
          <Button label={t('invite.submit')} isBusy={isCreating} onPress={createInvite} />
        )
      }
    >
      {invite ? <InviteCode invite={invite} /> : <InviteForm form={form} onSubmit={createInvite} />}
    </BottomSheet>
  );
};
