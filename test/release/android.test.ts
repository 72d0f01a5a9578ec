import { existsSync } from 'node:fs';
import { join, parse } from 'node:path';
import { name as appName } from '../../app.json';
import { filesUnder, pathTo, read, readXml } from './project';

const main = 'android/app/src/main';
const resources = join(main, 'res');
const manifest = readXml(main, 'AndroidManifest.xml');
const gradle = read('android/app/build.gradle');

const elements = (tag, parent = manifest) => Array.from(parent.getElementsByTagName(tag));
const attribute = (tag, name) => elements(tag)[0].getAttribute(name);

function namesDefinedBy(file) {
  const { dir, name } = parse(file);
  const [kind] = dir.split('-');
  const definitions = file.endsWith('.xml') ? elements('*', readXml(resources, file)) : [];
  return kind === 'values'
    ? definitions.map(element => `@${element.tagName}/${element.getAttribute('name')}`)
    : [`@${kind}/${name}`];
}

test('asks for only the permissions that it needs', () => {
  const asked = elements('uses-permission')
    .filter(permission => permission.getAttribute('tools:node') !== 'remove')
    .map(permission => permission.getAttribute('android:name').replace('android.permission.', ''));
  expect(asked).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'WAKE_LOCK',
  ]);
});

test('gives the foreground service a type with no time limit', () => {
  expect(attribute('service', 'android:name')).toBe('app.notifee.core.ForegroundService');
  expect(attribute('service', 'android:foregroundServiceType')).toBe('specialUse');
  expect(attribute('service', 'tools:replace')).toBe('android:foregroundServiceType');
  expect(attribute('property', 'android:name')).toMatch(/SPECIAL_USE_FGS_SUBTYPE$/);
});

test('allows no backup, and leaves cleartext to the build type', () => {
  expect(attribute('application', 'android:allowBackup')).toBe('false');
  expect(attribute('application', 'android:dataExtractionRules')).toMatch(/^@xml\//);
  expect(attribute('application', 'android:usesCleartextTraffic')).toBe('${usesCleartextTraffic}');
});

test('signs a release from settings, after checking its server', () => {
  expect(gradle.match(/signingConfig signingConfigs\.\w+/g)).toEqual([
    'signingConfig signingConfigs.release',
  ]);
  expect(gradle).not.toMatch(/Password ['"]/);
  expect(gradle).toContain('scripts/checkRelease.ts');
});

test('parses, and names only resources that exist', () => {
  const files = filesUnder(resources).filter(file => parse(file).ext);
  const defined = files.flatMap(namesDefinedBy);
  const [, notificationIcon] = read('src/services/device/foregroundService.ts').match(
    /smallIcon: '(\w+)'/,
  );
  const named = ['../AndroidManifest.xml', ...files.filter(file => file.endsWith('.xml'))]
    .flatMap(file => read(resources, file).match(/@[a-z]+\/\w+/g) ?? [])
    .concat(`@drawable/${notificationIcon}`);
  const fromAppCompat = /\/abc_/;

  expect(named.filter(name => !defined.includes(name) && !fromAppCompat.test(name))).toEqual([]);
});

test('names only classes, scripts and folders that exist', () => {
  const classes = join(main, 'java', ...gradle.match(/namespace "(.+)"/)[1].split('.'));
  const [application, activity] = ['application', 'activity'].map(tag =>
    join(classes, `${attribute(tag, 'android:name').slice(1)}.kt`),
  );
  const named = [
    application,
    activity,
    gradle.match(/scripts\/[\w.]+/)[0],
    join('android/app', gradle.match(/assets\.srcDir "(.+)"/)[1], 'fonts'),
    ...[...gradle.matchAll(/"JS_ENTRY", '"(.+)"'/g)].map(([, entry]) => `${entry}.js`),
  ];

  expect(named.filter(file => !existsSync(pathTo(file)))).toEqual([]);
  expect(read(activity)).toContain(`getMainComponentName(): String = "${appName}"`);
});
