import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import plist from 'plist';
import { describe, expect, it } from 'vitest';
import { FONT } from '../src/theme/tokens';
import { destinationOf } from '../src/widgets/links';
import { allMatches, iosFiles, pathOf, read } from './project';

const info = plist.parse(read('ios/Homeport/Info.plist'));
const privacy = plist.parse(read('ios/Homeport/PrivacyInfo.xcprivacy'));
const entitlements = plist.parse(read('ios/Homeport/Homeport.entitlements'));
const widgetEntitlements = plist.parse(read('ios/HomeportWidgets/HomeportWidgets.entitlements'));
const swift = iosFiles(/\.swift$/)
  .map(read)
  .join('');

const { objects, rootObject } = parse(read('ios/Homeport.xcodeproj/project.pbxproj'));
const ofKind = (kind) => Object.values(objects).filter(({ isa }) => isa === kind);
const missing = (files) => files.filter((file) => !existsSync(pathOf(file)));

/** Products, system frameworks and what CocoaPods writes are not in the repository. */
function filesUnder(id = objects[rootObject].mainGroup, folder = 'ios') {
  const { path: name = '', sourceTree, children } = objects[id];
  if (sourceTree !== '<group>' || name === 'Pods') return [];
  const here = path.join(folder, name);
  return children ? children.flatMap((child) => filesUnder(child, here)) : [here];
}

function builtInto(targetName, phaseKind) {
  const target = ofKind('PBXNativeTarget').find(({ name }) => name === targetName);
  const phase = target.buildPhases.map((id) => objects[id]).find(({ isa }) => isa === phaseKind);
  return phase.files.map((id) => objects[objects[id].fileRef].path);
}

function releaseBuildStatus(settings) {
  const env = {
    CONFIGURATION: 'Release',
    SERVER_URL: 'https://homeport.example',
    HOMEPORT_LOCATION_LICENSE: 'a licence',
    ...settings,
  };
  return spawnSync(pathOf('ios/Config/apply-settings.sh'), { env }).status;
}

describe('the iOS app', () => {
  it('declares no tracking', () => {
    expect(privacy).toMatchObject({ NSPrivacyTracking: false, NSPrivacyTrackingDomains: [] });
  });

  it('allows no cleartext traffic', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('has no entitlement to iCloud or a shared keychain', () => {
    expect(Object.keys(entitlements)).toEqual([
      'aps-environment',
      'com.apple.developer.usernotifications.time-sensitive',
      'com.apple.security.application-groups',
    ]);
  });

  // With that key, MMKV would move to the App Group's folder, which is backed up.
  it('keeps its storage in its own container', () => {
    expect(info).not.toHaveProperty('AppGroupIdentifier');
  });

  it.each([
    'LocationWhenInUse',
    'LocationAlwaysAndWhenInUse',
    'Motion',
    'Camera',
    'Microphone',
    'PhotoLibrary',
    'FaceID',
    'LocalNetwork',
  ])('says why it asks for %s', (permission) => {
    expect(info[`NS${permission}UsageDescription`]).toContain('Homeport');
  });

  it('can be woken by a location or a push', () => {
    expect(info.UIBackgroundModes).toEqual(['fetch', 'location', 'remote-notification']);
  });

  it('declares the service by which an old phone is found', () => {
    expect(info.NSBonjourServices).toEqual(['_homeport._tcp']);
  });

  it('opens homeport links', () => {
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual(['homeport']);
  });

  it("loads the theme's fonts", () => {
    expect(info.UIAppFonts).toEqual(Object.values(FONT).map((name) => `${name}.ttf`));
  });
});

describe('an iOS release build', () => {
  it('goes ahead with its settings in place', () => {
    expect(releaseBuildStatus({})).toBe(0);
  });

  it('stops at a cleartext server address', () => {
    expect(releaseBuildStatus({ SERVER_URL: 'http://homeport.example' })).toBe(1);
  });

  it('stops without the licence of the location library', () => {
    expect(releaseBuildStatus({ HOMEPORT_LOCATION_LICENSE: '' })).toBe(1);
  });
});

describe('the iOS widgets', () => {
  it('share only the App Group with the app', () => {
    const groups = 'com.apple.security.application-groups';
    expect(widgetEntitlements).toEqual({ [groups]: entitlements[groups] });
  });

  it('are embedded in the app', () => {
    expect(builtInto('Homeport', 'PBXCopyFilesBuildPhase')).toEqual(['HomeportWidgets.appex']);
  });

  it('link to their four screens', () => {
    const links = allMatches(swift, /"(homeport:\/\/.*?)"/g);
    const screens = links.map((link) => destinationOf(link).screen);
    expect(screens.sort()).toEqual(['CheckIn', 'Map', 'PickMeUp', 'Sos']);
  });

  it('have every colour that they name', () => {
    const names = allMatches(swift, /Color\("(\w+)"\)/g);
    const sets = names.map((name) => `ios/HomeportWidgets/Colors.xcassets/${name}.colorset`);
    expect(missing(sets)).toEqual([]);
  });
});

describe('the Xcode project', () => {
  it('refers only to files that exist', () => {
    expect(missing(filesUnder())).toEqual([]);
  });

  it('names only existing files in its build settings', () => {
    const named = ofKind('XCBuildConfiguration').flatMap(({ buildSettings }) => {
      const { INFOPLIST_FILE = '', CODE_SIGN_ENTITLEMENTS = '', ENTRY_FILE = '' } = buildSettings;
      return [`ios/${INFOPLIST_FILE}`, `ios/${CODE_SIGN_ENTITLEMENTS}`, ENTRY_FILE];
    });
    expect(missing(named)).toEqual([]);
  });

  it('names only existing paths in its Podfile', () => {
    const named = allMatches(read('ios/Podfile'), /'(\.\.\/.*?)'/g);
    expect(missing(named.map((file) => `ios/${file}`))).toEqual([]);
  });

  it.each(['Homeport', 'HomeportWidgets'])('compiles every source file of %s', (target) => {
    const sources = iosFiles(/\.(swift|mm)$/)
      .filter((file) => [target, 'Shared'].includes(file.split(path.sep)[1]))
      .map((file) => path.basename(file));
    expect(builtInto(target, 'PBXSourcesBuildPhase').sort()).toEqual(sources.sort());
  });

  it.each([...info.UIAppFonts, 'alarm.wav', 'PrivacyInfo.xcprivacy'])('ships %s', (file) => {
    expect(builtInto('Homeport', 'PBXResourcesBuildPhase')).toContain(file);
  });

  it('starts a release from index.js', () => {
    const entries = ofKind('XCBuildConfiguration')
      .filter(({ name }) => name === 'Release')
      .flatMap(({ buildSettings }) => buildSettings.ENTRY_FILE ?? []);
    expect(entries).toEqual(['index.js']);
  });
});
