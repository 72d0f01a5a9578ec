import { randomUUID } from 'node:crypto';
import { routes } from '../../../core/contract';
import type { CandidateRecord } from '../../../core/contract';
import { MINUTE_MS } from '../../../core/rules/limits';
import { section } from '../../../dev/seed/questions';
import { profilePhoto } from '../../../test/support/faces';
import { openHall } from '../../../test/support/hall';
import { sampleExam } from '../../../test/support/sampleExam';
import { worldForFile } from '../../../test/support/worldForFile';
import { closeAbandonedAttempts } from '../attempts/abandoned';

const world = worldForFile();

it('lets a locked candidate try again, and records who did that and when', async () => {
  const hall = await openHall(world, { proctorCode: 'HALL42' });
  const asha = await hall.seat('Asha');
  const { attemptId, deviceId } = asha;
  await asha.lockOut();
  expect((await asha.record()).needs).toEqual(['proctor_locked']);

  const before = world.clock.now();
  await asha.receive({ action: 'reset_proctor' });
  const { entries } = await hall.admin.call(routes.candidateHistory, { attemptId, body: {} });
  expect(entries.map(({ what }) => what)).toEqual([
    'reset_proctor',
    ...Array(5).fill('proctor_fail'),
  ]);
  expect(entries[0]).toMatchObject({ adminName: 'Daniel Weiss' });
  expect(entries[0].at).toBeGreaterThanOrEqual(before);

  await asha.call(routes.verifyProctor, { attemptId, body: { deviceId, code: 'HALL42' } });
  await asha.start();
  expect(await asha.record()).toMatchObject({ status: 'in_progress', needs: [] });
});

it('admits only the phone whose photo the admin saw', async () => {
  const hall = await openHall(world, { faceCheckRequired: true });
  const asha = await hall.seat('Asha');
  const { attemptId } = asha;
  await asha.failFaceCheck();
  const captureId = (await asha.record()).lastCaptureId!;
  const photos = await hall.admin.call(routes.faceComparison, { attemptId, body: { captureId } });
  expect(photos.score).toBeLessThan(0.8);
  expect(photos.capture).not.toBe(photos.profilePhoto);

  await asha.receive({ action: 'admit_face', captureId });
  await expect(
    asha.call(routes.start, { attemptId, body: { deviceId: randomUUID() } }),
  ).rejects.toMatchObject({ code: 'checks_required' });
  await asha.start();
  expect((await asha.record()).needs).toEqual([]);
});

it('admits nobody by resetting the face check', async () => {
  const asha = await (await openHall(world, { faceCheckRequired: true })).seat('Asha');
  await asha.failFaceCheck();
  expect((await asha.record()).needs).toEqual(['face_locked']);
  await asha.receive({ action: 'reset_face' });
  expect(await asha.record()).toMatchObject({ needs: [], faceFailCount: 0 });
  await expect(asha.start()).rejects.toMatchObject({ code: 'checks_required' });
});

it('excuses a face that the camera cannot find, for one phone', async () => {
  const asha = await (await openHall(world, { faceCheckRequired: true })).seat('Asha');
  expect((await asha.record()).mayWaiveFace).toBe(true);

  await asha.receive({ action: 'waive_face' });
  expect((await asha.record()).mayWaiveFace).toBe(false);
  await asha.start();

  const fromHome = { attemptId: asha.attemptId, body: { deviceId: randomUUID() } };
  await expect(asha.call(routes.start, fromHome)).rejects.toMatchObject({
    code: 'checks_required',
  });
});

it('excuses a face too that an earlier capture did find, once that pass has lapsed', async () => {
  const asha = await (await openHall(world, { faceCheckRequired: true })).seat('Asha');
  const { attemptId, deviceId } = asha;
  const photo = (await profilePhoto()).toString('base64');
  await asha.call(routes.saveProfilePhoto, { body: { photo } });
  await asha.call(routes.verifyFace, { attemptId, body: { deviceId, photo } });
  world.clock.advance(31 * MINUTE_MS);
  expect((await asha.record()).mayWaiveFace).toBe(true);

  await asha.receive({ action: 'waive_face' });
  await asha.start();

  expect((await asha.record()).status).toBe('in_progress');
});

it('confirms an address only once somebody has registered it', async () => {
  const hall = await openHall(world);
  const asha = await hall.seat('Asha', { confirmed: false });
  await asha.receive({ action: 'confirm_email' });
  expect((await asha.call(routes.assignedTests, {})).tests).toHaveLength(1);

  const nobody = await hall.seat('', { confirmed: false });
  await world.db
    .updateTable('users')
    .set({ passwordHash: null })
    .where('id', '=', nobody.user.id)
    .execute();
  await expect(nobody.receive({ action: 'confirm_email' })).rejects.toThrow(
    'Nobody has registered',
  );
  expect(await nobody.record()).toMatchObject({ status: 'unregistered', needs: [] });
});

