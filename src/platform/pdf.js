import { FileSystem } from 'react-native-file-access';
import { generatePDF } from 'react-native-html-to-pdf';

import { colors } from '../theme';
import { getCachePath } from './cachePaths';
import { createFileUri } from './fileUri';

const IOS_PAGE_MARGIN_POINTS = 14;

const convertDocument = async ({ html, fileName, widthPoints, heightPoints }) => {
  const { filePath } = await generatePDF({
    html,
    width: widthPoints,
    height: heightPoints,
    // Android ignores these three and takes its margins from the document's @page rule.
    padding: IOS_PAGE_MARGIN_POINTS,
    bgColor: colors.card,
    shouldPrintBackgrounds: true,
  });
  // Android appends random digits to the library's `fileName` option, so the file is renamed.
  const path = getCachePath(`${fileName.replace(/\.pdf$/i, '')}.pdf`);
  await FileSystem.mv(filePath, path);
  return createFileUri(path);
};

// The library has one web view: an overlapping call rejects on Android and is lost on iOS.
let lastConversion = Promise.resolve();

export const pdf = {
  createPdf(document) {
    const runConversion = () => convertDocument(document);
    lastConversion = lastConversion.then(runConversion, runConversion);
    return lastConversion;
  },
};
