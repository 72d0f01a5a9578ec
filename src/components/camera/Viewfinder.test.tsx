import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useEffect } from 'react';
import { AppContext } from '../../context/AppContext';
import { useFrontCamera } from '../../hooks/useFrontCamera';
import { ThemeProvider } from '../../theme';
import { Viewfinder } from './Viewfinder';

function WorkingPreview({ onStarted }) {
  useEffect(() => onStarted());
  return null;
}

function Booth({ onSwitch }) {
  return <Viewfinder camera={useFrontCamera(onSwitch)} purpose="go on" aspectRatio={1} />;
}

/** What phones do and a browser doesn't. */
async function showViewfinder(camera) {
  const onSwitch = jest.fn();
  const subscribe = jest.fn(_listener => () => {});
  const ports = { camera: { Preview: WorkingPreview, ...camera }, lifecycle: { subscribe } };
  await renderAsync(
    <AppContext value={{ ports }}>
      <ThemeProvider preference="light">
        <NavigationContainer>
          <Booth onSwitch={onSwitch} />
        </NavigationContainer>
      </ThemeProvider>
    </AppContext>,
  );
  async function leaveAndReturn() {
    for (const inFront of [false, true]) {
      await act(async () => subscribe.mock.lastCall[0](inFront));
    }
  }
  return { leaveAndReturn, switches: () => onSwitch.mock.calls.flat() };
}

it('prompts once though Android forgets the refusal, and carries on after Settings', async () => {
  const camera = {
    permission: jest.fn(async () => 'undetermined'),
    requestPermission: jest.fn(async () => 'denied'),
    openSettings: jest.fn(async () => camera.permission.mockResolvedValue('granted')),
  };
  const { leaveAndReturn, switches } = await showViewfinder(camera);
  await leaveAndReturn();
  expect(camera.requestPermission).toHaveBeenCalledTimes(1);

  fireEvent.press(screen.getByRole('button', { name: 'Open Settings' }));
  await leaveAndReturn();
  expect(switches()).toEqual([true]);
  await screen.unmountAsync();
  expect(switches()).toEqual([true, false]);
});

it('survives a preview that throws, and tries it again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Preview = jest.fn(_props => {
    throw new Error('No front camera');
  });
  const { switches } = await showViewfinder({ permission: async () => 'granted', Preview });
  expect(screen.getByText('The front camera isn’t working')).toBeVisible();

  Preview.mockImplementation(WorkingPreview);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(switches()).toEqual([true]);
});
