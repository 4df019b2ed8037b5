import { formatPercent } from '../../../localization';
import { FilterChips } from '../../../widgets';

const COMMON_DISCOUNTS_BASIS_POINTS = [0, 500, 1000, 1500, 2000];

/** The common percentages up to `limitBasisPoints`. */
export const DiscountChips = ({ value, limitBasisPoints, onChange }) => (
  <FilterChips
    isWrapping
    value={value}
    options={COMMON_DISCOUNTS_BASIS_POINTS.filter(option => option <= limitBasisPoints).map(
      option => ({ value: option, label: formatPercent(option) })
    )}
    onChange={onChange}
  />
);