it('shows the score with and without late answers, and follows the decision', async () => {
  const hall = await openHall(world);
  const asha = await hall.seat('Asha');
  await asha.start({ short: 'kg', fill: ['mass', ''] });
  world.clock.advance(39 * MINUTE_MS);
  await asha.submit({ short: 'Hz' });

  const { needs, latecomers } = await asha.record();
  expect(needs).toEqual(['late_answers']);
  expect(latecomers).toMatchObject([
    { arrival: 'late', questionNumbers: [3], counted: true, scoreWith: 6, scoreWithout: 2 },
  ]);
  expect(Math.floor(latecomers[0].delayMs / MINUTE_MS)).toBe(9);

  await asha.receive({ action: 'discount_late' });
  expect((await asha.result()).score).toBe(2);
  expect((await asha.record()).needs).toEqual([]);
  const { attemptId } = asha;
  const { answers } = await hall.admin.call(routes.candidateAnswers, { attemptId, body: {} });
  expect(answers.slice(2, 4)).toMatchObject([
    { value: 'kg', marks: 0, latecomers: [{ arrival: 'late', value: 'Hz', counted: false }] },
    { value: ['mass', ''], marks: 2, latecomers: [] },
  ]);

  await asha.receive({ action: 'count_late' });
  expect((await asha.result()).score).toBe(6);
});

const countingAllOf = ({ latecomers: [{ lastArrivedAt }] }: CandidateRecord) =>
  ({ action: 'count_after_hand_in', lastArrivedAt }) as const;

it('counts answers after the hand-in only when told', async () => {
  const asha = await (await openHall(world)).finish('Asha', { short: 'kg' });
  await asha.save({ short: 'Hz', fill: ['mass', ''] });
  expect(await asha.record()).toMatchObject({
    score: 0,
    needs: ['answers_after_hand_in'],
    latecomers: [{ arrival: 'after_hand_in', counted: false, scoreWith: 6, scoreWithout: 0 }],
  });

  await asha.receive(countingAllOf(await asha.record()));
  expect(await asha.record()).toMatchObject({ score: 6, answered: 2, needs: [] });
  await asha.receive({ action: 'discount_after_hand_in' });
  expect(await asha.record()).toMatchObject({ score: 0, answered: 1, needs: [] });
});

it.each(['save', 'submit'] as const)(
  'does not let that yes cover answers that a later %s brings',
  async send => {
    const asha = await (await openHall(world)).finish('Asha', { short: 'kg' });
    await asha.save({ short: 'Hz' });
    await asha.receive(countingAllOf(await asha.record()));
    await asha[send]({});
    expect((await asha.result()).score).toBe(4);

    await asha[send]({ fill: ['mass', 'acceleration'] });

    expect(await asha.record()).toMatchObject({
      score: 0,
      needs: ['answers_after_hand_in'],
      latecomers: [{ counted: false, scoreWith: 8 }],
    });
  },
);

it('counts no answer that came while the admin was deciding', async () => {
  const asha = await (await openHall(world)).finish('Asha', {});
  await asha.save({ short: 'kg' });
  const seen = await asha.record();
  world.clock.advance(1000);
  await asha.save({ short: 'Hz' });

  await expect(asha.receive(countingAllOf(seen))).rejects.toThrow('More answers have just arrived');
  expect((await asha.result()).score).toBe(0);
});

it('hands in for a dead phone, but only after the deadline', async () => {
  const asha = await (await openHall(world)).seat('Asha');
  await asha.start({ short: 'Hz' });
  await expect(asha.receive({ action: 'hand_in' })).rejects.toThrow('still has time');

  world.clock.advance(33 * MINUTE_MS);
  await closeAbandonedAttempts(world.context());
  expect(await asha.record()).toMatchObject({ status: 'abandoned', needs: ['abandoned'] });
  await asha.receive({ action: 'hand_in' });
  expect(await asha.result()).toMatchObject({ state: 'auto_submitted', score: 4 });
  expect(await asha.record()).toMatchObject({ status: 'auto_submitted', needs: [] });
});

it('goes by the last section’s close, where that comes before the deadline', async () => {
  const sections = [section('Units', [sampleExam().questions.short], 5)];
  const asha = await (await openHall(world, { kind: 'sectional', sections })).seat('Asha');
  await asha.start();

  world.clock.advance(8 * MINUTE_MS);
  await closeAbandonedAttempts(world.context());
  expect(await asha.record()).toMatchObject({ status: 'abandoned', needs: ['abandoned'] });
  await asha.receive({ action: 'hand_in' });

  const { startedAt, deadline, submittedAt } = await asha.record();
  expect([deadline, submittedAt]).toEqual(Array(2).fill(startedAt! + 5 * MINUTE_MS));
});
