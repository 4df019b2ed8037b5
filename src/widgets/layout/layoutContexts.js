import { createContext } from 'react';

/** Null outside a `Screen`; inside one, `{bottomClearance}` for its scrolling content. */
export const ScreenContext = createContext(null);

/** True inside the detail pane of a `TwoPane`. */
export const DetailPaneContext = createContext(false);

/** `scrollToView(view)` of the nearest `ScrollBody`, or null. */
export const ScrollToViewContext = createContext(null);

/**
 * `{status: 'synced'|'syncing'|'offline'|'attention', unsentCount, failedCount, onPress}`, or null
 * while no store is open.
 */
export const SyncIndicatorContext = createContext(null);
