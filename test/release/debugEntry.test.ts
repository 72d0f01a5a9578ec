import devServer from '../../dev/phone/server.json';
import { scripts } from '../../package.json';
import { read } from './project';

// Metro cannot import a PEM file, so the debug entry keeps a copy.
test("debug builds hold the development server's key", () => {
  expect(devServer.publicKey).toBe(read('dev/keys/public.pem'));
});

test("`npm run android` forwards the development server's port", () => {
  const { port } = new URL(devServer.address);
  expect(scripts.postandroid).toBe(`adb reverse tcp:${port} tcp:${port}`);
});
