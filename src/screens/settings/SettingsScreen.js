import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useIsOwner } from '../../hooks/useIsOwner';
import { useStoreContext } from '../../hooks/useStoreContext';
import { useStoreProfile } from '../../hooks/useStoreProfile';
import { joinDetails, LANGUAGES } from '../../localization';
import { RouteName } from '../../navigation/routeNames';
import { INVOICE_FONTS } from '../../printing/html/fonts';
import { selectSettings, settingsChanged } from '../../slices/settings';
import { Card, ListRow, Screen, ScrollBody, SectionHeading, SegmentedControl } from '../../widgets';

/** Each setting with its current value. Staff see only those of this phone and their account. */
export const SettingsScreen = ({ navigation }) => {
  const { t } = useTranslation('settings');
  const dispatch = useDispatch();
  const isOwner = useIsOwner();
  const store = useStoreProfile();
  const { user } = useStoreContext();
  const { language, printer, paperWidthMm } = useSelector(selectSettings);

  const renderLink = (routeName, icon, title, subtitle) => (
    <ListRow
      hasChevron
      icon={icon}
      title={title}
      subtitle={subtitle}
      onPress={() => navigation.navigate(routeName)}
    />
  );
  const invoiceSummary = joinDetails(
    t(`invoice.templates.${store.templateNo}.name`),
    INVOICE_FONTS[store.font].label,
    store.upiId ?? t('invoice.noUpiId')
  );
  const printerSummary = printer
    ? joinDetails(printer.name, t('printer.millimetres', { width: paperWidthMm }))
    : t('printer.notSetUp');

  return (
    <Screen title={t('title')}>
      <ScrollBody>
        {isOwner && (
          <>
            <SectionHeading title={t('sections.store')} />
            <Card isFlush>
              {renderLink(
                RouteName.STORE_PROFILE,
                'storefront-outline',
                t('profile.title'),
                joinDetails(store.name, store.gstin)
              )}
              {renderLink(
                RouteName.INVOICE_SETTINGS,
                'receipt-text-outline',
                t('invoice.title'),
                invoiceSummary
              )}
              {renderLink(
                RouteName.STAFF,
                'account-multiple-outline',
                t('links.staff'),
                t('links.staffSummary')
              )}
              {renderLink(
                RouteName.ALERT_SETTINGS,
                'bell-outline',
                t('links.alerts'),
                t('links.alertsSummary', { count: store.expiryAlertDays })
              )}
            </Card>
          </>
        )}
        <SectionHeading title={t('sections.device')} />
        <Card isFlush>
          {renderLink(
            RouteName.PRINTER_SETTINGS,
            'printer-outline',
            t('printer.title'),
            printerSummary
          )}
          {renderLink(
            RouteName.SYNC,
            'cloud-sync-outline',
            t('links.sync'),
            t('links.syncSummary')
          )}
          {renderLink(
            RouteName.ACCOUNT,
            'account-circle-outline',
            t('links.account'),
            joinDetails(user.name, t(`common:roles.${user.role}`))
          )}
        </Card>
        <SectionHeading title={t('sections.language')} />
        <SegmentedControl
          options={LANGUAGES}
          value={language}
          onChange={value => dispatch(settingsChanged({ language: value }))}
        />
      </ScrollBody>
    </Screen>
  );
};
