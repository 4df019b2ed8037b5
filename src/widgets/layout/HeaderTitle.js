import { useIsTablet } from '../../hooks/useIsTablet';
import { AppText } from '../content/AppText';

// A longer title, such as a medicine's or a customer's name, does not fit a small phone's header.
const MAX_LARGE_TITLE_LENGTH = 24;

/** A screen's title. A long one wraps, on a phone in smaller type, so that its end is readable. */
export const HeaderTitle = ({ title, style }) => {
  const isTablet = useIsTablet();
  const isSmall = !isTablet && title?.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <AppText variant={isSmall ? 'heading' : 'title'} role="heading" numberOfLines={2} style={style}>
      {title}
    </AppText>
  );
};
