import { createStore } from 'zustand/vanilla';
import type { StoreApi } from 'zustand/vanilla';
import { mergeEdits } from '../../../core/authoring/merge';
import type { Side } from '../../../core/authoring/merge';
import { ApiError, isApiError, proctorCodeSchema, routes } from '../../../core/contract';
import type { AuthoredTest, KeyedSection, TestContent } from '../../../core/contract';
import type { Api } from '../api/api';
import type { DraftShelf, Work } from './draftShelf';
import { codeToSet, hasUnsavedWork, invalidValues, needsSaving } from './draftState';
import type { DraftState } from './draftState';

/** One test in the editor. Every change is kept on the device until the server has it. */
export class TestDraft {
  readonly id: string;
  readonly state: StoreApi<DraftState>;
  private lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly api: Pick<Api, 'call'>,
    private readonly shelf: DraftShelf,
    work: Work,
    proposedCode: string,
  ) {
    this.id = work.saved.id;
    this.state = createStore<DraftState>(() => ({
      ...work,
      proctorCode: proposedCode,
      issued: null,
      busy: false,
      failure: null,
      combined: false,
      clash: null,
      keptOnDevice: true,
    }));
  }

  get current(): DraftState {
    return this.state.getState();
  }

  edit(changes: Partial<TestContent>): void {
    void this.update({ content: { ...this.current.content, ...changes } });
  }

  editSections(change: (sections: KeyedSection[]) => KeyedSection[]): void {
    this.edit({ sections: change(this.current.content.sections) });
  }

  typeProctorCode(proctorCode: string): void {
    this.state.setState({ proctorCode });
  }

  discard(): Promise<void> {
    const saved = this.current.clash?.latest ?? this.current.saved;
    return this.update({ saved, content: saved.content, clash: null, failure: null });
  }

  /** Takes in what has changed on the server. If that fails, the next save finds out instead. */
  refresh(): Promise<void> {
    return this.inTurn(async () => {
      if (this.current.saved.version > 0) {
        await this.takeLatest().catch(() => {});
      }
    });
  }

  async settleClash(winner: Side): Promise<void> {
    const { clash } = this.current;
    if (clash) {
      const { content } = this.mergeWith(clash.latest, winner);
      await this.update({ saved: clash.latest, content, clash: null, failure: null });
    }
  }

  /** Resolves to whether the server now has the work. If not, `failure` or `clash` says why. */
  save(): Promise<boolean> {
    return this.attempt(async () => {
      try {
        await this.send();
      } catch (error) {
        if (!isApiError(error, 'edited_elsewhere')) {
          throw error;
        }
        await this.takeLatest();
        await this.send();
      }
    });
  }

  /** Unlike a save, this stops at someone else's edit: nobody publishes what they haven't seen. */
  publish(): Promise<boolean> {
    return this.attempt(async () => {
      await this.send();
      const { saved } = this.current;
      const body = { version: saved.version };
      const { version } = await this.api.call(routes.publishTest, { testId: this.id, body });
      await this.update({ saved: { ...saved, version, state: 'published' } });
    });
  }

  async issueProctorCode(code: string): Promise<void> {
    const input = { testId: this.id, body: { proctorCode: code } };
    const { proctorsMailed } = await this.api.call(routes.issueProctorCode, input);
    this.state.setState({ issued: { code, proctorsMailed } });
  }

  delete(): Promise<boolean> {
    return this.attempt(async () => {
      if (this.current.saved.version > 0) {
        await this.api.call(routes.deleteTest, { testId: this.id });
      }
      await this.discard();
    });
  }

  private async send(): Promise<void> {
    if (this.current.clash || !needsSaving(this.current)) {
      return;
    }
    const [invalid] = invalidValues(this.current);
    if (invalid) {
      throw new ApiError('invalid_request', `A value needs correcting. ${invalid.message}.`);
    }
    const { saved, content } = this.current;
    const code = proctorCodeSchema.optional().parse(codeToSet(this.current));
    const edit = { content, proctorCode: code };
    const { version, proctorsMailed } = await (saved.version === 0
      ? this.api.call(routes.createTest, { body: { ...edit, id: this.id } })
      : this.api.call(routes.updateTest, {
          testId: this.id,
          body: { ...edit, version: saved.version },
        }));
    await this.update({
      saved: { ...saved, version, content, hasProctorCode: saved.hasProctorCode || Boolean(code) },
      issued: code ? { code, proctorsMailed } : this.current.issued,
    });
  }

  private async takeLatest(): Promise<void> {
    const latest = await this.api.call(routes.readTest, { testId: this.id });
    const { saved } = this.current;
    if (latest.version === saved.version) {
      return this.update({ saved: { ...latest, content: saved.content } });
    }
    const { content, clashes } = this.mergeWith(latest, 'mine');
    return this.update(
      clashes.length > 0
        ? { clash: { latest, clashes } }
        : { saved: latest, content, clash: null, combined: hasUnsavedWork(this.current) },
    );
  }

  private mergeWith(latest: AuthoredTest, winner: Side): ReturnType<typeof mergeEdits> {
    const { saved, content } = this.current;
    return mergeEdits({ base: saved.content, mine: content, theirs: latest.content }, winner);
  }

  private attempt(work: () => Promise<void>): Promise<boolean> {
    return this.inTurn(async () => {
      this.state.setState({ busy: true, failure: null, combined: false });
      try {
        await work();
        return !this.current.clash;
      } catch (failure) {
        if (isApiError(failure, 'edited_elsewhere') || isApiError(failure, 'test_locked')) {
          await this.takeLatest().catch(() => {});
        }
        this.state.setState({ failure });
        return false;
      } finally {
        this.state.setState({ busy: false });
      }
    });
  }

  /** One call at a time, so that each knows the version that the last one left. */
  private inTurn<Value>(work: () => Promise<Value>): Promise<Value> {
    const outcome = this.lastTurn.then(work);
    this.lastTurn = outcome;
    return outcome;
  }

  private async update(changes: Partial<DraftState>): Promise<void> {
    this.state.setState(changes);
    const keptOnDevice = await this.shelf.keep(hasUnsavedWork(this.current) ? this.current : null);
    if (keptOnDevice !== this.current.keptOnDevice) {
      this.state.setState({ keptOnDevice });
    }
  }
}
