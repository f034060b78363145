import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { readdirSync, readFileSync } from 'node:fs';
import { version } from '../../package.json';
import { DARK_COLORS, LIGHT_COLORS } from '../../src/theme/colors';

const SOURCE_DIRECTORY = 'android/app/src';
const XML_PATHS = readdirSync(SOURCE_DIRECTORY, { recursive: true }).filter(path =>
  path.endsWith('.xml'),
);
const buildScript = readFileSync('android/app/build.gradle', 'utf8');

function parseXml(path) {
  const text = readFileSync(`${SOURCE_DIRECTORY}/${path}`, 'utf8');
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(text, 'text/xml');
}

function listElements(parent, tagName) {
  return Array.from(parent.getElementsByTagName(tagName));
}

function listAttributes(parent, tagName, attributeName) {
  return listElements(parent, tagName).map(element => element.getAttribute(attributeName));
}

describe('privacy', () => {
  const mainManifest = parseXml('main/AndroidManifest.xml');
  const removedPermissions = listElements(
    parseXml('release/AndroidManifest.xml'),
    'uses-permission',
  )
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .map(element => element.getAttribute('android:name'));

  it.each(['INTERNET', 'ACCESS_WIFI_STATE', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    'removes %s from the release',
    name => {
      expect(removedPermissions).toContain(`android.permission.${name}`);
    },
  );

  it('declares only the permissions that reminders need', () => {
    expect(listAttributes(mainManifest, 'uses-permission', 'android:name')).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ]);
  });

  it.each([
    ['android:allowBackup', 'false'],
    ['android:fullBackupContent', 'false'],
    ['android:dataExtractionRules', '@xml/data_extraction_rules'],
  ])('sets %s to %s', (attributeName, expectedValue) => {
    expect(listAttributes(mainManifest, 'application', attributeName)).toEqual([expectedValue]);
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', tagName => {
    const [rules] = listElements(parseXml('main/res/xml/data_extraction_rules.xml'), tagName);

    expect(listAttributes(rules, 'exclude', 'domain')).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
    );
  });

  it('excludes the install referrer library', () => {
    expect(buildScript).toMatch(/^\s*exclude group: "com\.android\.installreferrer"/m);
  });
});

describe('project', () => {
  it.each(XML_PATHS)('has well-formed XML in %s', path => {
    expect(() => parseXml(path)).not.toThrow();
  });

  it('signs a release only with the release key', () => {
    expect(buildScript).toMatch(/release \{\s*signingConfig signingConfigs\.release\s*\}/);
  });

  it('has the version of package.json', () => {
    expect(buildScript).toContain(`versionName "${version}"`);
  });

  it.each([
    ['values', LIGHT_COLORS],
    ['values-night', DARK_COLORS],
  ])("has the theme's colours in %s", (directory, { page, accent }) => {
    const entries = listElements(parseXml(`main/res/${directory}/colors.xml`), 'color').map(
      element => [element.getAttribute('name'), element.textContent],
    );

    expect(Object.fromEntries(entries)).toMatchObject({ page, accent });
  });
});

describe('Open with Davit', () => {
  function findIntentFilter(action) {
    return listElements(parseXml('main/AndroidManifest.xml'), 'intent-filter').find(filter =>
      listAttributes(filter, 'action', 'android:name').includes(`android.intent.action.${action}`),
    );
  }

  it.each(['VIEW', 'SEND'])('accepts backups, checklists and spreadsheets by %s', action => {
    expect(listAttributes(findIntentFilter(action), 'data', 'android:mimeType')).toEqual(
      expect.arrayContaining([
        'application/zip',
        'application/pdf',
        'text/csv',
        'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      ]),
    );
  });

  it('opens content URIs only', () => {
    const schemes = listAttributes(findIntentFilter('VIEW'), 'data', 'android:scheme');

    expect(schemes.filter(Boolean)).toEqual(['content']);
  });
});
