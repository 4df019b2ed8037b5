import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GST_RATES } from '../../../domain/gst';
import { changeCells } from '../../../purchasing/draft';
import { Banner, OptionSheet } from '../../../widgets';

const GST_OPTIONS = GST_RATES.map(value => ({ value, label: `${value}%` }));

const lacksGstRate = line => line.printed !== null && line.gstRate === null;

/** Sets one GST rate on all scanned or imported lines that have none, if there are several. */
export const MissingGstBanner = ({ lines, onUpdateLines }) => {
  const { t } = useTranslation('purchases');
  const [isChoosing, setIsChoosing] = useState(false);
  const count = lines.filter(lacksGstRate).length;
  const applyRate = gstRate => {
    setIsChoosing(false);
    onUpdateLines(current =>
      current.map(line => (lacksGstRate(line) ? changeCells(line, { gstRate }) : line))
    );
  };
  if (count < 2) {
    return null;
  }
  return (
    <>
      <Banner
        message={t('editor.missingGst', { count })}
        actionLabel={t('editor.setGst')}
        onAction={() => setIsChoosing(true)}
      />
      {isChoosing && (
        <OptionSheet
          title={t('editor.setGstTitle', { count })}
          options={GST_OPTIONS}
          onSelect={applyRate}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};
