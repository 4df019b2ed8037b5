import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useStoreProfile } from '../../hooks/useStoreProfile';
import { createQrPath } from '../../printing/qrCode';
import { buildUpiRequest } from '../../printing/upi';
import { documentColors } from '../../theme/documentColors';
import { AppText, Inline } from '../../widgets';

const QR_CODE_SIZE = 148;

/** The QR code that pays `amountPaise` to the store. Renders nothing without a UPI ID. */
export const UpiQrCode = ({ amountPaise }) => {
  const { t } = useTranslation('invoices');
  const store = useStoreProfile();
  const link = buildUpiRequest(store, amountPaise)?.link;
  const qrCode = useMemo(() => link && createQrPath(link), [link]);
  if (!qrCode) {
    return null;
  }
  return (
    <Inline gap="md">
      <View accessible role="img" aria-label={t('upi.label', { amountPaise })}>
        <Svg
          width={QR_CODE_SIZE}
          height={QR_CODE_SIZE}
          viewBox={`0 0 ${qrCode.size} ${qrCode.size}`}
        >
          <Rect width={qrCode.size} height={qrCode.size} fill={documentColors.paper} />
          <Path d={qrCode.pathData} fill={documentColors.black} />
        </Svg>
      </View>
      <View style={styles.caption}>
        <AppText variant="heading">{t('upi.title', { amountPaise })}</AppText>
        <AppText variant="small">{store.upiId}</AppText>
        <AppText variant="small" color="secondaryText">
          {t('upi.confirmationHint')}
        </AppText>
      </View>
    </Inline>
  );
};

const styles = StyleSheet.create({
  caption: { flex: 1 },
});
