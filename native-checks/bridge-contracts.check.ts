import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { darkColors, lightColors } from '../src/theme';
import {
  WIDGET_SNAPSHOT_VERSION,
  type WidgetDay,
  type WidgetItem,
  type WidgetSnapshot,
} from '../src/lib/widget-snapshot';
import type {
  PulledPage,
  PushItemResult,
  SyncFailure,
  SyncRecord,
} from '../src/services/sync-store';
import { readProjectFile } from './project-files';
import { getStoredProperties, listEnumCases } from './swift-parser';

// The type checker ties the tables below to the TypeScript types; the checks tie them to Swift.

type SwiftType<Value> = null extends Value
  ? `${SwiftType<NonNullable<Value>>}?`
  : [Value] extends [string]
    ? 'String'
    : [Value] extends [boolean]
      ? 'Bool'
      : [Value] extends [number]
        ? 'Int'
        : `[${string}]`;

type SwiftProperties<Model> = { [Key in keyof Model]: SwiftType<Model[Key]> };

function listMatches(source: string, pattern: RegExp): (string | undefined)[] {
  return [...source.matchAll(pattern)].map((match) => match[1]).sort();
}

describe('the widget snapshot', () => {
  const source = readProjectFile('targets/widgets/WidgetSnapshot.swift');

  for (const [structName, expectedProperties] of Object.entries({
    WidgetSnapshot: {
      version: 'Int',
      days: '[WidgetDay]',
    } satisfies SwiftProperties<WidgetSnapshot>,
    WidgetDay: {
      date: 'String',
      items: '[WidgetItem]',
      dueCountText: 'String',
      dueSummary: 'String',
      nextDueText: 'String',
      nextDueShortText: 'String',
    } satisfies SwiftProperties<WidgetDay>,
    WidgetItem: {
      name: 'String',
      dueText: 'String',
      amountText: 'String?',
      isOverdue: 'Bool',
      accessibilityLabel: 'String',
    } satisfies SwiftProperties<WidgetItem>,
  })) {
    it(`has the same keys and types in Swift's ${structName}`, () => {
      assert.deepEqual(
        getStoredProperties(source, structName),
        expectedProperties,
      );
    });
  }

  it('has the version that Swift supports', () => {
    assert.deepEqual(listMatches(source, /supportedVersion = (\d+)/g), [
      String(WIDGET_SNAPSHOT_VERSION),
    ]);
  });

  it('is stored under the same App Group keys by the app and the extension', () => {
    assert.equal(
      readProjectFile('modules/widget-bridge/ios/AppGroup.swift'),
      readProjectFile('targets/widgets/_shared/AppGroup.swift'),
    );
  });
});

describe('the widget palette', () => {
  it('has the light and dark colours of the theme', () => {
    const source = readProjectFile('targets/widgets/WidgetTheme.swift');
    const swiftColors = [
      ...source.matchAll(/(\w+): Color\(hex: 0x(\w+)\)/g),
    ].map(([, token, hex]) => [token, `#${hex}`]);
    const tokens = [
      'background',
      'text',
      'textSecondary',
      'primary',
      'danger',
    ] as const;
    const themeColors = [lightColors, darkColors].flatMap((colors) =>
      tokens.map((token) => [token, colors[token]]),
    );
    assert.deepEqual(swiftColors, themeColors);
  });
});

describe('the CloudKit module', () => {
  const readModuleFile = (fileName: string) =>
    readProjectFile(`modules/cloudkit-sync/${fileName}`);
  const models = readModuleFile('ios/SyncModels.swift');

  for (const [structName, expectedProperties] of Object.entries({
    SyncRecord: {
      recordType: 'String',
      id: 'String',
      updatedAt: 'String',
      payload: 'String?',
    } satisfies SwiftProperties<SyncRecord>,
    PulledPage: {
      records: '[SyncRecord]',
      token: 'String',
      hasMore: 'Bool',
    } satisfies SwiftProperties<PulledPage>,
  })) {
    it(`has the same keys and types in Swift's ${structName}`, () => {
      assert.deepEqual(
        getStoredProperties(models, structName),
        expectedProperties,
      );
    });
  }

  it('has the same push statuses in Swift', () => {
    const statuses: Record<PushItemResult['status'], true> = {
      saved: true,
      superseded: true,
      failed: true,
    };
    assert.deepEqual(listEnumCases(models, 'Status'), Object.keys(statuses));
  });

  it('has the same failure reasons in Swift', () => {
    const reasons: Record<SyncFailure['reason'], true> = {
      offline: true,
      signedOut: true,
      accountUnavailable: true,
      quotaFull: true,
      rateLimited: true,
      limitExceeded: true,
      tokenExpired: true,
      zoneMissing: true,
      unexpected: true,
    };
    assert.deepEqual(
      listEnumCases(readModuleFile('ios/SyncFailure.swift'), 'Reason'),
      Object.keys(reasons),
    );
  });

  it('writes the fields that the schema file declares', () => {
    assert.deepEqual(
      listMatches(
        readModuleFile('ios/CloudRecordCodec.swift'),
        /Field = "(\w+)"/g,
      ),
      listMatches(
        readModuleFile('schema.ckdb'),
        /^ +(\w+) +(?:ENCRYPTED )?STRING,/gm,
      ),
    );
  });
});

describe('the native functions', () => {
  for (const [adapterPath, modulePath] of [
    [
      'src/services/cloudkit-sync-store.ts',
      'modules/cloudkit-sync/ios/CloudKitSyncModule.swift',
    ],
    [
      'src/services/app-group-widget-bridge.ts',
      'modules/widget-bridge/ios/WidgetBridgeModule.swift',
    ],
  ] as const) {
    it(`are those that ${adapterPath} calls`, () => {
      assert.deepEqual(
        listMatches(readProjectFile(modulePath), /Function\("(\w+)"\)/g),
        listMatches(
          readProjectFile(adapterPath),
          /nativeModule\.(?!addListener)(\w+)\(/g,
        ),
      );
    });
  }
});
