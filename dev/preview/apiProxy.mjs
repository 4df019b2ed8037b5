export const API_PATH_PREFIX = '/api';

/** main.js keeps this cookie equal to `controls.isOnline`. */
export const isOfflineRequest = request =>
  Boolean(request.headers.cookie?.includes('isOnline=false'));

export const removeApiPrefix = url => url.slice(API_PATH_PREFIX.length);
