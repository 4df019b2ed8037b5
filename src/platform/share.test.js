import Share from 'react-native-share';

import { share } from './share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('shares text without treating dismissal as an error', async () => {
  await share.shareText('Due: ₹300');
  expect(Share.open).toHaveBeenCalledWith({ message: 'Due: ₹300', failOnCancel: false });
});

test('shares a file with its MIME type', async () => {
  await share.shareFile({ uri: 'file:///cache/bill.pdf', mimeType: 'application/pdf' });
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/bill.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('shares several files in one share sheet', async () => {
  const uris = ['file:///cache/april.pdf', 'file:///cache/may.pdf'];

  await share.shareFiles({ uris, mimeType: 'application/pdf' });

  expect(Share.open).toHaveBeenCalledWith({
    urls: uris,
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('rejects when the share sheet cannot open', async () => {
  Share.open.mockRejectedValueOnce(new Error('not_available'));
  await expect(share.shareText('text')).rejects.toThrow('not_available');
});
