import { html } from './markup';

/** Joins the non-empty `texts` with middle dots. Each wraps as a unit, if it fits on a line. */
export const renderFieldList = texts =>
  texts
    .filter(Boolean)
    .map(
      (text, index, fields) =>
        html`<span class="field">${text}${index < fields.length - 1 && '\u00a0·'}</span> `
    );
