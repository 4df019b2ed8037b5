const URLS_BY_PATH = import.meta.glob(
  [
    '../../assets/fonts/*.{ttf,otf}',
    '../../node_modules/@react-native-vector-icons/material-design-icons/fonts/*.ttf',
  ],
  { query: '?url', import: 'default', eager: true, exhaustive: true }
);

const urlsByFileName = new Map(
  Object.entries(URLS_BY_PATH).map(([filePath, url]) => [
    filePath.split('/').pop(),
    new URL(url, location.href).href,
  ])
);

/** Registers each font under its file name without the extension, as Android does. */
export const loadFonts = () =>
  Promise.all(
    Array.from(urlsByFileName, ([fileName, url]) => {
      const fontFace = new FontFace(fileName.replace(/\.\w+$/, ''), `url("${url}")`);
      document.fonts.add(fontFace);
      return fontFace.load();
    })
  );

export const fonts = {
  async getFontUrl(fileName) {
    if (!urlsByFileName.has(fileName)) {
      throw new Error(`fileName "${fileName}" is not in assets/fonts`);
    }
    return urlsByFileName.get(fileName);
  },
};
