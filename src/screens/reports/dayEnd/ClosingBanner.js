import { useTranslation } from 'react-i18next';

import { calculateExpectedCash } from '../../../domain/dayEnd';
import { formatDateTime, joinDetails } from '../../../localization';
import { Banner } from '../../../widgets';

import { describeCashDifference } from './cashDifference';

/** The result of a user's saved count, and a warning if cash moved after it. */
export const ClosingBanner = ({ userDay: { closing, flows } }) => {
  const { t } = useTranslation('reports');
  const { label, tone, icon } = describeCashDifference(closing, t);
  const movedPaise =
    calculateExpectedCash(flows, closing.openingCashPaise) - closing.expectedCashPaise;
  return (
    <>
      <Banner
        tone={tone}
        icon={icon}
        title={t('dayEnd.closed', { result: label })}
        message={joinDetails(
          t('dayEnd.countedAt', {
            countedPaise: closing.countedCashPaise,
            time: formatDateTime(closing.createdAt),
          }),
          closing.note
        )}
      />
      {movedPaise !== 0 && <Banner message={t('dayEnd.movedSince', { movedPaise })} />}
    </>
  );
};
