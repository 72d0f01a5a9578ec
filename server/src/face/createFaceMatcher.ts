// sharp must be loaded by the main thread too, or its libraries are unloaded when a worker ends.
import 'sharp';
import { Piscina } from 'piscina';
import { scoreEmbeddings } from './embedding';
import type { FaceMatcher, FaceReading } from './faceMatcher';

export interface FaceMatcherOptions {
  /** Holds `FACE_MODEL_FILES`. */
  modelsDirectory: string;
  /** The absolute path of `faceWorker.ts`, or of its bundle. */
  workerFile: string;
  /** Node options that a thread needs to load that file. */
  execArgv?: string[];
  workers?: number;
  /** How many photos may wait for a worker. */
  maxQueue?: number;
}

type Pool = Piscina<Uint8Array, FaceReading>;

/** Some seconds of work: a photo further back would be read after its sender had given up. */
const QUEUE_PER_WORKER = 50;
/** Far beyond a full queue's wait, so only a hung worker meets it, and is replaced. */
const READ_TIMEOUT_MS = 60_000;
/** When cores are short, answer saves go first. */
const NICE_INCREMENT = 5;

export function createFaceMatcher({
  modelsDirectory,
  workerFile,
  execArgv,
  workers = 1,
  maxQueue = workers * QUEUE_PER_WORKER,
}: FaceMatcherOptions): FaceMatcher {
  let pool: Pool | undefined;
  let isClosed = false;
  // Piscina's own limit doesn't count tasks that carry a signal.
  let unfinished = 0;

  function startPool(): Pool {
    const started: Pool = new Piscina({
      filename: workerFile,
      execArgv,
      workerData: { modelsDirectory },
      minThreads: workers,
      maxThreads: workers,
      niceIncrement: NICE_INCREMENT,
      stricterFIFO: true,
    });
    // Piscina replaces a worker that dies, but gives up on one that can't start.
    return started.on('error', () => {
      if (pool === started) {
        pool = undefined;
        void started.destroy();
      }
    });
  }

  return {
    async read(photo) {
      if (isClosed) {
        throw new Error('The face matcher is closed');
      }
      if (unfinished >= workers + maxQueue) {
        throw new Error('The face matching queue is full');
      }
      unfinished++;
      try {
        pool ??= startPool();
        const reading = await pool.run(photo, { signal: AbortSignal.timeout(READ_TIMEOUT_MS) });
        // Buffers cross threads as plain byte arrays.
        return 'problem' in reading
          ? { problem: reading.problem }
          : { jpeg: Buffer.from(reading.jpeg), embedding: Buffer.from(reading.embedding) };
      } finally {
        unfinished--;
      }
    },
    score: scoreEmbeddings,
    async close() {
      isClosed = true;
      await pool?.destroy();
    },
  };
}
