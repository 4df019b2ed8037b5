import { getErrorMessage } from '../../localization';
import { Banner } from '../../widgets';

/** Shows `error`, if there is one. */
export const ErrorBanner = ({ error, ...props }) =>
  error ? <Banner tone="danger" message={getErrorMessage(error)} {...props} /> : null;
