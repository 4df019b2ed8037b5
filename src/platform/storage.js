import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import { createSerialQueue } from '../domain/serialQueue';

// Android cannot read back a row above 2 MB, and a UTF-16 code unit takes up to 3 bytes there.
const MAX_CHUNK_LENGTH = 500_000;

const isHighSurrogate = character => character >= '\ud800' && character <= '\udbff';

const splitIntoChunks = text => {
  const chunks = [];
  for (let start = 0; start < text.length; start += chunks.at(-1).length) {
    const end = start + MAX_CHUNK_LENGTH;
    chunks.push(text.slice(start, isHighSurrogate(text[end - 1]) ? end + 1 : end));
  }
  return chunks;
};

const listChunkKeys = (key, chunkCount) =>
  Array.from({ length: chunkCount }, (_, index) => `${key}/${index}`);

const countStoredChunks = async key =>
  (await AsyncStorage.getAllKeys()).filter(storedKey => storedKey.startsWith(`${key}/`)).length;

const readChunks = async key => {
  const chunkKeys = listChunkKeys(key, await countStoredChunks(key));
  const chunksByKey = await AsyncStorage.getMany(chunkKeys);
  return chunkKeys.map(chunkKey => chunksByKey[chunkKey]).join('') || null;
};

// One `setMany` is one transaction, so it also blanks the surplus chunks of a longer value.
const writeChunks = async (key, value) => {
  const chunks = splitIntoChunks(value);
  const chunkKeys = listChunkKeys(key, Math.max(chunks.length, await countStoredChunks(key)));
  await AsyncStorage.setMany(
    Object.fromEntries(chunkKeys.map((chunkKey, index) => [chunkKey, chunks[index] ?? '']))
  );
};

const createChunkedStorage = () => {
  const enqueue = createSerialQueue();
  return {
    getItem: key => enqueue(() => readChunks(key)),
    setItem: (key, value) => enqueue(() => writeChunks(key, value)),
    removeItem: key => enqueue(() => writeChunks(key, '')),
  };
};

/** Storage for redux-persist. Its one value passes 2 MB with a few long purchase drafts. */
export const createStorage = () =>
  Platform.OS === 'android' ? createChunkedStorage() : AsyncStorage;
