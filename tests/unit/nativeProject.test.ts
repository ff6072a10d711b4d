import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';
import plist from '@expo/plist';
import { XMLParser } from 'fast-xml-parser';

import { dependencies } from '@/package.json';

const ROOT = resolve('.');
const project = mkdtempSync(join(tmpdir(), 'native-project-'));
const read = (path) => readFileSync(join(project, path), 'utf8');
const run = (cwd, tool, ...args) =>
  execFileSync(join(ROOT, 'node_modules/.bin', tool), args, {
    cwd,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { ...process.env, EXPO_OFFLINE: '1', CI: '1' },
  });

const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (name) => ['uses-permission', 'intent-filter', 'data', 'activity'].includes(name),
});
const manifestAt = (path) => parser.parse(readFileSync(path, 'utf8')).manifest;
const appManifest = (variant) => manifestAt(join(project, `android/app/src/${variant}/AndroidManifest.xml`));
const permissionsOf = (manifest, removed) =>
  (manifest['uses-permission'] ?? [])
    .filter(({ node }) => (node === 'remove') === removed)
    .map(({ name }) => name.split('.').at(-1));

/** The dependencies that ship native code for a platform. */
const nativePackages = (platform) =>
  Object.keys(dependencies).filter((name) => existsSync(join(ROOT, 'node_modules', name, platform)));

beforeAll(() => {
  for (const path of ['package.json', 'app.json', 'plugins', 'assets/images'])
    cpSync(path, join(project, path), { recursive: true });
  symlinkSync(join(ROOT, 'node_modules'), join(project, 'node_modules'));
  run(
    project,
    'expo',
    'prebuild',
    '--no-install',
    '--template',
    join(ROOT, 'node_modules/expo/template.tgz'),
  );
}, 240_000);

afterAll(() => rmSync(project, { recursive: true, force: true }));

