// What a phone build would be made from, as Expo's own tools work it out. Nothing here compiles native code.
import assert from 'node:assert/strict'
import { execFile } from 'node:child_process'
import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { test } from 'node:test'
import { promisify } from 'node:util'

import { EXPO_CLI, fromRoot, QUIET_EXPO, ROOT } from '../../scripts/project.js'
import { makeFolder } from '../support/processes.js'

const AUTOLINKING = fromRoot('node_modules/expo/bin/autolinking')
const FIREBASE = ['@react-native-firebase/app', '@react-native-firebase/crashlytics']
const WITHOUT_FIREBASE = { GOOGLE_SERVICES_JSON: 'absent.json', GOOGLE_SERVICES_PLIST: 'absent.plist' }

async function jsonFrom(args, env) {
  const options = { cwd: ROOT, env: { PATH: process.env.PATH, ...QUIET_EXPO, ...env }, maxBuffer: 2 ** 24 }
  return JSON.parse((await promisify(execFile)(process.execPath, [...args, '--json'], options)).stdout)
}

async function buildWith(env) {
  const [config, ...linked] = await Promise.all([
    jsonFrom([EXPO_CLI, 'config', '--type', 'introspect'], env),
    ...['android', 'ios'].map(platform => jsonFrom([AUTOLINKING, 'react-native-config', '--platform', platform], env)),
  ])
  const { android, ios } = config._internal.modResults
  const [application] = android.manifest.manifest.application
  return { config, android, ios, application, linked: linked.map(({ dependencies }) => Object.keys(dependencies)) }
}

const firebaseIn = names => names.filter(name => FIREBASE.includes(name)).sort()

test('the native projects', async t => {
  const { config, android, ios, application, linked } = await buildWith(WITHOUT_FIREBASE)
  const filters = application.activity.flatMap(activity => activity['intent-filter'] ?? [])
  const dataFor = (action, attribute) =>
    filters
      .filter(filter => filter.action[0].$['android:name'] === `android.intent.action.${action}`)
      .flatMap(filter => filter.data.map(data => data.$[`android:${attribute}`]))

  await t.test('open tablemates:// links', () => {
    assert.ok(dataFor('VIEW', 'scheme').includes('tablemates'))
    assert.ok(ios.infoPlist.CFBundleURLTypes.some(type => type.CFBundleURLSchemes.includes('tablemates')))
  })

  await t.test('are share targets for links and text alone', () => {
    const [, { iosActivationRules }] = config.plugins.find(([name]) => name === 'expo-share-intent')
    assert.deepEqual(dataFor('SEND', 'mimeType'), ['text/plain'])
    assert.deepEqual(Object.keys(iosActivationRules), [
      'NSExtensionActivationSupportsText',
      'NSExtensionActivationSupportsWebURLWithMaxCount',
    ])
    assert.deepEqual(ios.entitlements['com.apple.security.application-groups'], ['group.app.tablemates'])
  })

  await t.test('ask for the network and the photo library, and nothing else', () => {
    const permissions = android.manifest.manifest['uses-permission'].map(({ $ }) => $)
    const namesOf = isWanted =>
      permissions
        .filter(isWanted)
        .map($ => $['android:name'].split('.').at(-1))
        .sort()
    assert.deepEqual(
      namesOf($ => $['tools:node'] !== 'remove'),
      ['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'],
    )
    assert.ok(namesOf($ => $['tools:node'] === 'remove').includes('CAMERA'))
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
  })

  await t.test('leave Firebase out when its files are absent', () => {
    assert.deepEqual(firebaseIn(config.plugins), [])
    assert.deepEqual(linked.map(firebaseIn), [[], []])
    assert.ok(linked.every(names => names.includes('react-native-screens')))
  })
})

test("with Firebase's files, Crashlytics is built in on both platforms", async t => {
  const folder = await makeFolder(t)
  const [json, plist] = ['google-services.json', 'GoogleService-Info.plist'].map(name => path.join(folder, name))
  await writeFile(json, '{}')
  await writeFile(plist, '<plist version="1.0"><dict></dict></plist>')

  const { config, ios, linked } = await buildWith({ GOOGLE_SERVICES_JSON: json, GOOGLE_SERVICES_PLIST: plist })

  assert.deepEqual(firebaseIn(config.plugins), FIREBASE)
  assert.deepEqual(linked.map(firebaseIn), [FIREBASE, FIREBASE])
  assert.deepEqual([config.android.googleServicesFile, config.ios.googleServicesFile], [json, plist])
  assert.equal(ios.podfileProperties['ios.useFrameworks'], 'dynamic')
})
