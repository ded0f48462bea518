import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import {
  PBXCopyFilesBuildPhase,
  PBXFileSystemSynchronizedBuildFileExceptionSet,
  type XcodeProject,
} from '@bacons/xcode';
import identifiers from '../apple-identifiers.json';
import {
  generateProject,
  getTarget,
  listLinkedModules,
  openXcodeProject,
  readPlist,
} from './generated-project';

const APP = 'Dueline';
const EXTENSION = 'DuelineWidgets';

describe('the project that prebuild generates', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'dueline-prebuild-'));
  let project: XcodeProject;

  before(() => {
    generateProject(directory);
    project = openXcodeProject(directory);
  });
  after(() => rmSync(directory, { recursive: true }));

  function readEntitlements(targetName: string) {
    const filePath = getTarget(project, targetName).getDefaultBuildSetting(
      'CODE_SIGN_ENTITLEMENTS',
    );
    return readPlist(directory, `ios/${filePath}`);
  }

  function getProjectSetting(name: string) {
    const { buildConfigurations } =
      project.rootObject.props.buildConfigurationList.props;
    return Object.fromEntries(
      buildConfigurations.map(({ props }) => [
        props.name,
        Reflect.get(props.buildSettings, name),
      ]),
    );
  }

  for (const [targetName, bundleId] of [
    [APP, identifiers.bundleId],
    [EXTENSION, `${identifiers.bundleId}.widgets`],
  ] as const) {
    it(`identifies ${targetName} as ${bundleId}`, () => {
      const target = getTarget(project, targetName);
      assert.equal(
        target.getDefaultBuildSetting('PRODUCT_BUNDLE_IDENTIFIER'),
        bundleId,
      );
    });

    it(`builds ${targetName} for iOS 16.4`, () => {
      const target = getTarget(project, targetName);
      assert.equal(
        String(target.getDefaultBuildSetting('IPHONEOS_DEPLOYMENT_TARGET')),
        '16.4',
      );
    });
  }

  it('embeds the extension in the app', () => {
    const embeddedFiles = getTarget(project, APP)
      .props.buildPhases.filter((phase) => PBXCopyFilesBuildPhase.is(phase))
      .flatMap((phase) => phase.props.files)
      .map((file) => file.props.fileRef?.props.path);
    assert.deepEqual(embeddedFiles, [`${EXTENSION}.appex`]);
  });

  it("compiles the extension's intent into the app too", () => {
    const sharedFiles = [...project.values()]
      .filter((object) =>
        PBXFileSystemSynchronizedBuildFileExceptionSet.is(object),
      )
      .find(({ props }) => props.target === getTarget(project, APP))
      ?.props.membershipExceptions;
    assert.deepEqual(sharedFiles, [
      '_shared/AppGroup.swift',
      '_shared/OpenQuickEntryIntent.swift',
    ]);
  });

  it('compiles the App Shortcuts provider into the app', () => {
    const sourceFiles = getTarget(project, APP)
      .getSourcesBuildPhase()
      .props.files.map((file) => file.props.fileRef?.props.path);
    assert.ok(sourceFiles.includes('Dueline/DuelineShortcuts.swift'));
  });

  it('entitles the app to the App Group and CloudKit, and not to push notifications', () => {
    assert.deepEqual(readEntitlements(APP), {
      'com.apple.security.application-groups': [identifiers.appGroup],
      'com.apple.developer.icloud-services': ['CloudKit'],
      'com.apple.developer.icloud-container-identifiers': [
        identifiers.iCloudContainer,
      ],
      'com.apple.developer.icloud-container-environment':
        '$(DUELINE_ICLOUD_ENVIRONMENT)',
    });
  });

  it('entitles the extension to the App Group only', () => {
    assert.deepEqual(readEntitlements(EXTENSION), {
      'com.apple.security.application-groups': [identifiers.appGroup],
    });
  });

  it('uses the Production CloudKit environment in Release builds only', () => {
    assert.deepEqual(getProjectSetting('DUELINE_ICLOUD_ENVIRONMENT'), {
      Debug: 'Development',
      Release: 'Production',
    });
  });

  for (const [key, expectedValue] of Object.entries({
    DuelineAppGroup: identifiers.appGroup,
    DuelineICloudContainer: identifiers.iCloudContainer,
    ITSAppUsesNonExemptEncryption: false,
    UIUserInterfaceStyle: 'Automatic',
    NSFaceIDUsageDescription:
      'Dueline uses Face ID to keep your bills private.',
  })) {
    it(`sets ${key} in the app's Info.plist`, () => {
      assert.equal(
        readPlist(directory, 'ios/Dueline/Info.plist')[key],
        expectedValue,
      );
    });
  }

  it('adopts the scene lifecycle', () => {
    assert.ok(
      readPlist(directory, 'ios/Dueline/Info.plist').UIApplicationSceneManifest,
    );
  });

  it("passes the App Group to the extension's Info.plist", () => {
    assert.equal(
      readPlist(directory, 'targets/widgets/Info.plist').DuelineAppGroup,
      '$(DUELINE_APP_GROUP)',
    );
    assert.deepEqual(getProjectSetting('DUELINE_APP_GROUP'), {
      Debug: identifiers.appGroup,
      Release: identifiers.appGroup,
    });
  });

  it("copies the fonts that the extension's Info.plist lists", () => {
    assert.deepEqual(
      readdirSync(path.join(directory, 'targets/widgets/Fonts')).sort(),
      readPlist(directory, 'targets/widgets/Info.plist').UIAppFonts,
    );
  });

  for (const [filePath, reasonsByCategory] of Object.entries({
    'ios/Dueline/PrivacyInfo.xcprivacy': {
      UserDefaults: ['CA92.1', '1C8F.1'],
      FileTimestamp: ['C617.1'],
    },
    'targets/widgets/PrivacyInfo.xcprivacy': { UserDefaults: ['1C8F.1'] },
  })) {
    it(`declares API reasons and no data collection in ${filePath}`, () => {
      assert.deepEqual(readPlist(directory, filePath), {
        NSPrivacyTracking: false,
        NSPrivacyTrackingDomains: [],
        NSPrivacyCollectedDataTypes: [],
        NSPrivacyAccessedAPITypes: Object.entries(reasonsByCategory).map(
          ([category, reasons]) => ({
            NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
            NSPrivacyAccessedAPITypeReasons: reasons,
          }),
        ),
      });
    });
  }

  for (const podName of ['CloudKitSync', 'WidgetBridge']) {
    it(`autolinks the ${podName} module`, () => {
      const linkedModule = listLinkedModules(directory).find(
        ({ pods }) => pods[0]?.podName === podName,
      );
      assert.equal(linkedModule?.modules[0]?.class, `${podName}Module`);
    });
  }
});
