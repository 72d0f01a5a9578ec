import { webcrypto } from 'node:crypto';
import { DEV_PUBLIC_KEY } from '../../dev/devKeys';
import type { HttpPort } from '../../src/services/ports';
import { startServices } from '../../src/services/startServices';
import type { ServicePorts, Services } from '../../src/services/startServices';
import { inBatches } from '../../src/services/storageBatches';
import { memoryKeystore, memoryStorage } from './memoryPorts';
import type { SimulatedTime } from './simulatedTime';

type Listeners = Set<(value: boolean) => void>;
const newProcess = () => ({
  alive: true,
  network: new Set() as Listeners,
  lifecycle: new Set() as Listeners,
});
const never = () => new Promise<never>(() => {});

/** The app's real services on a simulated device, which can be killed, cut off and re-clocked. */
export class Phone {
  readonly disk = new Map<string, string>();
  readonly held = { wakeLock: false, foregroundService: false };
  services!: Services;
  diskFull = false;
  /** How far the device's own clock is from the truth. */
  clockError = 0;
  /** Asked before and after everything that the app awaits. */
  shouldDie = () => false;
  readonly keystore = memoryKeystore();
  private process = { ...newProcess(), alive: false };
  private connected = true;
  private sleptMs = 0;
  private asleepSince: number | undefined;

  constructor(
    private readonly time: SimulatedTime,
    public http: HttpPort,
  ) {}

  get isRunning() {
    return this.process.alive;
  }

  get desk() {
    return this.services.deskOf(this.services.sessions.current!.user.id);
  }

  async launch() {
    this.kill();
    this.process = newProcess();
    this.services = await startServices(this.portsFor(this.process));
    if (this.services.sessions.current) {
      await this.desk.open();
    }
  }

  kill() {
    this.process.alive = false;
    Object.assign(this.held, { wakeLock: false, foregroundService: false });
  }

  setConnected(connected: boolean) {
    this.connected = connected;
    this.emit('network', connected);
  }

  setInFront(inFront: boolean) {
    this.emit('lifecycle', inFront);
  }

  /** In the background, with the monotonic clock stopped. */
  async sleepFor(milliseconds: number) {
    this.setInFront(false);
    await this.time.pass(0);
    this.asleepSince = this.time.now();
    await this.time.pass(milliseconds);
    this.asleepSince = undefined;
    this.sleptMs += milliseconds;
    this.setInFront(true);
  }

  private emit(source: 'network' | 'lifecycle', value: boolean) {
    if (this.process.alive) {
      this.process[source].forEach(listener => listener(value));
    }
  }

  private portsFor(process: Phone['process']): ServicePorts {
    const { time } = this;
    const { subtle } = webcrypto;
    const storage = memoryStorage(this.disk);

    const survives = () => {
      if (process.alive && this.shouldDie()) {
        this.kill();
      }
      return process.alive;
    };
    // In a dead process, whatever is awaited never comes back.
    const mortal = <Port extends object>(
      port: Port,
      hold = <Value>(work: Promise<Value>) => time.track(work),
    ) =>
      new Proxy(port, {
        get:
          (target: any, name) =>
          (...args: unknown[]) =>
            survives() ? hold(target[name](...args)).finally(() => survives() || never()) : never(),
      });
    const unlessFull =
      <Value>(write: (value: Value) => Promise<void>) =>
      (value: Value) =>
        this.diskFull ? Promise.reject(new Error('Disk full')) : write(value);
    const subscriptions = (listeners: Listeners) => ({
      subscribe(listener: (value: boolean) => void) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    });
    const holdPort = (name: keyof Phone['held']) =>
      mortal({
        acquire: async () => {
          this.held[name] = true;
        },
        release: async () => {
          this.held[name] = false;
        },
      });

    return {
      serverPublicKey: DEV_PUBLIC_KEY,
      webCrypto: {
        subtle: mortal(subtle),
        getRandomValues: bytes => webcrypto.getRandomValues(bytes),
      },
      keystore: mortal({ ...this.keystore, write: unlessFull(this.keystore.write) }),
      // In small batches, so that a kill can fall in the middle of a small paper.
      storage: inBatches(
        mortal<typeof storage>({
          ...storage,
          setMany: unlessFull(storage.setMany),
        }),
        5,
      ),
      // The network decides for itself what takes simulated time.
      http: mortal<HttpPort>(
        {
          send: request =>
            this.connected ? this.http.send(request) : Promise.reject(new Error('No network')),
        },
        work => work,
      ),
      time: {
        wall: () => time.now() + this.clockError,
        monotonic: () => (this.asleepSince ?? time.now()) - this.sleptMs,
        after: (delayMs, run) => time.after(delayMs, () => process.alive && run()),
        jitter: () => 0.5,
      },
      network: subscriptions(process.network),
      lifecycle: subscriptions(process.lifecycle),
      wakeLock: holdPort('wakeLock'),
      foregroundService: holdPort('foregroundService'),
    };
  }
}
