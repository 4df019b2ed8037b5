import { html, quoteCssString } from './markup';

test('escapes markup and quotes in a value', () => {
  expect(String(html`${`<b a="1">Tom's & Co`}`)).toBe(
    '&lt;b a=&quot;1&quot;&gt;Tom&#39;s &amp; Co'
  );
});

test('inserts nested templates without escaping them again', () => {
  const items = ['a&b', 'c'].map(text => html`<i>${text}</i>`);

  expect(String(html`${items}`)).toBe('<i>a&amp;b</i><i>c</i>');
});

test('inserts nothing for null, undefined and false, but keeps zero', () => {
  expect(String(html`${[null, undefined, false, 0]}`)).toBe('0');
});

test('keeps line breaks and replaces other control characters', () => {
  expect(String(html`${'a\nb\x1bc'}`)).toBe('a<br>b c');
});

test('a CSS string cannot close itself or its style element', () => {
  expect(quoteCssString('"</style>\\')).toBe('"\\22 \\3c /style>\\5c "');
});
