import { WebView } from 'react-native-webview';

// The library opens any URL outside this list in the browser, without asking `isInitialLoad`.
const ALL_ORIGINS = ['*'];

const isInitialLoad = request => request.url === 'about:blank';

/** Shows a self-contained HTML document with pinch zoom, without scripts or navigation. */
export const HtmlView = ({ html, accessibilityLabel, style }) => (
  <WebView
    source={{ html }}
    accessibilityLabel={accessibilityLabel}
    containerStyle={style}
    javaScriptEnabled={false}
    originWhitelist={ALL_ORIGINS}
    onShouldStartLoadWithRequest={isInitialLoad}
    // The system font scale would change the layout of the printed page.
    textZoom={100}
  />
);
