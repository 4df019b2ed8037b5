import i18n from 'i18next';

const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

const UNITS = [
  { key: 'days', durationMs: 24 * HOUR_MS },
  { key: 'hours', durationMs: HOUR_MS },
  { key: 'minutes', durationMs: MINUTE_MS },
];

/** `just now`, `5 min ago`, `3 hours ago` or `2 days ago`. */
export const formatAge = ageMs => {
  const unit = UNITS.find(({ durationMs }) => ageMs >= durationMs);
  return unit
    ? i18n.t(`reports:age.${unit.key}`, { count: Math.floor(ageMs / unit.durationMs) })
    : i18n.t('reports:age.now');
};
