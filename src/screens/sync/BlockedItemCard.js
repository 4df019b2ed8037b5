import { StyleSheet } from 'react-native';

import { AppText, Card, Inline, Stack, Tag } from '../../widgets';

/** A change or photo that the server has not taken, with the reason. `children` are its actions. */
export const BlockedItemCard = ({ title, subtitle, tag, reason, notes = [], children }) => (
  <Card>
    <Stack gap="sm">
      <Inline align="flex-start">
        <Stack gap="xs" style={styles.heading}>
          <AppText variant="strong">{title}</AppText>
          {subtitle ? (
            <AppText variant="small" color="secondaryText">
              {subtitle}
            </AppText>
          ) : null}
        </Stack>
        <Tag {...tag} />
      </Inline>
      <AppText>{reason}</AppText>
      {notes.filter(Boolean).map(note => (
        <AppText key={note} variant="small" color="secondaryText">
          {note}
        </AppText>
      ))}
      <Inline isWrapping>{children}</Inline>
    </Stack>
  </Card>
);

const styles = StyleSheet.create({
  heading: { flex: 1 },
});
