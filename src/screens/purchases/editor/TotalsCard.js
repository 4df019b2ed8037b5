import { useTranslation } from 'react-i18next';

import { Card, FieldRow, MoneyField } from '../../../widgets';
import { TotalRows } from '../TotalRows';

/** The footer discount and printed total of the bill, above the total that its lines give. */
export const TotalsCard = ({ draft, totals, errors, onChange }) => {
  const { t } = useTranslation('purchases');
  const bindField = field => ({
    value: draft[field],
    error: errors[field] && t(errors[field]),
    onChange: value => onChange({ [field]: value }),
    returnKeyType: 'done',
  });
  return (
    <Card>
      <FieldRow>
        <MoneyField label={t('fields.footerDiscount')} {...bindField('footerDiscountPaise')} />
        <MoneyField label={t('fields.printedTotal')} {...bindField('printedTotalPaise')} />
      </FieldRow>
      <TotalRows totals={totals} />
    </Card>
  );
};
