import { useMemo } from 'react';
import { renderReceiptPicture } from '../standIns/receiptPicture';

/** Shows the paper that a print job's `bytes` produce. */
export const ReceiptPicture = ({ bytes }) => {
  const uri = useMemo(
    () => `data:image/svg+xml,${encodeURIComponent(renderReceiptPicture(bytes))}`,
    [bytes]
  );
  return (
    <p>
      <img alt="Printed receipt" src={uri} width={280} />
    </p>
  );
};

const openPrintDialog = documentHtml => {
  const frame = Object.assign(document.createElement('iframe'), {
    hidden: true,
    srcdoc: documentHtml,
  });
  frame.onload = async () => {
    const { contentWindow } = frame;
    await Promise.all(Array.from(contentWindow.document.fonts, fontFace => fontFace.load()));
    contentWindow.onafterprint = () => frame.remove();
    contentWindow.print();
  };
  document.body.append(frame);
};

/** Makes the real PDF of a `createPdf` call, through the browser's print dialog. */
export const SavePdfButton = ({ pdfDocument }) => (
  <p>
    <button onClick={() => openPrintDialog(pdfDocument.html)}>
      Save {pdfDocument.fileName}.pdf
    </button>
  </p>
);
