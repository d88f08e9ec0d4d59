const { withAppBuildGradle } = require('expo/config-plugins');

const MARK = '// A release is signed with the key that the environment names.';

// Gradle reads the environment as it builds, so no password is written into the project.
const RELEASE_SIGNING = `
${MARK}
android {
    signingConfigs {
        release {
            storeFile System.getenv('SFR_KEYSTORE') ? file(System.getenv('SFR_KEYSTORE')) : null
            storePassword System.getenv('SFR_KEYSTORE_PASSWORD')
            keyAlias System.getenv('SFR_KEY_ALIAS')
            keyPassword System.getenv('SFR_KEY_PASSWORD') ?: System.getenv('SFR_KEYSTORE_PASSWORD')
        }
    }
    buildTypes.release.signingConfig = signingConfigs.release
}

gradle.taskGraph.whenReady { graph ->
    def missing = ['SFR_KEYSTORE', 'SFR_KEYSTORE_PASSWORD', 'SFR_KEY_ALIAS'].findAll { !System.getenv(it) }
    if (missing && graph.allTasks.any { it.project == project && it.name ==~ /package.*Release(Bundle)?/ }) {
        throw new GradleException("A release needs your own signing key. Set \${missing.join(', ')}.")
    }
}
`;

/** Expo's template signs a release with the public debug key. Changing keys later forces an uninstall. */
module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    if (!gradle.modResults.contents.includes(MARK)) gradle.modResults.contents += RELEASE_SIGNING;
    return gradle;
  });
