import type { StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { AnswerValue, Paper } from '../../../core/contract';
import { cutToLimit } from '../../../core/rules/cutToLimit';
import { phaseAt, scheduleOf } from '../../../core/rules/schedule';
import type { Phase, PlacedQuestion, Schedule } from '../../../core/rules/schedule';
import type { Unsubscribe } from '../ports';
import type { AnswerBook } from './answerBook';
import { Courier, GATHER_MS } from './courier';
import { answerTo } from './selectors';
import type { EngineDependencies, SittingState } from './types';

const TICK_MS = 1000;
/** Sealing an envelope should not hold up the frame that shows the tap. */
const PAINT_FIRST_MS = 100;

/** One candidate sitting one test on this device. Nothing here waits for the network. */
export class Sitting {
  readonly attemptId: string;
  readonly paper: Paper;
  readonly schedule: Schedule;
  readonly questions: PlacedQuestion[];
  readonly state: Pick<StoreApi<SittingState>, 'getState' | 'getInitialState' | 'subscribe'>;
  private readonly courier: Courier;
  private subscriptions: Unsubscribe[] = [];
  private cancelTick: (() => void) | undefined;
  private timeCountedUntil = 0;
  private inFront = true;
  private cameraOn = false;

  constructor(
    private readonly dependencies: EngineDependencies,
    private readonly book: AnswerBook,
  ) {
    this.attemptId = book.attempt.attemptId;
    this.paper = book.attempt.paper;
    this.schedule = scheduleOf(this.paper, book.attempt);
    this.questions = [...this.schedule.questions.values()];
    this.state = book.state;
    this.courier = new Courier(dependencies, book);
  }

  get current(): PlacedQuestion {
    const current = this.find(this.state.getState().currentQuestionId) ?? this.questions[0];
    if (!current) {
      throw new Error('A published paper has at least one question');
    }
    return current;
  }

  find(questionId: string): PlacedQuestion | undefined {
    return this.schedule.questions.get(questionId);
  }

  answer(questionId: string, value: AnswerValue): void {
    const placed = this.find(questionId);
    if (placed && this.isEditable(questionId)) {
      // A keystroke that beats a delayed tick must not date the whole answer past the close.
      const updatedAt = Math.min(this.dependencies.clock.now(), placed.span.closesAt);
      const before = answerTo(this.state.getState(), questionId);
      this.book.revise(questionId, {
        value: cutToLimit(placed.question, value, before),
        updatedAt,
      });
      const isTyped = 'maxChars' in placed.question || 'blanks' in placed.question;
      this.courier.sendWithin(isTyped ? GATHER_MS : PAINT_FIRST_MS);
    }
  }

  setMarkedForReview(questionId: string, markedForReview: boolean): void {
    if (this.isEditable(questionId)) {
      this.book.revise(questionId, { markedForReview });
      this.courier.sendWithin(0);
    }
  }

  /** A section cannot be read before its turn. */
  goTo(questionId: string): void {
    if (this.phaseOf(questionId) !== 'upcoming') {
      this.countTime();
      this.book.turnTo(questionId);
      this.courier.sendWithin(0);
    }
  }

  /** The question before or after the current one, passing over sections that have yet to open. */
  neighbour(direction: -1 | 1): PlacedQuestion | undefined {
    let placed = this.questions[this.current.number - 1 + direction];
    while (placed && this.phaseOf(placed.question.id) === 'upcoming') {
      placed = this.questions[placed.number - 1 + direction];
    }
    return placed;
  }

  step(direction: -1 | 1): void {
    this.goTo((this.neighbour(direction) ?? this.current).question.id);
  }

  submit(): void {
    this.handIn(false);
  }

  handInWithoutOtherDevice(): void {
    const { handIn } = this.state.getState();
    this.book.log('submit');
    this.book.setHandIn(handIn && { ...handIn, otherDeviceGone: true });
    this.courier.sendNow();
  }

  reportCamera(on: boolean): void {
    if (on !== this.cameraOn && this.isAnswering) {
      this.cameraOn = on;
      this.book.log(on ? 'camera_on' : 'camera_off');
      this.courier.sendWithin(GATHER_MS);
    }
  }

  /** Starts the timer and the queue. */
  resume(): void {
    const { ports, clock } = this.dependencies;
    this.timeCountedUntil = ports.time.monotonic();
    this.subscriptions = [
      ports.lifecycle.subscribe(inFront => this.onLifecycle(inFront)),
      ports.network.subscribe(connected => this.onNetwork(connected)),
      clock.subscribe(() => this.tick()),
      this.state.subscribe((state, previous) => {
        if (previous.offline && !state.offline && !state.result) {
          this.book.log('reconnect');
          this.courier.sendNow();
        }
      }),
    ];
    this.book.mayBeStale = this.state.getState().currentQuestionId !== '';
    this.tick();
    this.courier.start();
  }

  pause(): void {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    this.cancelTick?.();
    this.courier.stop();
  }

  private get isAnswering(): boolean {
    return this.state.getState().handIn === null;
  }

  /** Goes by what the screen shows, so that whatever could be typed is kept. */
  private phaseOf(questionId: string): Phase {
    return (
      this.state.getState().sectionPhases[this.find(questionId)?.section.id ?? ''] ?? 'upcoming'
    );
  }

  private isEditable(questionId: string): boolean {
    return this.isAnswering && this.phaseOf(questionId) === 'open';
  }

  private tick(): void {
    const { clock, ports } = this.dependencies;
    const now = clock.now();
    this.cancelTick?.();
    if (this.state.getState().result) {
      return;
    }
    if (this.isAnswering) {
      this.countTime();
      if (this.book.logAnyClockJump()) {
        this.courier.sendWithin(GATHER_MS);
      }
      this.followSchedule(now);
      // Writing the place again brings a failing disk to the screen.
      clock.checkpoint().catch(() => this.book.turnTo(this.state.getState().currentQuestionId));
    }
    void this.book.flush();
    const closings = this.schedule.sections
      .map(span => span.closesAt - now)
      .filter(wait => wait > 0);
    this.cancelTick = ports.time.after(Math.min(TICK_MS, ...closings), () => this.tick());
  }

  private followSchedule(now: number): void {
    const sectionPhases = Object.fromEntries(
      this.schedule.sections.map(span => [span.sectionId, phaseAt(span, now)]),
    );
    if (!shallow(sectionPhases, this.state.getState().sectionPhases)) {
      this.book.state.setState({ sectionPhases });
      this.moveToOpenSection();
    }
    if (now >= this.schedule.endsAt) {
      this.handIn(true);
    }
  }

  private moveToOpenSection(): void {
    const open = this.questions.filter(({ question }) => this.phaseOf(question.id) === 'open');
    const target = open.find(({ number }) => number >= this.current.number) ?? open[0];
    if (target) {
      this.goTo(target.question.id);
    }
  }

  private handIn(auto: boolean): void {
    if (this.isAnswering) {
      this.countTime();
      this.reportCamera(false);
      this.book.log('submit');
      this.book.setHandIn({
        auto,
        submittedAt: Math.min(this.dependencies.clock.now(), this.schedule.endsAt),
      });
      this.courier.sendNow();
    }
  }

  private countTime(): void {
    const now = this.dependencies.ports.time.monotonic();
    const { currentQuestionId } = this.state.getState();
    if (this.inFront && this.isEditable(currentQuestionId)) {
      this.book.addTime(currentQuestionId, now - this.timeCountedUntil);
    }
    this.timeCountedUntil = now;
  }

  private onLifecycle(inFront: boolean): void {
    this.countTime();
    this.inFront = inFront;
    this.book.mayBeStale ||= inFront;
    if (!inFront && this.isAnswering) {
      this.book.log('app_background');
    }
    this.courier.sendNow();
  }

  private onNetwork(connected: boolean): void {
    this.book.mayBeStale ||= !connected;
    this.book.state.setState({ offline: !connected });
  }
}
