import {parse as parseXcodeProject} from '@bacons/xcode/json';
import {XMLParser, XMLValidator} from 'fast-xml-parser';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import plist from 'plist';
import sharp from 'sharp';
import {describe, expect, test} from 'vitest';
import packageJson from '../package.json';

const ANDROID_SOURCES = 'android/app/src/main';
const IOS_SOURCES = 'ios/GalliHaat';
const FONT_FILES = readdirSync('src/assets/fonts').filter(name => name.endsWith('.ttf'));

function readText(filePath) {
  return readFileSync(filePath, 'utf8');
}

const xmlPaths = [ANDROID_SOURCES, IOS_SOURCES]
  .flatMap(directory =>
    readdirSync(directory, {recursive: true}).map(name => `${directory}/${name}`),
  )
  .filter(filePath => /\.(xml|plist|xcprivacy|entitlements|storyboard)$/.test(filePath));

test.each(xmlPaths)('%s is well-formed XML', filePath => {
  expect(XMLValidator.validate(readText(filePath))).toBe(true);
});

describe('Android manifest', () => {
  const {manifest} = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(readText(`${ANDROID_SOURCES}/AndroidManifest.xml`));

  test('requests only network, location and vibration', () => {
    expect(manifest['uses-permission'].map(({name}) => name)).toEqual([
      'android.permission.INTERNET',
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.VIBRATE',
    ]);
  });

  test('can query UPI apps', () => {
    expect(manifest.queries.intent.map(({data}) => data)).toContainEqual({
      scheme: 'upi',
      host: 'pay',
    });
  });

  test('can query both WhatsApp apps', () => {
    expect(manifest.queries.package).toEqual([{name: 'com.whatsapp'}, {name: 'com.whatsapp.w4b'}]);
  });

  test.each([{scheme: 'gallihaat'}, {pathPrefix: '/s/'}, {pathPrefix: '/g/'}])(
    'opens links that match %j',
    expectedData => {
      const intentFilters = manifest.application.activity['intent-filter'];

      expect(intentFilters.flatMap(({data}) => data)).toContainEqual(expectedData);
    },
  );

  test('keeps app data out of backups', () => {
    expect(manifest.application.allowBackup).toBe('false');
  });
});

describe('iOS project', () => {
  const info = plist.parse(readText(`${IOS_SOURCES}/Info.plist`));
  const {objects} = parseXcodeProject(readText('ios/GalliHaat.xcodeproj/project.pbxproj'));

  function findObjects(isa) {
    return Object.values(objects).filter(object => object.isa === isa);
  }

  function getBuildPhaseFileNames(isa) {
    const [{files}] = findObjects(isa);
    return files.map(buildFileId => objects[objects[buildFileId].fileRef].name);
  }

  test('references only files that exist', () => {
    const missingPaths = findObjects('PBXFileReference')
      .filter(({sourceTree, path}) => sourceTree === '<group>' && !path.includes('Pods-'))
      .map(({path}) => `ios/${path}`)
      .filter(filePath => !existsSync(filePath));

    expect(missingPaths).toEqual([]);
  });

  test('compiles every Swift file', () => {
    const swiftFiles = readdirSync(IOS_SOURCES).filter(name => name.endsWith('.swift'));

    expect(getBuildPhaseFileNames('PBXSourcesBuildPhase').sort()).toEqual(swiftFiles);
  });

  test.each([...FONT_FILES, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy'])('bundles %s', name => {
    expect(getBuildPhaseFileNames('PBXResourcesBuildPhase')).toContain(name);
  });

  test.each([...FONT_FILES, 'MaterialDesignIcons.ttf'])('registers the font %s', name => {
    expect(info.UIAppFonts).toContain(name);
  });

  test.each(['upi', 'whatsapp'])('can query the %s scheme', scheme => {
    expect(info.LSApplicationQueriesSchemes).toContain(scheme);
  });

  test.each(['en', 'hi', 'mr'])('has the app name and each permission prompt in %s', language => {
    const expectedKeys = Object.keys(info).filter(key =>
      /(DisplayName|UsageDescription)$/.test(key),
    );
    const strings = readText(`${IOS_SOURCES}/${language}.lproj/InfoPlist.strings`);

    const keys = [...strings.matchAll(/^"(\w+)" = "[^"]+";$/gm)].map(([, key]) => key);

    expect(keys.sort()).toEqual(expectedKeys.sort());
  });

  test('has the version of package.json', () => {
    expect(readText('ios/Settings.xcconfig')).toContain(
      `MARKETING_VERSION = ${packageJson.version}\n`,
    );
  });

  test('has a 1024 px icon without an alpha channel', async () => {
    const icon = sharp(`${IOS_SOURCES}/Images.xcassets/AppIcon.appiconset/AppIcon.png`);

    expect(await icon.metadata()).toMatchObject({width: 1024, height: 1024, hasAlpha: false});
  });
});
