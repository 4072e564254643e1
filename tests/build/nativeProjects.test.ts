import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { IOSConfig } from 'expo/config-plugins';

const PROJECT_ROOT = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'package.json', 'plugins'];

let outputDirectory: string;

// Introspection skips the plugins that write source files, so these tests generate both projects.
beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'alcada-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(outputDirectory, input), { recursive: true });
  }
  fs.symlinkSync(path.join(PROJECT_ROOT, 'node_modules'), path.join(outputDirectory, 'node_modules'));
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    stdio: 'pipe',
  });
});

afterAll(() => fs.rmSync(outputDirectory, { recursive: true }));

function readNetworkSecurityConfig(sourceSet: string): string {
  const filePath = `android/app/src/${sourceSet}/res/xml/network_security_config.xml`;
  return fs.readFileSync(path.join(outputDirectory, filePath), 'utf8');
}

test('an Android release refuses cleartext traffic', () => {
  expect(readNetworkSecurityConfig('main')).toContain('<base-config cleartextTrafficPermitted="false"');
});

test('an Android release adds no trust anchor', () => {
  expect(readNetworkSecurityConfig('main')).not.toContain('<trust-anchors');
});

test.each(['debug', 'debugOptimized'])('an Android %s build trusts user-installed CAs', (sourceSet) => {
  expect(readNetworkSecurityConfig(sourceSet)).toContain('<certificates src="user" />');
});

test('the iOS app delegate excludes the document directory from backups', () => {
  expect(IOSConfig.Paths.getAppDelegate(outputDirectory).contents).toContain('isExcludedFromBackup = true');
});
