import { createStore } from 'zustand/vanilla';
import { routes, themePrefSchema } from '../../core/contract';
import type { ThemePref } from '../../core/contract';
import type { Connection } from './api/connect';
import type { NetworkPort, StoragePort } from './ports';

const THEME_KEY = 'v1/theme';
const UNSENT_KEY = 'v1/themeUnsent';

interface Choice {
  themePref: ThemePref;
  /** The account has yet to hear of it. */
  unsent: boolean;
}

/** Kept on the device, so that the first screen is drawn in the right theme. */
export class Appearance {
  readonly state = createStore<Choice>(() => ({ themePref: 'system', unsent: false }));
  private sending: Promise<void> = Promise.resolve();

  constructor(private readonly storage: StoragePort) {}

  async restore(): Promise<void> {
    const stored = await this.storage.getMany([THEME_KEY, UNSENT_KEY]);
    this.state.setState({
      themePref: themePrefSchema.catch('system').parse(stored[THEME_KEY]),
      unsent: stored[UNSENT_KEY] === 'true',
    });
  }

  choose(themePref: ThemePref): Promise<void> {
    return this.keep({ themePref, unsent: true });
  }

  /** Adopts the account's theme at sign-in, and saves each choice to it as soon as that can be done. */
  followAccount(connection: Connection, network: NetworkPort): void {
    const sendInTurn = (): void => {
      // A choice that fails stays unsent, for the next occasion.
      this.sending = this.sending.then(() => this.send(connection)).catch(() => {});
    };
    this.state.subscribe(sendInTurn);
    network.subscribe(connected => connected && sendInTurn());
    connection.sessions.state.subscribe(({ session }, previous) => {
      if (session && !previous.session) {
        this.keep({ themePref: session.user.themePref, unsent: false }).catch(() => {});
      }
      sendInTurn();
    });
    sendInTurn();
  }

  private async send({ api, sessions }: Connection): Promise<void> {
    const choice = this.state.getState();
    const { themePref, unsent } = choice;
    if (!unsent || !sessions.current) {
      return;
    }
    const user = await api.call(routes.updateProfile, { body: { themePref } });
    if (this.state.getState() === choice) {
      await this.keep({ themePref, unsent: false });
    }
    await sessions.updateUser(user);
  }

  private keep(choice: Choice): Promise<void> {
    this.state.setState(choice);
    return this.storage.setMany({
      [THEME_KEY]: choice.themePref,
      [UNSENT_KEY]: String(choice.unsent),
    });
  }
}
