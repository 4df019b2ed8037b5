import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { updateMedicines } from '../../../database/medicineEdits';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { AppText, BottomSheet, Button, ChoiceField, useToast } from '../../../widgets';
import { GST_OPTIONS, listScheduleOptions } from '../stockLabels';

/** Sets the GST rate, the schedule or both on `medicineIds`. An undefined choice changes nothing. */
export const TaxChangeSheet = ({ medicineIds, onSaved, onClose }) => {
  const { t } = useTranslation('inventory');
  const context = useStoreContext();
  const { showToast } = useToast();
  const [gstRate, setGstRate] = useState(undefined);
  const [schedule, setSchedule] = useState(undefined);
  const count = medicineIds.length;
  const unchangedOption = { value: undefined, label: t('tax.unchanged') };

  const [save, isSaving] = useAsyncAction(async () => {
    await updateMedicines(
      context,
      medicineIds.map(id => ({ id, gstRate, schedule }))
    );
    onSaved();
    showToast(t('tax.saved', { count }));
  });

  return (
    <BottomSheet
      title={t('tax.change', { count })}
      onClose={onClose}
      footer={
        <Button
          label={t('tax.apply', { count })}
          isBusy={isSaving}
          disabledReason={
            gstRate === undefined && schedule === undefined ? t('tax.chooseChange') : undefined
          }
          onPress={save}
        />
      }
    >
      <ChoiceField
        label={t('fields.gstRate')}
        options={[unchangedOption, ...GST_OPTIONS]}
        value={gstRate}
        onChange={setGstRate}
      />
      <ChoiceField
        label={t('fields.schedule')}
        options={[unchangedOption, ...listScheduleOptions()]}
        value={schedule}
        onChange={setSchedule}
      />
      <AppText variant="small" color="secondaryText">
        {t('tax.pastBills')}
      </AppText>
    </BottomSheet>
  );
};
