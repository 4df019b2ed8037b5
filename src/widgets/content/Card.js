import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, spacing } from '../../theme';
import { Touchable } from '../controls/Touchable';
import { DividerLine } from '../layout/DividerLine';
import { AppText } from './AppText';

const separateChildren = children =>
  Children.toArray(children)
    .filter(Boolean)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <DividerLine />}
        {child}
      </Fragment>
    ));

/** A white surface. With `isFlush` it has no padding and draws a line between its children. */
export const Card = ({ title, trailing, isFlush, onPress, label, style, children }) => {
  const cardStyle = [styles.card, isFlush ? styles.flush : styles.padded, style];
  const content = (
    <>
      {title ? (
        <View style={[styles.header, isFlush && styles.flushHeader]}>
          <AppText variant="heading" role="heading" style={styles.title}>
            {title}
          </AppText>
          {trailing}
        </View>
      ) : null}
      {isFlush ? separateChildren(children) : children}
    </>
  );
  return onPress ? (
    <Touchable label={label ?? title} onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
};

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  padded: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  flush: { overflow: 'hidden' },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  flushHeader: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  title: { flex: 1 },
});
