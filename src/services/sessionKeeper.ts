import { createStore } from 'zustand/vanilla';
import type { Session, User } from '../../core/contract';
import type { KeystorePort } from './ports';

/** Who is signed in, mirrored to the keystore. */
export class SessionKeeper {
  readonly state = createStore<{ session: Session | null; expired: boolean }>(() => ({
    session: null,
    expired: false,
  }));
  private lastWrite: Promise<void> = Promise.resolve();

  constructor(private readonly keystore: KeystorePort) {}

  get current(): Session | null {
    return this.state.getState().session;
  }

  async restore(): Promise<void> {
    // A second failure means that Android has lost the entry's key. Signing in replaces the entry.
    const stored = await this.keystore
      .read()
      .catch(() => this.keystore.read())
      .catch(() => null);
    this.state.setState({ session: stored ? (JSON.parse(stored) as Session) : null });
  }

  /** Stored before it is used: a refresh token older than a used one would revoke the session. */
  begin(session: Session): Promise<void> {
    return this.inTurn(() => this.save(session));
  }

  /** Does nothing if that session has ended meanwhile. */
  renew(session: Session): Promise<void> {
    return this.inTurn(async () => {
      const { current } = this;
      if (current?.sessionSecret === session.sessionSecret) {
        // With a full disk, the stored refresh token stays good while its successor goes unused.
        await this.save(session).catch(() =>
          this.state.setState({ session: { ...session, refreshToken: current.refreshToken } }),
        );
      }
    });
  }

  updateUser(user: User): Promise<void> {
    return this.inTurn(async () => {
      if (this.current?.user.id === user.id) {
        await this.save({ ...this.current, user });
      }
    });
  }

  end(reason: 'signed_out' | 'expired'): Promise<void> {
    return this.inTurn(async () => {
      if (this.current) {
        await this.keystore.clear();
        this.state.setState({ session: null, expired: reason === 'expired' });
      }
    });
  }

  private async save(session: Session): Promise<void> {
    await this.keystore.write(JSON.stringify(session));
    this.state.setState({ session, expired: false });
  }

  private inTurn(write: () => Promise<void>): Promise<void> {
    this.lastWrite = this.lastWrite.then(write, write);
    return this.lastWrite;
  }
}
