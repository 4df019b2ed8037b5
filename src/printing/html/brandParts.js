import { documentColors } from '../../theme/documentColors';
import { createQrPath } from '../qrCode';
import { renderFieldList } from './fieldList';
import { html } from './markup';

/** `logoUri` is a data URI, or null for a store without a logo. */
export const renderLogo = logoUri => logoUri && html`<img class="logo" alt="" src="${logoUri}" />`;

export const renderSeller = seller => html`
  <div class="seller">
    <h1>${seller.name}</h1>
    <p class="muted">${renderFieldList([seller.address, seller.phone && `Ph ${seller.phone}`])}</p>
    <p class="muted">${renderFieldList([`GSTIN ${seller.gstin}`, `DL ${seller.drugLicence}`])}</p>
  </div>
`;

/** `upi` is the result of `buildUpiRequest`. */
export const renderUpiRequest = upi => {
  if (!upi) {
    return null;
  }
  const { size, pathData } = createQrPath(upi.link);
  return html`
    <div class="upi unbroken">
      <svg
        viewBox="0 0 ${size} ${size}"
        shape-rendering="crispEdges"
        role="img"
        aria-label="UPI QR code"
      >
        <rect width="${size}" height="${size}" fill="${documentColors.paper}" />
        <path d="${pathData}" fill="${documentColors.black}" />
      </svg>
      <div>
        <p><b>${upi.caption}</b></p>
        <p class="muted">${upi.upiId}</p>
      </div>
    </div>
  `;
};
