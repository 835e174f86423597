import { existsSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { describe, expect, it } from 'vitest';
import { DARK, LIGHT } from '../src/theme/palettes';
import { destinationOf } from '../src/widgets/links';
import { allMatches, androidFiles, filesIn, pathOf, read } from './project';

const MAIN = 'android/app/src/main';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
});
const parsed = (file) => parser.parse(read(`${MAIN}/${file}`));

const { manifest } = parsed('AndroidManifest.xml');
const { application } = manifest;
const components = [application.activity, application.service, ...application.receiver];
const permissions = manifest['uses-permission']
  .filter(({ node }) => node !== 'remove')
  .map(({ name }) => name);
const kotlin = androidFiles(/\.kt$/).map(read).join('');
const xml = androidFiles(/\.xml$/)
  .map(read)
  .join('');

/** As `type/name`. */
function resourcesIn(text, pattern) {
  return [...text.matchAll(pattern)].map(([, type, name]) => `${type}/${name}`);
}

describe('the Android app', () => {
  it('is left out of backups', () => {
    expect(application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  it.each(['cloud-backup', 'device-transfer'])('gives none of its data to a %s', (kind) => {
    const { exclude } = parsed('res/xml/data_extraction_rules.xml')['data-extraction-rules'][kind];
    const domains = ['root', 'file', 'database', 'sharedpref', 'external'];
    expect(exclude).toEqual(domains.map((domain) => ({ domain, path: '.' })));
  });

  it("leaves cleartext traffic to React Native's switch, which is off in a release", () => {
    expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
    expect(read('android/app/build.gradle')).not.toContain('usesCleartextTraffic');
  });

  it('keeps every library from the advertising id', () => {
    expect(manifest['uses-permission']).toContainEqual({
      name: 'com.google.android.gms.permission.AD_ID',
      node: 'remove',
    });
  });

  it('declares every permission that an adapter asks for', () => {
    const adapters = filesIn('src/native', /\.tsx?$/)
      .map(read)
      .join('');
    const asked = allMatches(adapters, /'(android\.permission\.\w+)'/g);
    expect(asked.filter((name) => !permissions.includes(name))).toEqual([]);
  });

  it.each([
    'ACTIVITY_RECOGNITION',
    'FOREGROUND_SERVICE_LOCATION',
    'FOREGROUND_SERVICE_SPECIAL_USE',
    'RECEIVE_BOOT_COMPLETED',
    'USE_FULL_SCREEN_INTENT',
    'WAKE_LOCK',
  ])('declares %s for its work in the background', (name) => {
    expect(permissions).toContain(`android.permission.${name}`);
  });

  it('exposes only its activity to other apps', () => {
    const exported = components.filter((component) => component.exported !== 'false');
    expect(exported.map(({ name }) => name)).toEqual(['.MainActivity']);
  });

  it('opens homeport links', () => {
    const schemes = application.activity['intent-filter'].flatMap(({ data }) => data?.scheme ?? []);
    expect(schemes).toEqual(['homeport']);
  });
});

describe('the Android widgets', () => {
  it.each(['circle', 'sos', 'check_in', 'pick_me_up'])('have a preview of %s', (name) => {
    expect(parsed(`res/xml/widget_${name}.xml`)['appwidget-provider']).toHaveProperty(
      'previewImage',
    );
  });

  it('link to their four screens', () => {
    const sources = androidFiles(/widgets.*\.kt$/)
      .map(read)
      .join('');
    const links = allMatches(sources, /"(homeport:\/\/.*?)"/g);
    const screens = links.map((link) => destinationOf(link).screen);
    expect(screens.sort()).toEqual(['CheckIn', 'Map', 'PickMeUp', 'Sos']);
  });

  it.each([
    ['values', LIGHT],
    ['values-night', DARK],
  ])("have the app's colours in %s", (folder, { panel, text, secondary, action }) => {
    const { color } = parsed(`res/${folder}/colors.xml`).resources;
    const colors = Object.fromEntries(color.map((entry) => [entry.name, entry['#text']]));
    expect(colors).toMatchObject({ panel, text, secondary, action });
  });
});

describe('the Gradle project', () => {
  it.each(['android/settings.gradle', 'android/app/build.gradle'])(
    'names only existing paths in %s',
    (script) => {
      const named = allMatches(read(script), /"(\.\.\/.*?)"/g);
      expect(named.filter((file) => !existsSync(pathOf(script, '..', file)))).toEqual([]);
    },
  );

  it('has a class for every component in the manifest', () => {
    const classes = [application, ...components].map(({ name }) => name.split('.').at(-1));
    expect(allMatches(kotlin, /^class (\w+)/gm)).toEqual(expect.arrayContaining(classes));
  });

  it('has only well-formed XML', () => {
    const broken = androidFiles(/\.xml$/).filter(
      (file) => XMLValidator.validate(read(file)) !== true,
    );
    expect(broken).toEqual([]);
  });

  it('has every resource that it refers to', () => {
    const fileNames = androidFiles(/\.\w+$/)
      .join('\n')
      .replaceAll(path.sep, '/');
    const defined = [
      ...resourcesIn(fileNames, /\/res\/([a-z]+)[\w-]*\/(\w+)/g),
      ...resourcesIn(xml, /<(string|color|style) name="(\w+)"/g),
      ...resourcesIn(xml, /@\+(id)\/(\w+)/g),
    ];
    const used = [
      ...resourcesIn(xml, /@([a-z]+)\/(\w+)/g),
      ...resourcesIn(kotlin, /[^.]\bR\.([a-z]+)\.(\w+)/g),
      'raw/alarm',
    ];
    expect(used.filter((resource) => !defined.includes(resource))).toEqual([]);
  });
});
