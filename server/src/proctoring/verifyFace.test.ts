import sharp from 'sharp';
import { routes } from '../../../core/contract';
import { MINUTE_MS } from '../../../core/rules/limits';
import { checkedCandidate } from '../../../test/support/checkedCandidate';
import * as faces from '../../../test/support/faces';
import { atOnce } from '../../../test/support/outcomes';
import { worldForFile } from '../../../test/support/worldForFile';
import type { FaceMatcher } from '../face/faceMatcher';

const world = worldForFile();
const newCandidate = () => checkedCandidate(world, { faceCheckRequired: true });

async function registeredCandidate() {
  const candidate = await newCandidate();
  await candidate.register(await faces.profilePhoto());
  return candidate;
}

async function serverThatReads(read: FaceMatcher['read']) {
  return (await world.addServer({ faceMatcher: { ...world.services.faceMatcher, read } })).http;
}

async function storedPhotoIds(userId: string) {
  const photos = world.db.selectFrom('profilePhotos').select('id').where('userId', '=', userId);
  return (await photos.orderBy('createdAt').execute()).map(photo => photo.id);
}

describe('a capture', () => {
  it('fails for another person, and passes for the registered one', async () => {
    const candidate = await registeredCandidate();
    const mismatch = await candidate.capture(await faces.otherPersonPhoto());
    expect(mismatch).toMatchObject({ passed: false, checks: { face: { attemptsLeft: 2 } } });
    await expect(candidate.start()).rejects.toMatchObject({ code: 'checks_required' });

    const match = await candidate.capture(await faces.samePersonPhoto());
    expect(match.score).toBeGreaterThanOrEqual(0.8);
    await expect(candidate.start()).resolves.toHaveProperty('paper');
    expect(await candidate.events()).toEqual(['face_fail', 'face_pass']);
  });

  it('needs a profile photo', async () => {
    const candidate = await newCandidate();
    await expect(candidate.capture(await faces.samePersonPhoto())).rejects.toMatchObject({
      message: 'Register a profile photo first',
    });
  });

  it('uses no try when no match could be made', async () => {
    const candidate = await registeredCandidate();
    const huge = sharp({ create: { width: 5000, height: 5000, channels: 3, background: 'grey' } });
    const photos = {
      no_face: await faces.noFacePhoto(),
      several_faces: await faces.twoFacesPhoto(),
      unreadable_photo: Buffer.from('not a photo'),
      photo_too_large: await huge.jpeg().toBuffer(),
    };
    for (const [code, photo] of Object.entries(photos)) {
      await expect(candidate.capture(photo)).rejects.toMatchObject({ code });
      await expect(candidate.register(photo)).rejects.toMatchObject({ code });
    }
    const outage = await serverThatReads(() => Promise.reject(new Error('The queue is full')));
    const phone = await candidate.anotherPhone(outage);
    await expect(phone.capture(photos.no_face)).rejects.toMatchObject({ code: 'busy' });

    expect((await candidate.checks()).face.attemptsLeft).toBe(3);
    expect(await storedPhotoIds(candidate.user.id)).toHaveLength(1);
  });

  it('counts once when its reply is lost', async () => {
    const phone = await (await registeredCandidate()).phoneThatLosesItsFirstReply();
    const photo = await faces.otherPersonPhoto();
    await expect(phone.capture(photo)).rejects.toMatchObject({ kind: 'offline' });
    expect((await phone.capture(photo)).checks.face.attemptsLeft).toBe(2);
    expect((await phone.checks()).face.attemptsLeft).toBe(2);
  });

  it('gets three tries across five servers at once, and no more from a new photo', async () => {
    const candidate = await registeredCandidate();
    const photo = await faces.otherPersonPhoto();
    const phones = await Promise.all(
      Array.from({ length: 5 }, async () =>
        candidate.anotherPhone(await serverThatReads(world.services.faceMatcher.read)),
      ),
    );
    await Promise.allSettled(phones.map(phone => phone.capture(photo)));
    expect(await candidate.captures()).toHaveLength(3);

    await candidate.register(photo);
    await expect(candidate.capture(photo)).rejects.toMatchObject({
      status: 423,
      message: 'Verification failed – contact your institution',
    });
  });

  it('gets one place in the queue for each account', async () => {
    const [eager, patient] = [await registeredCandidate(), await registeredCandidate()];
    const photo = await faces.samePersonPhoto();
    let repeats = {};
    const read = jest.fn(world.services.faceMatcher.read).mockImplementationOnce(async bytes => {
      repeats = await atOnce(5, () => eagerPhone.register(photo));
      await patientPhone.capture(photo);
      return world.services.faceMatcher.read(bytes);
    });
    const http = await serverThatReads(read);
    const eagerPhone = await eager.anotherPhone(http);
    const patientPhone = await patient.anotherPhone(http);

    expect((await eagerPhone.capture(photo)).passed).toBe(true);
    expect(repeats).toEqual({ rate_limited: 5 });
    expect(await patient.events()).toEqual(['face_pass']);
  });
});

