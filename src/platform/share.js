import Share from 'react-native-share';

export const share = {
  async shareText(message) {
    await Share.open({ message, failOnCancel: false });
  },

  async shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  },

  async shareFiles({ uris, mimeType }) {
    await Share.open({ urls: uris, type: mimeType, failOnCancel: false });
  },
};
