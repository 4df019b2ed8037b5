import { AppText } from '../content/AppText';

// A longer title, such as a medicine's or a customer's name, does not fit a small phone's header.
const MAX_LARGE_TITLE_LENGTH = 22;

/** A screen's title. A long one wraps in smaller type, so that its end stays readable. */
export const HeaderTitle = ({ title, style }) => (
  <AppText
    variant={title?.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
    role="heading"
    numberOfLines={2}
    style={style}
  >
    {title}
  </AppText>
);