describe('a profile photo', () => {
  it('is read back by its owner alone, without its metadata', async () => {
    const [owner, other] = [await newCandidate(), await newCandidate()];
    const tagged = sharp(await faces.profilePhoto()).withExif({ IFD0: { Artist: 'Sam' } });
    await owner.register(await tagged.toBuffer());

    const { photo } = await owner.call(routes.profilePhoto, {});
    const { format, exif } = await sharp(Buffer.from(photo!, 'base64')).metadata();
    expect([format, exif]).toEqual(['jpeg', undefined]);
    expect(await other.call(routes.profilePhoto, {})).toEqual({ photo: null });
  });

  it('is kept only while it is current or a capture was matched against it', async () => {
    const { user, testId, register, capture, captures } = await registeredCandidate();
    const matched = (await register(await faces.profilePhoto())).profilePhotoRef;
    expect(await storedPhotoIds(user.id)).toEqual([matched]);

    await capture(await faces.samePersonPhoto());
    const current = (await register(await faces.samePersonPhoto())).profilePhotoRef;
    expect(await captures()).toMatchObject([{ profilePhotoId: matched }]);
    expect(await storedPhotoIds(user.id)).toEqual([matched, current]);

    await world.db.deleteFrom('tests').where('id', '=', testId).execute();
    expect(await storedPhotoIds(user.id)).toEqual([current]);
  });

  it('is not saved if its session ends while it is being read', async () => {
    const { user, anotherPhone } = await newCandidate();
    const http = await serverThatReads(async bytes => {
      await world.db.deleteFrom('sessions').where('userId', '=', user.id).execute();
      return world.services.faceMatcher.read(bytes);
    });
    const saving = (await anotherPhone(http)).register(await faces.profilePhoto());
    await expect(saving).rejects.toMatchObject({ code: 'unauthenticated' });
    expect(await storedPhotoIds(user.id)).toEqual([]);
  });

  it('goes with its account', async () => {
    const { user, capture, captures } = await registeredCandidate();
    await capture(await faces.samePersonPhoto());
    await world.db.deleteFrom('users').where('id', '=', user.id).execute();
    expect([await storedPhotoIds(user.id), await captures()]).toEqual([[], []]);
  });

  it.each([
    { history: 'assign register', flags: ['photo_recent'] },
    { history: 'assign register wait', flags: [] },
    { history: 'register assign wait register', flags: ['photo_replaced'] },
    { history: 'register wait register assign', flags: [] },
    { history: 'register register assign', flags: ['photo_recent'] },
  ])('raises $flags after: $history', async ({ history, flags }) => {
    const candidate = await newCandidate();
    const steps: Record<string, () => unknown> = {
      register: async () => candidate.register(await faces.profilePhoto()),
      wait: () => world.clock.advance(61 * MINUTE_MS),
      assign: () =>
        world.db
          .updateTable('attempts')
          .set({ assignedAt: new Date(world.clock.now()) })
          .where('id', '=', candidate.attemptId)
          .execute(),
    };
    for (const step of history.split(' ')) {
      await steps[step]();
    }
    await candidate.capture(await faces.samePersonPhoto());
    expect(await candidate.flags()).toEqual(flags);
  });
});
