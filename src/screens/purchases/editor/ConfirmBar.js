import { useTranslation } from 'react-i18next';

import { formatMoneyShort } from '../../../localization';
import { AppText, Button, Inline, Tag } from '../../../widgets';

const describeDifference = (differencePaise, t) => {
  if (differencePaise === 0) {
    return { tone: 'success', icon: 'check', label: t('totals.matches') };
  }
  const key = differencePaise > 0 ? 'totals.higher' : 'totals.lower';
  return { tone: 'warning', label: t(key, { amountPaise: Math.abs(differencePaise) }) };
};

/** Compares the lines with the printed total, above the button that saves the purchase. */
export const ConfirmBar = ({ draft, totals, isSaving, onConfirm }) => {
  const { t } = useTranslation('purchases');
  const count = draft.lines.length;
  const label = draft.source === 'saved' ? t('editor.save') : t('editor.confirm', { count });
  return (
    <>
      {totals.differencePaise !== null && (
        <Inline justify="space-between" isWrapping>
          <AppText variant="small" color="secondaryText">
            {t('totals.printed', { amountPaise: draft.printedTotalPaise })}
          </AppText>
          <Tag {...describeDifference(totals.differencePaise, t)} />
        </Inline>
      )}
      <Button
        label={label}
        amount={formatMoneyShort(totals.totalPaise)}
        isBusy={isSaving}
        onPress={onConfirm}
      />
    </>
  );
};
