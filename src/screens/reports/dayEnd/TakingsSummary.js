import { useTranslation } from 'react-i18next';

import { sumFlows, sumTakings } from '../../../domain/dayEnd';
import { TENDER_MODES } from '../../../domain/tenders';
import { formatMoneyShort, formatPaymentMode, joinDetails } from '../../../localization';
import { AppText, SummaryPanel } from '../../../widgets';

/** The money that `flows` brought in by each mode, and what was sold on credit. */
export const TakingsSummary = ({ flows, name }) => {
  const { t } = useTranslation('reports');
  const duesPaise = sumFlows(flows, { kind: 'dues' });
  const creditPaise = sumFlows(flows, { mode: 'credit' });
  const notes = [
    duesPaise > 0 && t('dayEnd.includesDues', { duesPaise }),
    creditPaise > 0 && t('dayEnd.onCredit', { creditPaise }),
  ].filter(Boolean);

  return (
    <>
      <SummaryPanel
        label={joinDetails(t('dayEnd.takings'), name)}
        value={formatMoneyShort(sumTakings(flows))}
        figures={TENDER_MODES.map(mode => ({
          label: formatPaymentMode(mode),
          value: formatMoneyShort(sumTakings(flows.filter(flow => flow.mode === mode))),
        }))}
      />
      {notes.length > 0 && (
        <AppText variant="small" color="secondaryText">
          {notes.join(' ')}
        </AppText>
      )}
    </>
  );
};
