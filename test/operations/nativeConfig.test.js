// What a phone build would be made from: the native projects, generated in a copy of the project. Nothing is compiled.
import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import { cp, symlink, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'
import { promisify } from 'node:util'
import configPlugins from 'expo/config-plugins.js'

import { EXPO_CLI, fromRoot, QUIET_EXPO } from '../../scripts/project.js'
import { makeFolder } from '../support/processes.js'

const { readAndroidManifestAsync } = configPlugins.AndroidConfig.Manifest

const MANIFEST = 'android/app/src/main/AndroidManifest.xml'
const AUTOLINKING = fromRoot('node_modules/expo/bin/autolinking')
const FIREBASE = ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
const SOURCES = ['app.config.js', 'react-native.config.js', 'package.json', 'assets', 'plugins', 'scripts']

/** `files` are added to the project's root, by name. */
async function generate(t, { files = {}, env } = {}) {
  const cwd = await makeFolder(t)
  for (const name of SOURCES) await cp(fromRoot(name), path.join(cwd, name), { recursive: true })
  for (const [name, text] of Object.entries(files)) await writeFile(path.join(cwd, name), text)
  await symlink(fromRoot('node_modules'), path.join(cwd, 'node_modules'), 'junction')

  const options = { cwd, env: { PATH: process.env.PATH, ...QUIET_EXPO, ...env }, maxBuffer: 2 ** 24 }
  const run = (...args) => promisify(execFile)(process.execPath, args, options)
  const jsonFrom = async (...args) => JSON.parse((await run(...args, '--json')).stdout)

  await run('scripts/prebuild.js')
  const [config, { modules }, ...linked] = await Promise.all([
    jsonFrom(EXPO_CLI, 'config', '--type', 'introspect'),
    jsonFrom(AUTOLINKING, 'resolve', '--platform', 'android'),
    ...['android', 'ios'].map(platform => jsonFrom(AUTOLINKING, 'react-native-config', '--platform', platform)),
  ])
  const { android, ios } = config._internal.modResults
  const libraryFolders = [
    ...modules.flatMap(({ projects }) => projects.map(project => project.sourceDir)),
    ...Object.values(linked[0].dependencies).map(library => library.platforms.android.sourceDir),
  ]

  return {
    android,
    ios,
    application: (await readAndroidManifestAsync(path.join(cwd, MANIFEST))).manifest.application[0],
    linked: linked.map(({ dependencies }) => Object.keys(dependencies)),
    libraryManifests: libraryFolders
      .map(folder => path.join(folder, 'src/main/AndroidManifest.xml'))
      .filter(existsSync),
    read: name => readFileSync(path.resolve(cwd, name), 'utf8'),
  }
}

const firebaseIn = names => names.filter(name => FIREBASE.includes(name)).sort()

test('the native projects', async t => {
  const { android, ios, application, linked, libraryManifests, read } = await generate(t)
  const filters = application.activity.flatMap(activity => activity['intent-filter'] ?? [])
  const dataFor = (action, attribute) =>
    filters
      .filter(filter => filter.action[0].$['android:name'] === `android.intent.action.${action}`)
      .flatMap(filter => filter.data.map(data => data.$[`android:${attribute}`]))

  await t.test('are generated without a change to package.json', () => {
    assert.equal(read('package.json'), read(fromRoot('package.json')))
  })

  await t.test('open tablemates:// links', () => {
    assert.ok(dataFor('VIEW', 'scheme').includes('tablemates'))
    assert.ok(ios.infoPlist.CFBundleURLTypes.some(type => type.CFBundleURLSchemes.includes('tablemates')))
  })

  await t.test('are share targets for links and text alone', () => {
    assert.deepEqual(dataFor('SEND', 'mimeType'), ['text/plain'])
    assert.deepEqual(
      read('ios/SavetoTablemates/ShareExtension-Info.plist').match(/NSExtensionActivationSupports\w+/g),
      ['NSExtensionActivationSupportsText', 'NSExtensionActivationSupportsWebURLWithMaxCount'],
    )
    for (const target of ['Tablemates/Tablemates', 'SavetoTablemates/ShareExtension']) {
      assert.deepEqual(read(`ios/${target}.entitlements`).match(/(?<=>)group\.[\w.]+/g), ['group.app.tablemates'])
    }
  })

  await t.test('ask for the network and the photo library, and nothing else', () => {
    // Gradle merges each library's manifest into the app's, which can only take a permission out again.
    const tags = [MANIFEST, ...libraryManifests].flatMap(file => read(file).match(/<uses-permission[^>]+>/g) ?? [])
    const nameIn = tag => tag.match(/android:name="[^"]*\.(\w+)"/)[1]
    const removed = tags.filter(tag => tag.includes('tools:node="remove"')).map(nameIn)
    assert.deepEqual([...new Set(tags.map(nameIn))].filter(name => !removed.includes(name)).sort(), [
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ])
    assert.deepEqual(
      Object.keys(ios.infoPlist)
        .filter(key => key.endsWith('UsageDescription'))
        .sort(),
      [
        // The development client's, to find Expo's server.
        'NSLocalNetworkUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ],
    )
  })

  await t.test('have room for every recipe, and keep the token out of backups and off plain http', () => {
    assert.equal(android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value, '256')
    assert.equal(application.$['android:allowBackup'], 'false')
    assert.equal(application.$['android:dataExtractionRules'], '@xml/secure_store_data_extraction_rules')
    assert.equal(application.$['android:usesCleartextTraffic'], 'false')
    assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false)
  })

  await t.test('read from left to right on every phone', () => {
    assert.match(read('android/app/src/main/res/values/strings.xml'), /ExpoLocalization_supportsRTL[^>]*>false</)
    assert.equal(ios.infoPlist.ExpoLocalization_supportsRTL, false)
  })

  await t.test('leave Firebase out when its files are absent', () => {
    assert.doesNotMatch(read('android/app/build.gradle') + read('ios/Tablemates/AppDelegate.swift'), /firebase/i)
    assert.deepEqual(linked.map(firebaseIn), [[], []])
    assert.ok(linked.every(names => names.includes('react-native-screens')))
  })
})

test("with Firebase's files and a server on plain http", async t => {
  const { ios, application, linked, read } = await generate(t, {
    files: { 'google-services.json': '{}', 'elsewhere.plist': '<plist version="1.0"><dict></dict></plist>' },
    env: { GOOGLE_SERVICES_PLIST: 'elsewhere.plist', EXPO_PUBLIC_SERVER_URL: 'http://kitchen.local:3000' },
  })

  await t.test('Crashlytics is built in on both platforms', () => {
    assert.deepEqual(linked.map(firebaseIn), [FIREBASE, FIREBASE])
    assert.equal(read('android/app/google-services.json'), '{}')
    assert.match(read('android/app/build.gradle'), /apply plugin: 'com\.google\.firebase\.crashlytics'/)
    assert.match(read('ios/Tablemates/GoogleService-Info.plist'), /<plist/)
    assert.match(read('ios/Tablemates/AppDelegate.swift'), /FirebaseApp\.configure\(\)/)
    assert.equal(ios.podfileProperties['ios.useFrameworks'], 'dynamic')
  })

  await t.test('the home network can be reached', () => {
    assert.equal(application.$['android:usesCleartextTraffic'], 'true')
    assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking, true)
    assert.match(ios.infoPlist.NSLocalNetworkUsageDescription, /home network/)
  })
})
