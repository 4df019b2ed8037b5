// uuid calls crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';

import cloneValue from '@ungap/structured-clone';

// The receipt encoder calls structuredClone, which Hermes lacks.
globalThis.structuredClone ??= cloneValue;
