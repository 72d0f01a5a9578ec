import { routes } from '../../core/contract';
import { DEV_PASSWORD } from '../../dev/logins';
import { insertAssignment } from '../../dev/seed/records';
import type { NewTest } from '../../dev/seed/records';
import type { HttpPort } from '../../src/services/ports';
import { attemptRecord } from './attemptRecord';
import { Phone } from './phone';
import { SimulatedTime } from './simulatedTime';
import { startWorld } from './world';

export type ExamRoom = Awaited<ReturnType<typeof openExamRoom>>;

/** The real server and simulated phones, on one simulated clock. */
export async function openExamRoom() {
  const time = new SimulatedTime();
  const world = await startWorld({ clock: time });
  const http: HttpPort = { send: request => time.track(world.http.send(request)) };
  const phones: Phone[] = [];

  async function signIn(phone: Phone, { email }: { email: string }) {
    const { api, sessions } = phone.services;
    await sessions.begin(await api.call(routes.login, { body: { email, password: DEV_PASSWORD } }));
    await phone.desk.open();
  }

  async function phoneOf(user: { email: string }) {
    const phone = new Phone(time, http);
    phones.push(phone);
    await phone.launch();
    await signIn(phone, user);
    return phone;
  }

  async function assign(test: NewTest) {
    const user = await world.addUser();
    return {
      user,
      attemptId: await insertAssignment(world.context(), await world.addTest(test), user.id),
    };
  }

  const recordOf = (attemptId: string) => attemptRecord(world, attemptId);
  const collectPhones = () => phones.splice(0).forEach(phone => phone.kill());
  return { time, world, http, assign, phoneOf, signIn, recordOf, collectPhones };
}
