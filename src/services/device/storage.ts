import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { inBatches } from '../storageBatches';
import type { StoragePort } from '../ports';

const database = createAsyncStorage('quillseal');

export const storage: StoragePort = inBatches({
  keys: () => database.getAllKeys(),
  getMany: keys => database.getMany(keys),
  setMany: entries => database.setMany(entries),
  removeMany: keys => database.removeMany(keys),
});