describe('the generated iOS project', () => {
  const info = () => plist.parse(read('ios/PDFComicEbookReader/Info.plist'));

  it('takes part in iPad multitasking', () => {
    expect(info()['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
    expect(info().UIRequiresFullScreen).toBe(false);
    expect(info().UIApplicationSceneManifest.UISceneConfigurations).toBeDefined();
  });

  it('opens every kind of book as a copy, and shares its folder with a desktop', () => {
    expect(info().CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([
      'com.adobe.pdf',
      'public.zip-archive',
      'com.rarlab.rar-archive',
      'cx.c3.cbz-archive',
      'cx.c3.cbr-archive',
    ]);
    expect(
      info().UTImportedTypeDeclarations.flatMap(
        (type) => type.UTTypeTagSpecification['public.filename-extension'],
      ),
    ).toEqual(['rar', 'cbz', 'cbr']);
    expect(info()).toMatchObject({ LSSupportsOpeningDocumentsInPlace: false, UIFileSharingEnabled: true });
  });

  it('has a share extension that accepts files', () => {
    expect(info().ExpoShareIntoAppGroupId).toBe('group.app.pdfcomicreader');
    expect(read('ios/expo-sharing-extension/Info.plist')).toContain(
      'NSExtensionActivationSupportsFileWithMaxCount',
    );
  });

  it('backs up the records, and asks for neither camera nor microphone', () => {
    expect(info().RCTAsyncStorageExcludeFromBackup).toBe(false);
    expect(Object.keys(info()).filter((key) => /Camera|Microphone/.test(key))).toEqual([]);
  });
});

describe('the generated Android project', () => {
  const activity = () =>
    appManifest('main').application.activity.find(({ name }) => name === '.MainActivity');
  const filterFor = (action) =>
    activity()['intent-filter'].find(
      (filter) => filter.action.name.endsWith(`.${action}`) && filter.data.some(({ mimeType }) => mimeType),
    );

  it('has a resizable activity that no change of window restarts', () => {
    expect(activity()).toMatchObject({ resizeableActivity: 'true', screenOrientation: 'unspecified' });
    expect(activity().configChanges.split('|')).toEqual(
      expect.arrayContaining([
        'density',
        'fontScale',
        'keyboard',
        'navigation',
        'orientation',
        'screenLayout',
        'screenSize',
        'smallestScreenSize',
        'uiMode',
      ]),
    );
  });

  it('forgets the launch intent when it is revived, before anything reads it', () => {
    const source = read('android/app/src/main/java/app/pdfcomicreader/MainActivity.kt');
    expect(source).toMatch(/fun onCreate[^]*LAUNCHED_FROM_HISTORY[^]*super\.onCreate/);
  });

  it('reports the mouse wheel from inside the activity', () => {
    const source = read('android/app/src/main/java/app/pdfcomicreader/MainActivity.kt');
    expect(source).toMatch(
      /\n {2}}\n\n.*\n {2}override fun onGenericMotionEvent[^}]*"mouseWheel"[^}]*}\n}\n$/,
    );
  });

  it.each(['VIEW', 'SEND'])('offers itself for books on %s', (action) => {
    expect(filterFor(action).data.map(({ mimeType }) => mimeType)).toEqual(
      expect.arrayContaining(
        ['pdf', 'zip', 'vnd.rar', 'vnd.comicbook+zip', 'vnd.comicbook-rar'].map(
          (type) => `application/${type}`,
        ),
      ),
    );
  });

  it('takes several shared files at once', () => {
    expect(filterFor('SEND_MULTIPLE').data).toEqual([{ mimeType: 'application/*' }]);
  });

  it('keeps in a release only the permissions that the app uses', () => {
    const libraries = nativePackages('android')
      .map((name) => join(ROOT, 'node_modules', name, 'android/src/main/AndroidManifest.xml'))
      .filter(existsSync)
      .map(manifestAt);
    const manifests = [...libraries, appManifest('main'), appManifest('release')].filter(Boolean);
    const removed = manifests.flatMap((manifest) => permissionsOf(manifest, true));
    const kept = manifests
      .flatMap((manifest) => permissionsOf(manifest, false))
      .filter((name) => !removed.includes(name));
    expect(new Set(kept)).toEqual(new Set(['ACCESS_NETWORK_STATE', 'VIBRATE']));
    expect(permissionsOf(appManifest('main'), false)).toContain('INTERNET');
  });

  it('has room for a large library, and backs up its records without the books', () => {
    expect(read('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=512$/m);
    expect(appManifest('main').application).toMatchObject({
      allowBackup: 'true',
      fullBackupContent: '@xml/backup_rules',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
    for (const rules of ['backup_rules', 'data_extraction_rules']) {
      expect(read(`android/app/src/main/res/xml/${rules}.xml`).match(/domain="\w+"/g)).toEqual([
        'domain="database"',
      ]);
    }
  });
});

it.each(['ios', 'android'])(
  'autolinks every native module on %s',
  (platform) => {
    const ask = (command, target) =>
      JSON.parse(run(ROOT, 'expo-modules-autolinking', command, '--platform', target, '--json'));
    const linked = [
      ...ask('resolve', platform === 'ios' ? 'apple' : platform).modules.map(
        ({ packageName }) => packageName,
      ),
      ...Object.keys(ask('react-native-config', platform).dependencies),
    ];
    expect(nativePackages(platform)).toContain('expo-drag-drop-content-view');
    const unlinked = [...nativePackages(platform), 'apple-services'].filter((name) => !linked.includes(name));
    expect(unlinked).toEqual([
      platform === 'ios' ? '@react-native-ml-kit/text-recognition' : 'apple-services',
    ]);
  },
  120_000,
);

describe('our own Swift', () => {
  beforeAll(() => registerDynamicLanguage({ swift }));

  it.each([
    ['CoordinatedFiles', 'src/infrastructure/files/coordinatedFiles.ts'],
    ['VisionText', 'src/infrastructure/ocr/textRecognizer.ios.ts'],
  ])('%s parses, and has the functions that the app calls', (name, caller) => {
    const root = parse(
      'swift',
      readFileSync(`modules/apple-services/ios/${name}Module.swift`, 'utf8'),
    ).root();
    const namesIn = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);
    const [declared] = new RegExp(`interface ${name} {[^]*?\\n}`).exec(readFileSync(caller, 'utf8'));
    expect(root.findAll({ rule: { kind: 'ERROR' } }).map((node) => node.text())).toEqual([]);
    expect(namesIn(root.text(), /(?:Name|Function)\("(\w+)"\)/g)).toEqual([
      name,
      ...namesIn(declared, /^ {2}(\w+)\(/gm),
    ]);
  });
});
