import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { readFileSync } from 'node:fs';
import plist from 'plist';
import xcode from 'xcode';
import { version } from '../../package.json';
import { FONT_FAMILY } from '../../src/theme/tokens';

const FONT_FILE_NAMES = Object.values(FONT_FAMILY).map(family => `${family}.ttf`);
const infoPlist = plist.parse(readFileSync('ios/Davit/Info.plist', 'utf8'));

describe('privacy', () => {
  const privacyManifest = plist.parse(readFileSync('ios/Davit/PrivacyInfo.xcprivacy', 'utf8'));

  it('declares no tracking', () => {
    expect(privacyManifest.NSPrivacyTracking).toBe(false);
  });

  it('declares no collected data', () => {
    expect(privacyManifest.NSPrivacyCollectedDataTypes).toEqual([]);
  });

  it('declares that it checks the disk space before writing', () => {
    expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
      NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
      NSPrivacyAccessedAPITypeReasons: expect.arrayContaining(['E174.1']),
    });
  });

  it.each(['UIFileSharingEnabled', 'UIBackgroundModes'])('omits %s', key => {
    expect(infoPlist).not.toHaveProperty(key);
  });

  it.each([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ])('has its own text for %s', key => {
    expect(infoPlist[key]).toContain('Davit');
  });
});

describe('project', () => {
  const project = xcode.project('ios/Davit.xcodeproj/project.pbxproj').parseSync();
  const { uuid: targetId } = project.getFirstTarget();

  function listFileNames(buildPhase) {
    return buildPhase.files.map(({ value }) => {
      const { fileRef } = project.pbxBuildFileSection()[value];
      return project.pbxFileReferenceSection()[`${fileRef}_comment`];
    });
  }

  /** Returns the distinct values of a setting across the build configurations. */
  function listSettingValues(name) {
    const configurations = Object.values(project.pbxXCBuildConfigurationSection());
    return [...new Set(configurations.flatMap(({ buildSettings }) => buildSettings?.[name] ?? []))];
  }

  it('compiles the app and scene delegates', () => {
    expect(listFileNames(project.pbxSourcesBuildPhaseObj(targetId))).toEqual([
      'AppDelegate.swift',
      'SceneDelegate.swift',
    ]);
  });

  it.each(['PrivacyInfo.xcprivacy', ...FONT_FILE_NAMES])('bundles %s', fileName => {
    expect(listFileNames(project.pbxResourcesBuildPhaseObj(targetId))).toContain(fileName);
  });

  it.each(['MaterialDesignIcons.ttf', ...FONT_FILE_NAMES])('registers the font %s', fileName => {
    expect(infoPlist.UIAppFonts).toContain(fileName);
  });

  it('has the version of package.json', () => {
    expect(listSettingValues('MARKETING_VERSION')).toEqual([version]);
  });

  it("has the Podfile's deployment target", () => {
    const [, expectedTarget] = readFileSync('ios/Podfile', 'utf8').match(
      /deployment_target = '(.+)'/,
    );

    expect(listSettingValues('IPHONEOS_DEPLOYMENT_TARGET')).toEqual([expectedTarget]);
  });

  it('has a well-formed launch screen', () => {
    const text = readFileSync('ios/Davit/LaunchScreen.storyboard', 'utf8');
    const parser = new DOMParser({ onError: onWarningStopParsing });

    expect(() => parser.parseFromString(text, 'text/xml')).not.toThrow();
  });
});

describe('Open with Davit', () => {
  it.each([
    'public.zip-archive',
    'com.adobe.pdf',
    'org.openxmlformats.spreadsheetml.sheet',
    'public.comma-separated-values-text',
  ])('is offered for %s, without becoming its default app', type => {
    expect(infoPlist.CFBundleDocumentTypes).toMatchObject([
      { LSHandlerRank: 'Alternate', LSItemContentTypes: expect.arrayContaining([type]) },
    ]);
  });

  it('receives a copy, because the import moves the file', () => {
    expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
  });
});
