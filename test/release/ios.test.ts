import { existsSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import { name as appName } from '../../app.json';
import { filesUnder, pathTo, read, readXml } from './project';

const app = 'ios/Quillseal';
const catalogue = join(app, 'Images.xcassets');
const info = plist.parse(read(app, 'Info.plist'));
const { objects } = xcode.project(pathTo(`${app}.xcodeproj/project.pbxproj`)).parseSync()
  .hash.project;

// The parser keeps a value's quotes, and lists each object's comment beside it.
const unquoted = value => value.replace(/^"|"$/g, '');
const all = kind => Object.values(objects[kind]).filter(object => object.isa === kind);
const missing = files => files.filter(file => !existsSync(pathTo(file)));
const valuesOf = (document, tag, name) =>
  Array.from(document.getElementsByTagName(tag), element => element.getAttribute(name));

test('explains the camera, and asks for no microphone or background mode', () => {
  expect(Object.keys(info).filter(key => /UsageDescription|BackgroundModes/.test(key))).toEqual([
    'NSCameraUsageDescription',
  ]);
  expect(info.NSCameraUsageDescription).toMatch(/camera/);
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('declares what it collects, and no tracking', () => {
  const privacy = plist.parse(read(app, 'PrivacyInfo.xcprivacy'));
  const tracked = privacy.NSPrivacyCollectedDataTypes.map(
    type => type.NSPrivacyCollectedDataTypeTracking,
  );
  expect(privacy.NSPrivacyTracking).toBe(false);
  expect(new Set(tracked)).toEqual(new Set([false]));
});

test('copies every font, the splash and the privacy manifest into the app', () => {
  const fonts = filesUnder('assets/fonts').filter(file => file.endsWith('.ttf'));
  const copied = all('PBXResourcesBuildPhase')[0].files.map(({ value }) =>
    basename(unquoted(objects.PBXFileReference[objects.PBXBuildFile[value].fileRef].path)),
  );

  expect(new Set(info.UIAppFonts)).toEqual(new Set(fonts));
  expect(new Set(copied)).toEqual(
    new Set([
      ...fonts,
      `${info.UILaunchStoryboardName}.storyboard`,
      'Images.xcassets',
      'PrivacyInfo.xcprivacy',
    ]),
  );
});

test('the project and its scheme name only files and targets that exist', () => {
  const files = all('PBXFileReference')
    .filter(({ sourceTree, path }) => sourceTree === '"<group>"' && !path.includes('Pods-'))
    .map(({ path }) => join('ios', unquoted(path)));
  const scheme = readXml(`${app}.xcodeproj/xcshareddata/xcschemes/Quillseal.xcscheme`);
  const targets = valuesOf(scheme, 'BuildableReference', 'BlueprintIdentifier');

  expect(files).toContain(join(app, 'AppDelegate.swift'));
  expect(missing(files)).toEqual([]);
  expect(targets.filter(id => !objects.PBXNativeTarget[id])).toEqual([]);
  expect(read(app, 'AppDelegate.swift')).toContain(`withModuleName: "${appName}"`);
});

test('the icon and the splash name only pictures and colours that exist', () => {
  const splash = readXml(app, `${info.UILaunchStoryboardName}.storyboard`);
  const pictures = filesUnder(catalogue)
    .filter(file => file.endsWith('Contents.json'))
    .flatMap(file => {
      const { images = [] } = JSON.parse(read(catalogue, file));
      return images.map(({ filename }) => join(dirname(file), filename));
    });
  const named = [
    ...pictures,
    ...valuesOf(splash, 'imageView', 'image').map(name => `${name}.imageset`),
    ...valuesOf(splash, 'namedColor', 'name').map(name => `${name}.colorset`),
  ];

  expect(pictures).toContainEqual(expect.stringContaining('AppIcon'));
  expect(missing(named.map(name => join(catalogue, name)))).toEqual([]);
});

test('only Debug names the development entry, and a release checks its server', () => {
  const entries = all('XCBuildConfiguration')
    .filter(({ buildSettings }) => buildSettings.ENTRY_FILE)
    .map(({ name, buildSettings }) => [name, buildSettings.ENTRY_FILE]);
  const scripts = all('PBXNativeTarget')[0].buildPhases.map(
    ({ value }) => objects.PBXShellScriptBuildPhase[value]?.shellScript,
  );

  expect(entries).toEqual([['Debug', 'dev/phone/index.js']]);
  expect(scripts).toContainEqual(expect.stringContaining('scripts/checkRelease.ts'));
});
