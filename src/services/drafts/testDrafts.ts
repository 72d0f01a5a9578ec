import { blankTest } from '../../../core/authoring/blankForms';
import { proposeProctorCode } from '../../../core/authoring/proposeCode';
import { routes } from '../../../core/contract';
import type { AuthoredTest, TestContent } from '../../../core/contract';
import { webCipher } from '../../../core/envelope';
import type { Connection } from '../api/connect';
import type { Ports } from '../ports';
import { DraftShelf } from './draftShelf';
import type { Work } from './draftShelf';
import { TestDraft } from './testDraft';

interface Dependencies extends Pick<Connection, 'api' | 'clock' | 'newId'> {
  ports: Pick<Ports, 'storage' | 'webCrypto'>;
}

const untouched = (saved: AuthoredTest): Work => ({ saved, content: saved.content });

/** One admin's work in progress. It outlives their session, and nobody else is shown it. */
export class TestDrafts {
  private readonly opened = new Map<string, TestDraft>();
  private readonly prefix: string;

  constructor(
    private readonly services: Dependencies,
    readonly userId: string,
  ) {
    this.prefix = `v1/drafts/${userId}/`;
  }

  listUnsaved(): ReturnType<typeof DraftShelf.list> {
    return DraftShelf.list(this.services.ports.storage, this.prefix);
  }

  /** A blank test, or a copy of `original` with a new window. */
  begin(original?: TestContent): TestDraft {
    const { clock, newId } = this.services;
    const blank = blankTest(clock.now(), newId);
    const saved: AuthoredTest = {
      id: newId(),
      version: 0,
      state: 'draft',
      content: blank,
      hasProctorCode: false,
      candidateCount: 0,
      startedCount: 0,
    };
    const draft = this.hold(this.shelfFor(saved.id), untouched(saved));
    if (original) {
      draft.edit({ ...original, windowStart: blank.windowStart, windowEnd: blank.windowEnd });
    }
    return draft;
  }

  /** Work left on the device comes first, and needs no network. */
  async open(testId: string): Promise<TestDraft> {
    const held = this.find(testId);
    if (held) {
      return held;
    }
    const shelf = this.shelfFor(testId);
    const work =
      (await shelf.load()) ?? untouched(await this.services.api.call(routes.readTest, { testId }));
    return this.find(testId) ?? this.hold(shelf, work);
  }

  find(testId: string): TestDraft | undefined {
    return this.opened.get(testId);
  }

  proposeCode(): string {
    return proposeProctorCode(webCipher(this.services.ports.webCrypto).randomBytes);
  }

  private shelfFor(testId: string): DraftShelf {
    return new DraftShelf(this.services.ports.storage, this.prefix + testId);
  }

  private hold(shelf: DraftShelf, work: Work): TestDraft {
    const draft = new TestDraft(this.services.api, shelf, work, this.proposeCode());
    this.opened.set(draft.id, draft);
    return draft;
  }
}
