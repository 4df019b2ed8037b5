import { useCallback, useContext, useImperativeHandle, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { ScreenContext, ScrollToViewContext } from './layoutContexts';

/** Scrolling content, in a column of readable width unless `isWide`. */
export const ScrollBody = ({
  isPadded = true,
  isWide,
  contentContainerStyle,
  children,
  ref,
  ...props
}) => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const screen = useContext(ScreenContext);
  useImperativeHandle(ref, () => scrollRef.current);

  const scrollToView = useCallback(view => {
    view.measureLayout(contentRef.current, (x, y) =>
      scrollRef.current?.scrollTo({ y: Math.max(y - spacing.lg, 0) })
    );
  }, []);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.container, { paddingBottom: screen?.bottomClearance }]}
      {...props}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[
          styles.container,
          !isWide && styles.readable,
          isPadded && styles.padded,
          contentContainerStyle,
        ]}
      >
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  readable: { alignSelf: 'center', width: '100%', maxWidth: sizes.contentWidth },
  padded: { gap: spacing.md, padding: spacing.lg },
});
