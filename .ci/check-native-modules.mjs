/** Runs the steps of a native build that need no SDK: autolinking and codegen. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { basename } from 'node:path';

const CODEGEN_DIRECTORY = 'out/codegen';

function readManifest(directory) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

function runAutolinking(command, platform) {
  const output = execFileSync('npx', [
    'expo-modules-autolinking',
    command,
    '--platform',
    platform,
    '--json',
  ]);
  return JSON.parse(output);
}

function checkAutolinking(packageNames, platform) {
  const duplicateNames = runAutolinking('verify', platform).duplicates.map(
    ({ name }) => name,
  );
  assert(
    duplicateNames.length === 0,
    `Native packages are installed twice: ${duplicateNames.join(', ')}.`,
  );

  const { dependencies } = runAutolinking('react-native-config', platform);
  const { modules } = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  const linkedNames = [
    ...Object.keys(dependencies),
    ...modules.map(({ packageName }) => packageName),
  ];
  for (const name of packageNames) {
    assert(linkedNames.includes(name), `${name} is not linked on ${platform}.`);
  }
}

function checkCodegen(packageNames) {
  rmSync(CODEGEN_DIRECTORY, { recursive: true, force: true });
  execFileSync('npx', [
    'react-native',
    'codegen',
    '--platform',
    'all',
    '--outputPath',
    CODEGEN_DIRECTORY,
  ]);
  const fileNames = readdirSync(CODEGEN_DIRECTORY, { recursive: true }).map(
    filePath => basename(filePath),
  );
  for (const name of packageNames) {
    const { codegenConfig } = readManifest(`node_modules/${name}`);
    if (codegenConfig && !codegenConfig.includesGeneratedCode) {
      assert(
        fileNames.includes(codegenConfig.name),
        `Codegen generated nothing for ${name}.`,
      );
    }
  }
}

const nativePackageNames = Object.keys(readManifest('.').dependencies).filter(
  name => existsSync(`node_modules/${name}/android`),
);

checkAutolinking(nativePackageNames, 'ios');
checkAutolinking(nativePackageNames, 'android');
checkCodegen(nativePackageNames);
console.log(`Checked ${nativePackageNames.length} native packages.`);
