import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useStoredFile } from '../../hooks/useStoredFile';
import { colors, radius, sizes, spacing } from '../../theme';
import {
  AppIcon,
  AppText,
  BottomSheet,
  EmptyState,
  Inline,
  LoadingState,
  SegmentedControl,
  Touchable,
} from '../../widgets';

const ZOOM_FACTORS = [1, 2, 3];
const A4_ASPECT_RATIO = 210 / 297;

const PhotoView = ({ fileId, label, zoomFactor }) => {
  const { t } = useTranslation('purchases');
  const uri = useStoredFile(fileId);
  const { width: windowWidth } = useWindowDimensions();
  const [frameWidth, setFrameWidth] = useState(windowWidth);
  const [aspectRatio, setAspectRatio] = useState(A4_ASPECT_RATIO);
  if (uri === undefined) {
    return <LoadingState />;
  }
  if (uri === null) {
    return <EmptyState icon="image-off-outline" message={t('photos.unavailable')} />;
  }
  const width = frameWidth * zoomFactor;
  return (
    <ScrollView onLayout={event => setFrameWidth(event.nativeEvent.layout.width)}>
      <ScrollView horizontal>
        <Image
          accessible
          aria-label={label}
          source={{ uri }}
          resizeMode="contain"
          onLoad={({ nativeEvent: { source } }) => setAspectRatio(source.width / source.height)}
          style={{ width, height: width / aspectRatio }}
        />
      </ScrollView>
    </ScrollView>
  );
};

const PhotoSheet = ({ fileId, title, onClose }) => {
  const { t } = useTranslation('purchases');
  const [zoomFactor, setZoomFactor] = useState(ZOOM_FACTORS[0]);
  const options = ZOOM_FACTORS.map(value => ({
    value,
    label: value === 1 ? t('photos.fit') : t('photos.zoom', { factor: value }),
  }));
  return (
    <BottomSheet
      isTall
      isScrollable={false}
      title={title}
      onClose={onClose}
      footer={<SegmentedControl options={options} value={zoomFactor} onChange={setZoomFactor} />}
    >
      <PhotoView fileId={fileId} label={title} zoomFactor={zoomFactor} />
    </BottomSheet>
  );
};

/** One button per photographed page of a bill, which opens the photo. */
export const BillPhotos = ({ fileIds }) => {
  const { t } = useTranslation('purchases');
  const [openIndex, setOpenIndex] = useState(null);
  const getTitle = index =>
    fileIds.length === 1 ? t('photos.only') : t('photos.page', { number: index + 1 });
  if (fileIds.length === 0) {
    return null;
  }
  return (
    <Inline isWrapping>
      {fileIds.map((fileId, index) => (
        <Touchable
          key={fileId}
          label={getTitle(index)}
          onPress={() => setOpenIndex(index)}
          style={styles.button}
        >
          <AppIcon name="image-outline" size={20} color="primary" />
          <AppText variant="smallStrong">{getTitle(index)}</AppText>
        </Touchable>
      ))}
      {openIndex !== null && (
        <PhotoSheet
          fileId={fileIds[openIndex]}
          title={getTitle(openIndex)}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </Inline>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.minimumTouchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.panel,
  },
});
