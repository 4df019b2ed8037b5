import { useTranslation } from 'react-i18next';

import { IconTile, ListRow } from '../../widgets';

/** One file to share. With `disabledReason` the row shows it and cannot be pressed. */
export const ExportRow = ({ kind, disabledReason, onPress }) => {
  const { t } = useTranslation('exports');
  const title = t(`files.${kind.key}.title`);
  return (
    <ListRow
      leading={<IconTile icon={kind.icon} tone={disabledReason ? 'neutral' : 'primary'} />}
      title={title}
      subtitle={disabledReason || t(`files.${kind.key}.description`)}
      label={t('shareFile', { title })}
      isMuted={Boolean(disabledReason)}
      hasChevron={!disabledReason}
      onPress={disabledReason ? undefined : onPress}
    />
  );
};
