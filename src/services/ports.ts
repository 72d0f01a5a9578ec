// eslint-disable-next-line no-restricted-imports -- the camera preview arrives as a component
import type { ComponentType, Ref } from 'react';
import type { WebCrypto } from '../../core/envelope';

/** Everything the app needs from outside itself. An entry point builds these and hands them in. */
export interface Ports {
  /** The institution's RSA-2048 public key, as PEM. */
  serverPublicKey: string;
  http: HttpPort;
  webCrypto: WebCrypto;
  keystore: KeystorePort;
  storage: StoragePort;
  time: TimePort;
  network: NetworkPort;
  lifecycle: LifecyclePort;
  wakeLock: HoldPort;
  /** The foreground service and its "Test in progress" notification. */
  foregroundService: ForegroundServicePort;
  camera: CameraPort;
  share: SharePort;
  splash: SplashPort;
}

export type Unsubscribe = () => void;

export interface HttpRequest {
  method: string;
  /** Relative to the API's base address. */
  path: string;
  headers: Record<string, string>;
  body?: string;
  timeoutMs: number;
}

export interface HttpResponse {
  status: number;
  body: string;
}

export interface HttpPort {
  /** Resolves for any status; rejects only when no reply came. */
  send(request: HttpRequest): Promise<HttpResponse>;
}

/** One secret, in the platform's keystore. */
export interface KeystorePort {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** Durable text by key. A write rejects when it fails; one of hundreds of keys may stop part way, in order. */
export interface StoragePort {
  keys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}

export interface TimePort {
  /** Unix milliseconds on the device's clock, which its owner can set. */
  wall(): number;
  /** Milliseconds that never jump, but stop while the device sleeps. */
  monotonic(): number;
  /** Returns a function that cancels the timer. */
  after(delayMs: number, run: () => void): () => void;
  /** From 0 up to 1, for spreading timers apart. */
  jitter(): number;
}

export interface NetworkPort {
  subscribe(listener: (connected: boolean) => void): Unsubscribe;
}

export interface LifecyclePort {
  subscribe(listener: (inFront: boolean) => void): Unsubscribe;
}

/** Both calls are safe to repeat. */
export interface HoldPort {
  acquire(): Promise<void>;
  release(): Promise<void>;
}

export interface ForegroundServicePort extends HoldPort {
  /** Asked before Start, so that no system prompt takes exam time. */
  requestPermission(): Promise<void>;
}

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface CameraHandle {
  /** An upright JPEG in base64, at most 960 pixels on its longer side. */
  capture(): Promise<string>;
}

export interface CameraPreviewProps {
  ref?: Ref<CameraHandle>;
  /** Frames have begun to arrive. */
  onStarted(): void;
  /** Another app has taken the camera for now. */
  onInterrupted(): void;
  /** There is no front camera, or it stopped working. */
  onError(error: Error): void;
}

export interface CameraPort {
  /** Never prompts. */
  permission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  /** The front camera, filling its parent. It is on exactly while this is mounted. */
  Preview: ComponentType<CameraPreviewProps>;
}

export interface SharedFile {
  name: string;
  mimeType: string;
  text: string;
}

export interface SharePort {
  /** Also resolves when the user dismisses the sheet. */
  shareFile(file: SharedFile): Promise<void>;
}

export interface SplashPort {
  hide(): Promise<void>;
}
