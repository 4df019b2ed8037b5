const REPLACEMENTS = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
  '\n': '<br>',
};

/** HTML that `html` inserts without escaping. */
class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

const serializeValue = value => {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  if (value === null || value === undefined || value === false) {
    return '';
  }
  return String(value).replace(/[&<>"'\p{Cc}]/gu, character => REPLACEMENTS[character] ?? ' ');
};

/**
 * Tagged template that escapes every interpolated value, except the result of another `html`
 * template. A line feed becomes `<br>` and any other control character a space. Arrays are
 * concatenated; null, undefined and false insert nothing.
 */
export const html = (strings, ...values) =>
  new Markup(
    strings.reduce((source, text, index) => source + serializeValue(values[index - 1]) + text)
  );

/** Returns a `<style>` element. `styleSheet` must pass users' text through `quoteCssString`. */
export const renderStyleElement = styleSheet => new Markup(`<style>${styleSheet}</style>`);

/** Returns `text` as a CSS string literal that can end neither itself nor its `<style>` element. */
export const quoteCssString = text =>
  `"${text.replace(/["\\<\p{Cc}]/gu, character => `\\${character.codePointAt(0).toString(16)} `)}"`;
