import { useServices } from '../services';

const INDIA_CALLING_CODE = '91';

/**
 * Returns the function that opens WhatsApp with `text`, or the share sheet if WhatsApp is missing.
 * `phone` has 10 digits; without it, WhatsApp asks for the contact.
 */
export const useWhatsApp = () => {
  const { linking, share } = useServices();
  return async ({ phone, text }) => {
    const recipient = phone ? `phone=${INDIA_CALLING_CODE}${phone}&` : '';
    if (!(await linking.openUrl(`whatsapp://send?${recipient}text=${encodeURIComponent(text)}`))) {
      await share.shareText(text);
    }
  };
};
