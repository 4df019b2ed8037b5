import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { searchMedicines } from '../../../database/medicineSearch';
import { findMedicinesByName } from '../../../database/medicines';
import { MEDICINE_TEXT_LIMITS } from '../../../domain/medicines';
import { useLiveQuery } from '../../../hooks/useLiveQuery';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../localization';
import { Banner, Button, Card, FormTextField, IconTile, ListRow } from '../../../widgets';

import { formatStock } from '../stockLabels';

import { guessUnits } from './stockFormValues';

const SUGGESTION_COUNT = 4;

const findSimilarMedicines = async (database, { name, today }) => ({
  suggestions: await searchMedicines(database, { query: name, today, limit: SUGGESTION_COUNT }),
  duplicate: name === '' ? null : (await findMedicinesByName(database, name))[0],
});

/** The stored medicine that the stock is for. */
export const ChosenMedicine = ({ medicine, onClear }) => {
  const { t } = useTranslation('inventory');
  return (
    <Card isFlush>
      <ListRow
        leading={<IconTile icon="pill" />}
        title={medicine.name}
        subtitle={joinDetails(
          medicine.manufacturer,
          medicine.rack && t('addStock.rack', { rack: medicine.rack }),
          medicine.archivedAt && t('addStock.willRestore')
        )}
        trailing={
          <Button isCompact variant="text" label={t('addStock.change')} onPress={onClear} />
        }
      />
    </Card>
  );
};

/** The name of a new medicine. Stored medicines with a similar name are offered below. */
export const NewMedicineFields = ({ scanProps, onChoose }) => {
  const { t } = useTranslation('inventory');
  const { getValues, setValue } = useFormContext();
  const today = useToday();
  const name = useWatch({ name: 'name' }) ?? '';
  const [dismissedName, setDismissedName] = useState(null);

  const { data: { suggestions = [], duplicate } = {} } = useLiveQuery(
    database => findSimilarMedicines(database, { name, today }),
    [name, today]
  );
  const isSuggesting = suggestions.length > 0 && name !== '' && name !== dismissedName;

  const followName = typedName => {
    scanProps.onChange?.();
    const { packUnit, looseUnit } = guessUnits(typedName);
    setValue('looseUnit', looseUnit);
    // A pack unit that differs from the guess for the previous name was chosen by the user.
    if (getValues('packUnit') === guessUnits(name).packUnit) {
      setValue('packUnit', packUnit);
    }
  };

  return (
    <>
      <FormTextField
        name="name"
        label={t('fields.name')}
        placeholder={t('addStock.namePlaceholder')}
        maxLength={MEDICINE_TEXT_LIMITS.name}
        isRequired
        {...scanProps}
        onChange={followName}
      />
      {isSuggesting && (
        <Card isFlush>
          {suggestions.map(medicine => (
            <ListRow
              key={medicine.id}
              title={medicine.name}
              subtitle={medicine.manufacturer}
              valueCaption={formatStock(medicine.quantity, medicine)}
              hasChevron
              onPress={() => onChoose(medicine.id)}
            />
          ))}
          <ListRow
            isAction
            title={t('picker.create', { name })}
            onPress={() => setDismissedName(name)}
          />
        </Card>
      )}
      {duplicate && (!isSuggesting || duplicate.archivedAt) ? (
        <Banner
          message={t(duplicate.archivedAt ? 'duplicate.archivedNotice' : 'duplicate.notice', {
            name: duplicate.name,
          })}
          actionLabel={t('duplicate.use')}
          onAction={() => onChoose(duplicate.id)}
        />
      ) : null}
    </>
  );
};
