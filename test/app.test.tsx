import { timeoutManager } from '@tanstack/react-query';
import {
  configure,
  fireEvent,
  fireEventAsync,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { webcrypto } from 'node:crypto';
import { App } from '../App';
import { routes } from '../core/contract';
import type { TestContent } from '../core/contract';
import { DEV_PUBLIC_KEY } from '../dev/devKeys';
import { DEV_PROCTOR_CODE } from '../dev/logins';
import { section } from '../dev/seed/questions';
import { Text } from '../src/components/atoms/Text';
import { systemTime } from '../src/platform/systemTime';
import type { Ports } from '../src/services/ports';
import { FakeApi } from './fakeApi/fakeApi';
import { createClient } from './support/client';
import { memoryKeystore, memoryStorage } from './support/memoryPorts';
import { publishTo } from './support/publish';
import { sampleExam } from './support/sampleExam';
import { timersForTest } from './support/timersForTest';

// React Native's own components refuse what the browser's forgive, such as text outside <Text>.

// With a cold cache, each of them is compiled as it is first drawn, in the middle of a wait.
jest.setTimeout(240_000);
configure({ asyncUtilTimeout: 90_000 });
const timers = timersForTest();
timeoutManager.setTimeoutProvider(timers);

const { questions, sections } = sampleExam();
async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await fireEventAsync.press(control);
}

async function signInWithTest(settings: Partial<TestContent> = {}) {
  const api = new FakeApi();
  const { email, password } = api.addUser('candidate');
  const admin = await createClient({ http: api });
  await admin.sessions.begin(await admin.call(routes.login, { body: api.addUser('admin') }));
  await publishTo(admin, email, { sections, ...settings });

  const nothing = async () => {};
  const silent = { subscribe: () => () => {} };
  const hold = { acquire: nothing, release: nothing, requestPermission: nothing };
  const ports: Ports = {
    http: api,
    serverPublicKey: DEV_PUBLIC_KEY,
    webCrypto: webcrypto,
    keystore: memoryKeystore(),
    storage: memoryStorage(),
    time: {
      ...systemTime,
      after(delayMs, run) {
        const timer = timers.setTimeout(run, delayMs);
        return () => clearTimeout(timer);
      },
    },
    network: silent,
    lifecycle: silent,
    wakeLock: hold,
    foregroundService: hold,
    camera: {
      permission: async () => 'denied',
      requestPermission: async () => 'denied',
      openSettings: nothing,
      Preview: () => null,
    },
    share: { shareFile: nothing },
    splash: { hide: nothing },
  };
  render(<App ports={ports} />);
  const metrics = {
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
    frame: { x: 0, y: 0, width: 390, height: 844 },
  };
  fireEvent(screen.UNSAFE_getByType('RNCSafeAreaProvider' as never), 'insetsChange', {
    nativeEvent: metrics,
  });

  await fireEventAsync.changeText(await screen.findByLabelText('E-mail address'), email);
  await fireEventAsync.changeText(screen.getByLabelText('Password'), password);
  await press('Sign In');
  await press('Not now');
  return api;
}

test('every question type can be seen and the test submitted, through a 401, a 500 and a slow reply', async () => {
  const api = await signInWithTest();
  api.misbehave('start', 401);
  api.misbehave('saveResponses', 500, ...Array(100).fill('unreachable'));
  api.misbehave('submit', { delayMs: 200 });
  await press('Begin');
  await press('Start Test');

  await press('Mercury', 'radio');
  expect(await screen.findByText('Offline – answers saved on device')).toBeVisible();
  api.misbehave('saveResponses');
  for (const { prompt } of Object.values(questions).slice(1)) {
    await press('Next');
    expect(await screen.findByText(new RegExp(`^${prompt.slice(0, 8)}`))).toBeVisible();
  }
  await press('Review');
  await press('Submit test');
  await press('Submit now');

  expect(await screen.findByText('Rank updates when the window closes')).toBeVisible();
});

describe('in an essay', () => {
  beforeEach(async () => {
    await signInWithTest({ sections: [section('Essay', [questions.long])] });
    await press('Begin');
    await press('Start Test');
    await screen.findByLabelText('Your answer');
  });

  /** A component that was drawn again has a new props object. */
  function watchRedraws() {
    const textProps = () => screen.UNSAFE_getAllByType(Text).map(({ props }) => props);
    const before = textProps();
    return () =>
      textProps()
        .filter(props => !before.includes(props))
        .map(({ children }) => children);
  }

  test('a keystroke redraws only its field', () => {
    const field = screen.getByLabelText('Your answer');
    fireEvent.changeText(field, 'A');
    const redrawn = watchRedraws();

    fireEvent.changeText(field, 'An');

    expect(redrawn()).toEqual(['Your answer', '2 / 5000 characters']);
  });

  test('a tick redraws only the timer’s digits', async () => {
    const digits = () => screen.getByText(/^\d\d:\d\d$/).children[0].children[0];
    const shown = digits();
    const redrawn = watchRedraws();

    await waitFor(() => expect(digits()).not.toBe(shown));

    expect(redrawn()).toEqual([]);
  });
});

test('a 401 that a refresh does not cure leads to Sign In', async () => {
  (await signInWithTest()).misbehave('start', 401, 401);
  await press('Begin');
  await press('Start Test');
  expect(await screen.findByText('Sign In')).toBeVisible();
});

test('a 423 from the proctor call shows the locked message', async () => {
  (await signInWithTest({ proctorRequired: true })).misbehave('verifyProctor', 423);
  await press('Begin checks');
  await press(/proctor code/i);
  await fireEventAsync.changeText(await screen.findByLabelText('Proctor code'), DEV_PROCTOR_CODE);
  await press('Verify');
  expect(await screen.findByText(/Contact the admin/)).toBeVisible();
});
