import { routes } from '../../../core/contract';
import { CHECK_LIFETIME_MS, MINUTE_MS } from '../../../core/rules/limits';
import { PROCTOR_CODE, checkedCandidate } from '../../../test/support/checkedCandidate';
import { atOnce } from '../../../test/support/outcomes';
import { sampleExam } from '../../../test/support/sampleExam';
import { worldForFile } from '../../../test/support/worldForFile';

const world = worldForFile();
const proctored = { proctorCode: PROCTOR_CODE };
const watched = { ...proctored, cameraRequired: true };

describe('the proctor code', () => {
  it.each(['k7m2qx', ' K7M 2QX ', 'k7m-2qx'])('is accepted as "%s"', async typed => {
    const candidate = await checkedCandidate(world, proctored);
    const { proctor } = await candidate.enterCode(typed);
    expect(proctor).toEqual({ passedAt: expect.any(Number), attemptsLeft: 5 });
    expect(await candidate.events()).toEqual(['proctor_ok']);
  });

  it('locks at the fifth failure, on every phone and against the right code', async () => {
    const candidate = await checkedCandidate(world, proctored);
    for (const attemptsLeft of [4, 3, 2, 1]) {
      await expect(candidate.enterCode('WRONG1')).rejects.toMatchObject({
        code: 'wrong_code',
        details: { attemptsLeft },
      });
    }
    await expect(candidate.enterCode('WRONG1')).rejects.toMatchObject({ status: 423 });
    const second = await candidate.anotherPhone();
    await expect(second.enterCode(PROCTOR_CODE)).rejects.toMatchObject({ status: 423 });
    await expect(second.start()).rejects.toMatchObject({ code: 'checks_required' });
  });

  it('gives twenty parallel guesses five tries, across two servers', async () => {
    const candidate = await checkedCandidate(world, proctored);
    const phones = [candidate, await candidate.anotherPhone((await world.addServer()).http)];
    const outcomes = await atOnce(20, guess =>
      phones[guess % 2].enterCode(String(100_000 + guess)),
    );
    expect(outcomes).toEqual({ wrong_code: 4, proctor_locked: 16 });
    expect(await candidate.events()).toEqual(Array(5).fill('proctor_fail'));
  });

  it('charges nothing extra for a lost reply or a half-typed code', async () => {
    const candidate = await checkedCandidate(world, proctored);
    const phone = await candidate.phoneThatLosesItsFirstReply();
    await expect(phone.enterCode('WRONG1')).rejects.toMatchObject({ kind: 'offline' });
    await expect(phone.enterCode('WRONG1')).rejects.toMatchObject({ code: 'wrong_code' });
    await expect(phone.enterCode('K7M')).rejects.toMatchObject({ code: 'invalid_request' });
    expect((await phone.checks()).proctor.attemptsLeft).toBe(4);
  });

  it('works only inside the window', async () => {
    const windowStart = world.clock.now() + MINUTE_MS;
    const windowEnd = windowStart + MINUTE_MS;
    const candidate = await checkedCandidate(world, { ...proctored, windowStart, windowEnd });
    const enter = () => candidate.enterCode(PROCTOR_CODE);
    await expect(enter()).rejects.toMatchObject({ code: 'window_not_open' });
    world.clock.advance(2 * MINUTE_MS);
    await expect(enter()).rejects.toMatchObject({ code: 'window_closed' });
  });
});

describe('Start', () => {
  async function readyCandidate() {
    const candidate = await checkedCandidate(world, watched);
    await candidate.confirmCamera();
    await candidate.enterCode(PROCTOR_CODE);
    return candidate;
  }
  const needing = (...outstanding: string[]) => ({
    code: 'checks_required',
    details: { outstanding },
  });

  it('waits for every required check', async () => {
    const candidate = await checkedCandidate(world, watched);
    await expect(candidate.start()).rejects.toMatchObject(needing('camera', 'proctor'));
    await candidate.confirmCamera();
    await expect(candidate.start()).rejects.toMatchObject(needing('proctor'));
    expect((await candidate.attempt()).state).toBe('not_started');
    await candidate.enterCode(PROCTOR_CODE);
    expect((await candidate.attempt()).state).toBe('checks_passed');
    await candidate.start();
    expect((await candidate.attempt()).state).toBe('in_progress');
  });

  it('needs lapsed checks to be passed again', async () => {
    const candidate = await readyCandidate();
    world.clock.advance(CHECK_LIFETIME_MS + 1);
    await candidate.confirmCamera();
    await expect(candidate.start()).rejects.toMatchObject(needing('proctor'));
    await candidate.enterCode(PROCTOR_CODE);
    await expect(candidate.start()).resolves.toHaveProperty('paper');
  });

  it('makes a second phone repeat the checks, while the attempt runs on', async () => {
    const candidate = await readyCandidate();
    const { deadline } = await candidate.start();
    const second = await candidate.anotherPhone();
    expect((await second.checks()).camera.passedAt).toBeNull();
    await expect(second.start()).rejects.toMatchObject(needing('camera', 'proctor'));
    await second.confirmCamera();
    await second.enterCode(PROCTOR_CODE);
    expect((await candidate.attempt()).state).toBe('in_progress');
    expect(await second.start()).toMatchObject({ deadline });
  });
});

it('refuses a check that the test does not have', async () => {
  const candidate = await checkedCandidate(world, { cameraRequired: true });
  await expect(candidate.enterCode('WRONG1')).rejects.toMatchObject({ code: 'conflict' });
  expect(await candidate.events()).toEqual([]);
});

it('lets nobody spend another candidate’s tries', async () => {
  const { attemptId, attempt, testId } = await checkedCandidate(world, proctored);
  const { call, deviceId } = await world.enrol(testId);
  await expect(
    call(routes.verifyProctor, { attemptId, body: { deviceId, code: 'WRONG1' } }),
  ).rejects.toMatchObject({ code: 'not_found' });
  expect((await attempt()).proctorFailCount).toBe(0);
});

it('lists for a proctor the published, proctored tests that have not closed', async () => {
  world.clock.advance(24 * 60 * MINUTE_MS);
  const { sections } = sampleExam();
  const windowStart = world.clock.now() + 60 * MINUTE_MS;
  await world.addTest({ ...proctored, sections, title: 'Later', windowStart });
  await world.addTest({ ...proctored, sections, title: 'Draft', published: false });
  await world.addTest({ sections, title: 'Unproctored' });
  await checkedCandidate(world, { ...proctored, title: 'Open' });

  const proctor = await world.clientFor(await world.addUser({ role: 'proctor' }));
  expect((await proctor.call(routes.proctoredTests, {})).tests).toMatchObject([
    { title: 'Open', candidateCount: 1 },
    { title: 'Later', candidateCount: 0, windowStart },
  ]);
});
