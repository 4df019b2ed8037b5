import { useRef } from 'react';

const SCROLL_RETRY_DELAY_MS = 200;

/** Scrolls the list of lines. Spread `listProps` onto its `FlatList`. */
export const useListScroll = () => {
  const listRef = useRef(null);
  const isEndRequestedRef = useRef(false);

  const scrollToLine = index => {
    if (index < listRef.current?.props.data.length) {
      listRef.current.scrollToIndex({ index });
    }
  };

  return {
    scrollToLine,
    scrollToTop: () => listRef.current?.scrollToOffset({ offset: 0 }),
    scrollToEnd: () => listRef.current?.scrollToEnd(),
    /** Shows the last line once the list has grown by it. */
    followNewLine: () => {
      isEndRequestedRef.current = true;
    },
    listProps: {
      ref: listRef,
      onContentSizeChange: () => {
        if (isEndRequestedRef.current) {
          isEndRequestedRef.current = false;
          scrollToLine(listRef.current.props.data.length - 1);
        }
      },
      // A line that is not measured yet renders once the list is near it.
      onScrollToIndexFailed: ({ index, averageItemLength }) => {
        listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
        setTimeout(() => scrollToLine(index), SCROLL_RETRY_DELAY_MS);
      },
    },
  };
};
