import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { countStockAlerts } from '../../database/inventory';
import { updateStoreProfile } from '../../database/storeProfile';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOwner } from '../../hooks/useIsOwner';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useStoreProfile } from '../../hooks/useStoreProfile';
import { useToday } from '../../hooks/useToday';
import { useUnsavedChangesGuard } from '../../hooks/useUnsavedChangesGuard';
import { RouteName } from '../../navigation/routeNames';
import {
  AppText,
  Button,
  Card,
  FormFields,
  FormIntegerField,
  Screen,
  ScrollBody,
  SegmentedControl,
  Tag,
  useToast,
} from '../../widgets';

import { MorningAlertCard } from './alerts/MorningAlertCard';

const COMMON_DAY_COUNTS = [30, 60, 90, 180];
const MAX_DAY_COUNT = 730;

/** The expiry window, which the owner sets for the store, and this phone's morning notification. */
export const AlertSettingsScreen = ({ navigation }) => {
  const { t } = useTranslation('inventory');
  const context = useStoreContext();
  const isOwner = useIsOwner();
  const today = useToday();
  const { showToast } = useToast();
  const profile = useStoreProfile();
  const form = useForm({ defaultValues: { expiryAlertDays: profile.expiryAlertDays } });
  const allowLeave = useUnsavedChangesGuard(form.formState.isDirty);
  const dayCount = useWatch({ control: form.control, name: 'expiryAlertDays' });
  const expiryAlertDays = Math.min(dayCount || 0, MAX_DAY_COUNT);
  const { data: counts } = useLiveQuery(
    database => countStockAlerts(database, { today, expiryAlertDays }),
    [expiryAlertDays, today]
  );

  const [save, isSaving] = useFormSubmit(form, async values => {
    await updateStoreProfile(context, values);
    showToast(t('common:labels.saved'));
    allowLeave();
    navigation.goBack();
  });

  const renderCount = (count, tone) =>
    counts && <Tag tone={count > 0 ? tone : 'neutral'} label={t('alerts.countNow', { count })} />;

  return (
    <Screen
      title={t('alerts.title')}
      footer={isOwner && <Button label={t('alerts.save')} isBusy={isSaving} onPress={save} />}
    >
      <ScrollBody>
        <Card
          title={t('alerts.expiryTitle')}
          trailing={renderCount(counts?.expiringCount, 'danger')}
        >
          <FormFields form={form}>
            <FormIntegerField
              name="expiryAlertDays"
              label={t('alerts.dayCount')}
              suffix={t('alerts.days')}
              hint={isOwner ? undefined : t('alerts.ownerOnly')}
              isRequired={isOwner}
              isDisabled={!isOwner}
              minimum={1}
              maximum={MAX_DAY_COUNT}
            />
            {isOwner && (
              <SegmentedControl
                value={dayCount}
                options={COMMON_DAY_COUNTS.map(value => ({
                  value,
                  label: t('alerts.dayOption', { dayCount: value }),
                }))}
                onChange={value =>
                  form.setValue('expiryAlertDays', value, {
                    shouldDirty: true,
                    shouldValidate: true,
                  })
                }
              />
            )}
          </FormFields>
        </Card>
        <Card title={t('filters.low')} trailing={renderCount(counts?.lowStockCount, 'warning')}>
          <AppText color="secondaryText">{t('alerts.lowStockMessage')}</AppText>
          {isOwner && (
            <Button
              isCompact
              variant="outline"
              icon="chart-line"
              label={t('alerts.suggestLevels')}
              onPress={() => navigation.navigate(RouteName.REORDER_SUGGESTIONS)}
            />
          )}
        </Card>
        <MorningAlertCard />
      </ScrollBody>
    </Screen>
  );
};
