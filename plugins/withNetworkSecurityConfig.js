const fs = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = require('expo/config-plugins');

const RESOURCE_NAME = 'network_security_config';

const RELEASE_XML = `<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
</network-security-config>
`;

// Metro serves over HTTP, and the development server's CA is a user-installed certificate.
const DEBUG_XML = `<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
  <debug-overrides>
    <trust-anchors>
      <certificates src="user" />
    </trust-anchors>
  </debug-overrides>
</network-security-config>
`;

const XML_BY_SOURCE_SET = { main: RELEASE_XML, debug: DEBUG_XML, debugOptimized: DEBUG_XML };

function withResourceFiles(config) {
  return withDangerousMod(config, [
    'android',
    (modConfig) => {
      for (const [sourceSet, xml] of Object.entries(XML_BY_SOURCE_SET)) {
        const directory = path.join(
          modConfig.modRequest.platformProjectRoot,
          'app/src',
          sourceSet,
          'res/xml',
        );
        fs.mkdirSync(directory, { recursive: true });
        fs.writeFileSync(path.join(directory, `${RESOURCE_NAME}.xml`), xml);
      }
      return modConfig;
    },
  ]);
}

function withManifestReference(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:networkSecurityConfig'] = `@xml/${RESOURCE_NAME}`;
    return modConfig;
  });
}

/** Lets Android debug builds trust user-installed CAs. Release builds trust only the system's. */
module.exports = function withNetworkSecurityConfig(config) {
  return withPlugins(config, [withResourceFiles, withManifestReference]);
};
