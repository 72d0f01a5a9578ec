import isEqual from 'fast-deep-equal';
import type {
  AuthoredTest,
  KeyedQuestion,
  KeyedSection,
  TestContent,
} from '../../../core/contract';
import type { StoragePort } from '../ports';

/** An admin's edits, with the test they were made to. Version 0 is a test never saved. */
export interface Work {
  saved: AuthoredTest;
  content: TestContent;
}

type Skeleton = Omit<TestContent, 'sections'> & {
  sections: (Omit<KeyedSection, 'questions'> & { questions: string[] })[];
};

interface Head {
  saved: Omit<AuthoredTest, 'content'> & { content: Skeleton };
  content: Skeleton;
}

const HEAD = '/head';

/**
 * Keeps one test's unsaved work on the device. Each question has a key of its own, so a keystroke
 * writes one question, and no value outgrows what Android can read back.
 */
export class DraftShelf {
  private wanted: Work | null = null;
  private written = new Map<string, unknown>();
  private lastWrite: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly storage: StoragePort,
    private readonly prefix: string,
  ) {}

  static async list(
    storage: StoragePort,
    prefix: string,
  ): Promise<{ id: string; title: string }[]> {
    const keys = (await storage.keys()).filter(key => key.startsWith(prefix) && key.endsWith(HEAD));
    const heads = [...(await readValues(storage, keys)).values()] as Head[];
    return heads.map(({ saved, content }) => ({ id: saved.id, title: content.title }));
  }

  async load(): Promise<Work | null> {
    const keys = (await this.storage.keys()).filter(key => key.startsWith(this.prefix));
    this.written = await readValues(this.storage, keys);
    const head = this.written.get(this.prefix + HEAD) as Head | undefined;
    if (!head) {
      return null;
    }
    const fleshOut = (skeleton: Skeleton): TestContent => ({
      ...skeleton,
      sections: skeleton.sections.map(section => ({
        ...section,
        questions: section.questions.map(key => this.written.get(key) as KeyedQuestion),
      })),
    });
    return {
      saved: { ...head.saved, content: fleshOut(head.saved.content) },
      content: fleshOut(head.content),
    };
  }

  /** Null empties the shelf. Resolves to whether the device took the write. */
  keep(work: Work | null): Promise<boolean> {
    this.wanted = work;
    const outcome = this.lastWrite
      .then(() => (this.wanted === work ? this.write(work) : undefined))
      .then(
        () => true,
        () => false,
      );
    this.lastWrite = outcome;
    return outcome;
  }

  private async write(work: Work | null): Promise<void> {
    const values = work ? this.valuesOf(work) : new Map<string, unknown>();
    const changed = [...values].filter(([key, value]) => !isEqual(this.written.get(key), value));
    const dropped = [...this.written.keys()].filter(key => !values.has(key));
    if (changed.length > 0) {
      await this.storage.setMany(
        Object.fromEntries(changed.map(([key, value]) => [key, JSON.stringify(value)])),
      );
      changed.forEach(([key, value]) => this.written.set(key, value));
    }
    if (!work) {
      // First, so that an interrupted removal leaves no draft with questions missing.
      await this.storage.removeMany([this.prefix + HEAD]);
    }
    if (dropped.length > 0) {
      await this.storage.removeMany(dropped);
    }
    this.written = values;
  }

  private valuesOf({ saved, content }: Work): Map<string, unknown> {
    const keys = new Map<KeyedQuestion, string>();
    const skeletonOf = (test: TestContent, side: string): Skeleton => ({
      ...test,
      sections: test.sections.map(section => ({
        ...section,
        questions: section.questions.map(question => {
          const key = keys.get(question) ?? `${this.prefix}/${side}/${question.id}`;
          keys.set(question, key);
          return key;
        }),
      })),
    });
    const head: Head = {
      saved: { ...saved, content: skeletonOf(saved.content, 'saved') },
      content: skeletonOf(content, 'edited'),
    };
    const values = new Map<string, unknown>([...keys].map(([question, key]) => [key, question]));
    return values.set(this.prefix + HEAD, head);
  }
}

async function readValues(storage: StoragePort, keys: string[]): Promise<Map<string, unknown>> {
  const texts = Object.entries(await storage.getMany(keys));
  return new Map(texts.flatMap(([key, text]) => (text ? [[key, JSON.parse(text)]] : [])));
}
