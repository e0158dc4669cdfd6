// What can be checked of the phone builds without Xcode or the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { ENV, ROOT } from './lib/shell.mjs';

const RECORDER = 'react-native-nitro-screen-recorder';
const { expo: config } = JSON.parse(readFileSync(join(ROOT, 'app.json'), 'utf8'));
const copy = mkdtempSync(join(tmpdir(), 'guide-phones-'));
after(() => rmSync(copy, { recursive: true, force: true }));

const output = (cwd, command, ...args) =>
    execFileSync(command, args, { cwd, env: { ...ENV, CI: '1' }, encoding: 'utf8', stdio: 'pipe' });
const generated = (...path) => readFileSync(join(copy, ...path), 'utf8');

test('prebuild runs', () => {
    for (const name of ['app.json', 'package.json', 'assets']) {
        cpSync(join(ROOT, name), join(copy, name), { recursive: true });
    }
    symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
    output(copy, 'expo', 'prebuild', '--no-install');
});

test('iOS embeds the patched broadcast extension, in the same app group as the app', () => {
    const project = generated('ios/GuideCreator.xcodeproj/project.pbxproj');
    assert.match(project, /GuideRecorder\.appex/);
    assert.match(project, /com\.apple\.product-type\.app-extension/);
    assert.match(
        generated('ios/GuideRecorder/BroadcastExtension-Info.plist'),
        /com\.apple\.broadcast-services-upload/,
    );
    for (const file of [
        'GuideCreator/GuideCreator.entitlements',
        'GuideCreator/Info.plist',
        'GuideRecorder/BroadcastExtension.entitlements',
        'GuideRecorder/BroadcastExtension-Info.plist',
    ]) {
        const group = `group.${config.ios.bundleIdentifier}.screen-recorder`;
        assert.ok(generated('ios', file).includes(group), file);
    }
    const extensionId = `${config.ios.bundleIdentifier}.GuideRecorder`;
    assert.ok(generated('ios/GuideCreator/Info.plist').includes(extensionId));
    assert.match(generated('ios/GuideRecorder/SampleHandler.swift'), /\.now\(\) \+ 5 \* 60/);
    assert.doesNotMatch(generated('ios/GuideRecorder/BroadcastWriter.swift'), /hevc/i);
});

test('iOS explains each permission in our words, and has none for the camera', () => {
    const texts = Object.fromEntries(
        [
            ...generated('ios/GuideCreator/Info.plist').matchAll(
                /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*?)</g,
            ),
        ].map(([, name, text]) => [name, text]),
    );
    // The development client's, which its build phase strips from a release.
    delete texts.LocalNetwork;
    assert.deepEqual(Object.keys(texts).sort(), ['Microphone', 'PhotoLibrary', 'PhotoLibraryAdd']);
    for (const text of Object.values(texts)) assert.match(text, /^Guide Creator /);
});

test('Android has the recording service and only the permissions that are used', () => {
    const manifest = generated('android/app/src/main/AndroidManifest.xml');
    assert.match(manifest, /ScreenRecordingService"[^>]*Type="mediaProjection\|microphone"/);
    assert.match(manifest, /allowBackup="true"/);
    const permissions = [...manifest.matchAll(/<uses-permission [^>]*?permission\.(\w+)[^>]*>/g)]
        .filter(([tag]) => !tag.includes('tools:node="remove"'))
        .map(([, name]) => name);
    assert.deepEqual(permissions.sort(), [
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_MEDIA_PROJECTION',
        'FOREGROUND_SERVICE_MICROPHONE',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'RECORD_AUDIO',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
    ]);
    assert.match(generated('android/gradle.properties'), /android\.minSdkVersion=29/);
    const activity = `android/app/src/main/java/${config.android.package.replaceAll('.', '/')}`;
    assert.match(generated(activity, 'MainActivity.kt'), /ScreenRecorder\.handleActivityResult/);
});

for (const platform of ['ios', 'android']) {
    test(`${platform} links the recorder, storage and drawing libraries`, () => {
        const args = ['react-native-config', '--json', '--platform', platform];
        const { dependencies } = JSON.parse(output(ROOT, 'expo-modules-autolinking', ...args));
        for (const name of [
            RECORDER,
            'react-native-nitro-modules',
            'react-native-mmkv',
            '@shopify/react-native-skia',
        ]) {
            assert.ok(dependencies[name]?.platforms[platform], name);
        }
    });
}

test('no native module is installed twice', () => {
    const found = JSON.parse(output(ROOT, 'expo-modules-autolinking', 'verify', '--json'));
    assert.deepEqual(found.duplicates, []);
});

test('both platforms bundle for Hermes', () => {
    // Hermes ships no bytecode compiler for Linux on Arm.
    const compiles = !(process.platform === 'linux' && process.arch === 'arm64');
    const args = ['-p', 'ios', '-p', 'android', '--output-dir', join(copy, 'bundles')];
    output(ROOT, 'expo', 'export', ...args, ...(compiles ? [] : ['--no-bytecode']));
    for (const platform of ['ios', 'android']) {
        const bundles = readdirSync(join(copy, 'bundles/_expo/static/js', platform));
        assert.ok(bundles.some((name) => name.endsWith(compiles ? '.hbc' : '.js')));
    }
});
