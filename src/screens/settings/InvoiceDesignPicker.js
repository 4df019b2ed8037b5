import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { INVOICE_FONTS } from '../../printing/html/fonts';
import { TEMPLATE_NUMBERS } from '../../printing/templates';
import { AppText, Stack } from '../../widgets';
import { ChoiceStrip } from './ChoiceStrip';
import { TemplateThumbnail } from './TemplateThumbnail';

const FONT_OPTIONS = Object.entries(INVOICE_FONTS).map(([value, { label, family }]) => ({
  value,
  label,
  content: <AppText style={{ fontFamily: `${family}-Regular` }}>{label}</AppText>,
}));

/** Chooses the `templateNo` and `font` of `form`. */
export const InvoiceDesignPicker = ({ form: { control } }) => {
  const { t } = useTranslation('settings');
  const { field: template } = useController({ control, name: 'templateNo' });
  const { field: font } = useController({ control, name: 'font' });

  const templateOptions = TEMPLATE_NUMBERS.map(templateNo => {
    const name = t(`invoice.templates.${templateNo}.name`);
    const paper = t(`invoice.templates.${templateNo}.paper`);
    return {
      value: templateNo,
      label: t('invoice.templateLabel', { templateNo, name, paper }),
      content: (
        <>
          <TemplateThumbnail templateNo={templateNo} />
          <AppText variant="smallStrong">{`${templateNo}. ${name}`}</AppText>
          <AppText variant="caption" color="secondaryText" style={styles.paper}>
            {paper}
          </AppText>
        </>
      ),
    };
  });

  return (
    <Stack gap="sm">
      <ChoiceStrip
        label={t('invoice.template')}
        options={templateOptions}
        value={template.value}
        onChange={template.onChange}
      />
      <ChoiceStrip
        label={t('invoice.font')}
        options={FONT_OPTIONS}
        value={font.value}
        onChange={font.onChange}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  paper: { marginTop: -2 },
});
