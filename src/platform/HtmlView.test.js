import { render } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';

import { HtmlView } from './HtmlView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

const renderWebViewProps = () => {
  render(<HtmlView html="<p>Bill</p>" accessibilityLabel="Invoice" />);
  return WebView.mock.lastCall[0];
};

test('shows the HTML with scripts disabled', () => {
  expect(renderWebViewProps()).toMatchObject({
    source: { html: '<p>Bill</p>' },
    javaScriptEnabled: false,
  });
});

test.each([
  ['about:blank', true],
  ['https://example.com', false],
  ['file:///data/store.db', false],
])('answers a request for %s with %p', (url, expected) => {
  expect(renderWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(expected);
});
