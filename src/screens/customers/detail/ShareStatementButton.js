import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listStatementEntries } from '../../../database/statements';
import { addDays, addMonths } from '../../../domain/dates';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSharePdf } from '../../../hooks/useSharePdf';
import { useStoreContext } from '../../../hooks/useStoreContext';
import { useToday } from '../../../hooks/useToday';
import { Button, OptionSheet } from '../../../widgets';
import { buildStatementTable } from './statementText';

const getStartDatesByPeriod = today => ({
  month: addDays(today, -29),
  year: addDays(addMonths(today, -12), 1),
  all: '',
});

/** Asks for a period and shares the customer's statement as a PDF. */
export const ShareStatementButton = ({ customer }) => {
  const { t } = useTranslation('customers');
  const { database } = useStoreContext();
  const today = useToday();
  const { shareTablePdf } = useSharePdf();
  const [isChoosing, setIsChoosing] = useState(false);
  const startDatesByPeriod = getStartDatesByPeriod(today);

  const [shareStatement, isSharing] = useAsyncAction(async period => {
    const startDate = startDatesByPeriod[period];
    const entries = await listStatementEntries(database, { customerId: customer.id, startDate });
    await shareTablePdf(buildStatementTable({ customer, entries, startDate, endDate: today }));
  });

  return (
    <>
      <Button
        isCompact
        variant="outline"
        icon="share-variant-outline"
        label={t('statement.share')}
        isBusy={isSharing}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={t('statement.share')}
          options={Object.keys(startDatesByPeriod).map(value => ({
            value,
            label: t(`statement.periods.${value}`),
          }))}
          onSelect={shareStatement}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};
