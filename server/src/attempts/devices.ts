import { sql } from 'kysely';
import type { Check } from '../../../core/rules/checks';
import { toInstant } from '../database/columns';
import type { Context } from '../services';
import type { Attempt } from './attempts';

const LAST_USED = sql`greatest(admitted_at, (
  select max(updated_at) from responses
  where (attempt_id, device_id) = (attempt_devices.attempt_id, attempt_devices.device_id)
))`;

export interface DeviceStanding {
  /** It has been through Start, and needs no further checks. */
  admitted: boolean;
  passedAt: Record<Check, number | null>;
}

export async function deviceStanding(
  { db }: Context,
  { id: attemptId, faceWaivedAt }: Attempt,
  deviceId: string,
): Promise<DeviceStanding> {
  const row = await db
    .selectFrom('attemptDevices')
    .selectAll()
    .where('attemptId', '=', attemptId)
    .where('deviceId', '=', deviceId)
    .executeTakeFirst();
  return {
    admitted: Boolean(row?.admittedAt),
    passedAt: {
      camera: toInstant(row?.cameraPassedAt),
      proctor: toInstant(row?.proctorPassedAt),
      face: Math.max(toInstant(row?.facePassedAt) ?? 0, toInstant(faceWaivedAt) ?? 0) || null,
    },
  };
}

/** Returns false if the device had been admitted before. */
export async function admitDevice(
  { db, now }: Context,
  attemptId: string,
  deviceId: string,
): Promise<boolean> {
  const admittedAt = new Date(now);
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('attemptDevices')
    .values({ attemptId, deviceId, admittedAt })
    .onConflict(conflict =>
      conflict
        .columns(['attemptId', 'deviceId'])
        .doUpdateSet({ admittedAt })
        .where('attemptDevices.admittedAt', 'is', null),
    )
    .executeTakeFirstOrThrow();
  return Boolean(numInsertedOrUpdatedRows);
}

/** Whether the candidate has since started or answered on another device. */
export async function wasReplaced(
  { db }: Context,
  attemptId: string,
  deviceId: string,
): Promise<boolean> {
  const latestFirst = await db
    .selectFrom('attemptDevices')
    .select('deviceId')
    .where('attemptId', '=', attemptId)
    .where('admittedAt', 'is not', null)
    .orderBy(LAST_USED, 'desc')
    .execute();
  return latestFirst.findIndex(device => device.deviceId === deviceId) > 0;
}
