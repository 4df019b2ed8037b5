/** Returns the key of `colors` for text and icons on the background of `tone`. */
export const getToneColor = tone => (tone === 'neutral' ? 'secondaryText' : tone);
