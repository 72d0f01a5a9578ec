import { LRUCache } from 'lru-cache';
import type { KeyedPaper } from '../../../core/contract';
import type { Database } from '../database/database';

const MAX_CACHED_CHARACTERS = 16_000_000;

/** Papers of tests that someone has started. Those can no longer be edited, so none goes stale. */
export class Papers {
  private readonly byTestId = new LRUCache<string, KeyedPaper>({
    maxSize: MAX_CACHED_CHARACTERS,
    sizeCalculation: paper => JSON.stringify(paper).length,
  });

  async ofStartedTest(db: Database, testId: string): Promise<KeyedPaper> {
    let paper = this.byTestId.get(testId);
    if (!paper) {
      paper = await db
        .selectFrom('tests')
        .select(['title', 'kind', 'cameraRequired', 'sections'])
        .where('id', '=', testId)
        .executeTakeFirstOrThrow();
      this.byTestId.set(testId, paper);
    }
    return paper;
  }
}
