// Android refuses plain HTTP in a release build. This allows it to the phone itself, for a model that runs there.
const { mkdirSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const NAME = "loopback_http";
const domains = ["localhost", "127.0.0.1", "::1"].map((host) => `<domain includeSubdomains="false">${host}</domain>`);
const RULES = {
  main: `<domain-config cleartextTrafficPermitted="true">${domains.join("")}</domain-config>`,
  // A debug build loads its JavaScript from the developer's computer.
  debug: `<base-config cleartextTrafficPermitted="true" />`,
};

function writeRules(mod) {
  for (const [variant, rules] of Object.entries(RULES)) {
    const folder = path.join(mod.modRequest.platformProjectRoot, "app/src", variant, "res/xml");
    mkdirSync(folder, { recursive: true });
    writeFileSync(path.join(folder, `${NAME}.xml`), `<network-security-config>${rules}</network-security-config>\n`);
  }
  return mod;
}

module.exports = (config) =>
  withAndroidManifest(withDangerousMod(config, ["android", writeRules]), (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$["android:networkSecurityConfig"] =
      `@xml/${NAME}`;
    return mod;
  });
