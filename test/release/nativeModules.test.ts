import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { dependencies } from '../../package.json';
import { filesUnder, pathTo, reactNative, read } from './project';

const nativePackages = Object.keys(dependencies).filter(
  name =>
    name !== 'react-native' &&
    readdirSync(pathTo('node_modules', name)).some(file => file.endsWith('.podspec')),
);

test('autolinking finds every native dependency on both platforms, and nothing else', async () => {
  const config = JSON.parse(await reactNative('config'));

  expect(config.project.android.applicationId).toBe('org.quillseal.app');
  expect(Object.keys(config.dependencies).sort()).toEqual([...nativePackages].sort());
  for (const { platforms } of Object.values(config.dependencies)) {
    expect(existsSync(platforms.android.sourceDir)).toBe(true);
    expect(existsSync(platforms.ios.podspecPath)).toBe(true);
  }
});

test.each(['android', 'ios'])('codegen writes every native interface for %s', async platform => {
  const folder = mkdtempSync(join(tmpdir(), 'quillseal-codegen-'));
  try {
    await reactNative('codegen', `--platform=${platform}`, `--outputPath=${folder}`);

    const written = filesUnder(folder).map(file => basename(file, '.h'));
    const specs = nativePackages
      .map(name => JSON.parse(read('node_modules', name, 'package.json')).codegenConfig)
      .filter(codegen => codegen && !codegen.includesGeneratedCode)
      .map(codegen => codegen.name);
    expect(specs).not.toHaveLength(0);
    expect(specs.filter(spec => !written.includes(spec))).toEqual([]);
  } finally {
    rmSync(folder, { recursive: true });
  }
});
