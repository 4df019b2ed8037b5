import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_BATCH_NO_LENGTH } from '../../../domain/batches';
import { isExpired } from '../../../domain/dates';
import { useStoreProfile } from '../../../hooks/useStoreProfile';
import { useToday } from '../../../hooks/useToday';
import { FieldRow, FormExpiryField, FormMoneyField, FormTextField } from '../../../widgets';

const getNoProps = () => ({});

/** Batch number, expiry and prices. `getScanProps(name)` adds the props of an uncertain field. */
export const BatchFields = ({ hasExpiry, packUnit, getScanProps = getNoProps }) => {
  const { t } = useTranslation('inventory');
  const today = useToday();
  const { gstScheme } = useStoreProfile();
  const [expiry, mrpPaise, purchaseRatePaise] = useWatch({
    name: ['expiry', 'mrpPaise', 'purchaseRatePaise'],
  });
  const packName = t(`common:unitNames.${packUnit}`).toLowerCase();

  return (
    <>
      <FieldRow>
        <FormTextField
          name="batchNo"
          kind="code"
          label={t('fields.batchNo')}
          maxLength={MAX_BATCH_NO_LENGTH}
          isRequired={hasExpiry}
          {...getScanProps('batchNo')}
        />
        <FormExpiryField
          name="expiry"
          label={t('common:labels.expiry')}
          isRequired={hasExpiry}
          warning={expiry && isExpired(expiry, today) ? t('warnings.pastExpiry') : undefined}
          {...getScanProps('expiry')}
        />
      </FieldRow>
      <FieldRow>
        <FormMoneyField
          name="mrpPaise"
          label={t('common:labels.mrp')}
          hint={t('fields.perPack', { packName })}
          isRequired
          minimum={1}
          {...getScanProps('mrpPaise')}
        />
        <FormMoneyField
          name="purchaseRatePaise"
          label={t('fields.purchaseRate')}
          hint={t(gstScheme === 'composition' ? 'fields.withGst' : 'fields.beforeGst', {
            packName,
          })}
          warning={
            mrpPaise && purchaseRatePaise > mrpPaise ? t('warnings.costAboveMrp') : undefined
          }
        />
      </FieldRow>
    </>
  );
};
