import { createStore } from 'zustand/vanilla';
import { themePrefSchema } from '../../core/contract';
import type { ThemePref } from '../../core/contract';
import type { StoragePort } from './ports';

const STORAGE_KEY = 'v1/theme';

/** Kept on the device, so that the first screen is drawn in the right theme. */
export class Appearance {
  readonly state = createStore<{ themePref: ThemePref }>(() => ({ themePref: 'system' }));

  constructor(private readonly storage: StoragePort) {}

  async restore(): Promise<void> {
    const stored = (await this.storage.getMany([STORAGE_KEY]))[STORAGE_KEY];
    this.state.setState({ themePref: themePrefSchema.parse(stored ?? 'system') });
  }

  choose(themePref: ThemePref): Promise<void> {
    this.state.setState({ themePref });
    return this.storage.setMany({ [STORAGE_KEY]: themePref });
  }
}
