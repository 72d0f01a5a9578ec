import { mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { FACE_PASS_SCORE } from '../../../core/rules/limits';
import { createSourceFaceMatcher, INSTALLED_MODELS } from '../../../dev/faceMatcher';
import {
  bystanderPhoto,
  noFacePhoto,
  otherPersonPhoto,
  profilePhoto,
  samePersonPhoto,
  twoFacesPhoto,
} from '../../../test/support/faces';
import type { FaceMatcher } from './faceMatcher';

describe('the real model', () => {
  const matcher = createSourceFaceMatcher();
  let profile: Buffer;

  async function readFace(photo: Buffer) {
    const reading = await matcher.read(photo);
    if ('problem' in reading) {
      throw new Error(reading.problem);
    }
    return reading;
  }
  const scoreOf = async (photo: Buffer) =>
    matcher.score(profile, (await readFace(photo)).embedding);

  beforeAll(async () => {
    profile = (await readFace(await profilePhoto())).embedding;
  });
  afterAll(() => matcher.close());

  it('passes another photo of the same person', async () => {
    expect(await scoreOf(await samePersonPhoto())).toBeGreaterThan(FACE_PASS_SCORE);
  });

  it('fails a different person', async () => {
    expect(await scoreOf(await otherPersonPhoto())).toBeLessThan(FACE_PASS_SCORE);
  });

  it.each([
    ['mirrored', image => image.flop()],
    ['tilted', image => image.rotate(25)],
    ['soft', image => image.blur(3)],
    ['dim', image => image.linear(0.4)],
  ])('passes a %s capture', async (_, alter) => {
    const capture = await alter(sharp(await samePersonPhoto())).toBuffer();
    expect(await scoreOf(capture)).toBeGreaterThan(FACE_PASS_SCORE);
  });

  it.each([
    ['blurred', image => image.blur(12)],
    ['upside down', image => image.rotate(180)],
    ['unlit', image => image.linear(0.06)],
  ])('makes no match from a face that is %s', async (_, alter) => {
    const capture = await alter(sharp(await profilePhoto())).toBuffer();
    expect(await matcher.read(capture)).toEqual({ problem: 'no_face' });
  });

  it('ignores someone far behind the candidate', async () => {
    expect(await scoreOf(await bystanderPhoto())).toBeGreaterThan(FACE_PASS_SCORE);
  });

  it.each([
    ['no_face', noFacePhoto],
    ['several_faces', twoFacesPhoto],
    ['unreadable_photo', async () => Buffer.from('not a photo')],
  ])('reports %s', async (problem, photo) => {
    expect(await matcher.read(await photo())).toEqual({ problem });
  });

  it('turns a sideways photo upright, shrinks it and drops its metadata', async () => {
    const sideways = await sharp(await profilePhoto())
      .rotate(270)
      .resize(1280)
      .withExif({ IFD0: { Artist: 'Asha Rao' } })
      .withMetadata({ orientation: 6 })
      .toBuffer();
    expect(sideways.includes('Asha Rao')).toBe(true);

    const { jpeg, embedding } = await readFace(sideways);

    const { format, width, height, exif, icc, xmp } = await sharp(jpeg).metadata();
    expect({ format, width, height, exif, icc, xmp }).toEqual({
      format: 'jpeg',
      width: 480,
      height: 640,
    });
    expect(matcher.score(profile, embedding)).toBeGreaterThan(0.98);
  });
});

describe('outages', () => {
  const [HARMLESS, FATAL] = [Uint8Array.of(0), Uint8Array.of(1)];
  const outcomes = async (reads: Promise<unknown>[]) =>
    (await Promise.allSettled(reads)).map(({ status }) => status);
  let folder: string;
  let workerFile: string;
  let matcher: FaceMatcher;

  beforeAll(async () => {
    folder = await mkdtemp(join(tmpdir(), 'quillseal-face-'));
    workerFile = join(folder, 'fragileWorker.js');
    await writeFile(
      workerFile,
      `module.exports = ([isFatal]) => (isFatal ? process.exit(1) : { problem: 'no_face' });`,
    );
  });
  afterEach(() => matcher.close());
  afterAll(() => rm(folder, { recursive: true }));

  it('refuses what the queue cannot hold, and takes more once it drains', async () => {
    matcher = createSourceFaceMatcher({ workerFile, maxQueue: 2 });
    const admitted = [1, 2, 3].map(() => matcher.read(HARMLESS));

    await expect(matcher.read(HARMLESS)).rejects.toThrow('queue is full');
    expect(await outcomes(admitted)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
    expect(await matcher.read(HARMLESS)).toEqual({ problem: 'no_face' });
  });

  it('fails only the photo that a dying worker held', async () => {
    matcher = createSourceFaceMatcher({ workerFile });
    const reads = [HARMLESS, FATAL, HARMLESS].map(photo => matcher.read(photo));

    expect(await outcomes(reads)).toEqual(['fulfilled', 'rejected', 'fulfilled']);
  });

  it('rejects every waiting photo while the models are missing, then recovers', async () => {
    const modelsDirectory = join(folder, 'models');
    matcher = createSourceFaceMatcher({ modelsDirectory });
    const photo = await profilePhoto();
    expect(await outcomes([matcher.read(photo), matcher.read(photo)])).toEqual([
      'rejected',
      'rejected',
    ]);

    await symlink(INSTALLED_MODELS, modelsDirectory, 'junction');

    expect(await matcher.read(photo)).toHaveProperty('embedding');
  });

  it('rejects waiting and later photos when closed', async () => {
    matcher = createSourceFaceMatcher({ workerFile });
    const waiting = outcomes([matcher.read(HARMLESS), matcher.read(HARMLESS)]);

    await matcher.close();

    expect(await waiting).toEqual(['rejected', 'rejected']);
    await expect(matcher.read(HARMLESS)).rejects.toThrow('closed');
  });
});
