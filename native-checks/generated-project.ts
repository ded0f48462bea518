import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';
import { PROJECT_ROOT } from './project-files';

const PREBUILD_INPUTS = [
  'app.config.ts',
  'apple-identifiers.json',
  'package.json',
  'assets',
  'modules',
  'plugins',
  'targets',
];

type LinkedModule = {
  pods: { podName: string }[];
  modules: { class: string }[];
};

function runNodeScript(
  directory: string,
  script: string,
  args: string[],
): string {
  return execFileSync(process.execPath, [require.resolve(script), ...args], {
    cwd: directory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

/** Runs prebuild on a copy in `directory`, so that the working tree and its ios/ stay unchanged. */
export function generateProject(directory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(PROJECT_ROOT, 'node_modules'),
    path.join(directory, 'node_modules'),
  );
  runNodeScript(directory, 'expo/bin/cli', [
    'prebuild',
    '--platform',
    'ios',
    '--no-install',
  ]);
}

export function listLinkedModules(directory: string): LinkedModule[] {
  const output = runNodeScript(directory, 'expo/bin/autolinking', [
    'resolve',
    '--platform',
    'apple',
    '--json',
  ]);
  return JSON.parse(output).modules;
}

export function readPlist(
  directory: string,
  relativePath: string,
): Record<string, unknown> {
  // The clone gives the parsed objects the prototype that `deepEqual` expects.
  return structuredClone(
    plist.parse(readFileSync(path.join(directory, relativePath), 'utf8')),
  );
}

export function openXcodeProject(directory: string): XcodeProject {
  return XcodeProject.open(
    path.join(directory, 'ios/Dueline.xcodeproj/project.pbxproj'),
  );
}

export function getTarget(
  project: XcodeProject,
  targetName: string,
): PBXNativeTarget {
  const target = project.rootObject.props.targets.find(
    ({ props }) => props.name === targetName,
  );
  if (!PBXNativeTarget.is(target))
    throw new Error(`The Xcode project has no target ${targetName}.`);
  return target;
}
