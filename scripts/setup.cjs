// Installs the locked packages when they are missing or stale. Plain old syntax, so that an old Node reaches the message.
const { execSync } = require("child_process");
const { createHash } = require("crypto");
const fs = require("fs");

const PNPM = "pnpm@10.34.11";
const STAMP = "node_modules/.lockfile-hash";

const [major, minor] = process.versions.node.split(".").map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`Call Manager needs Node 20.19 or later, and this is ${process.version}. Get it from nodejs.org.`);
  process.exit(1);
}

const wanted = createHash("sha256").update(fs.readFileSync("pnpm-lock.yaml")).digest("hex");
if (!fs.existsSync(STAMP) || fs.readFileSync(STAMP, "utf8") !== wanted) {
  // Progress goes to stderr, because some commands print data on stdout.
  execSync(`npx --yes ${PNPM} install --frozen-lockfile --config.confirmModulesPurge=false`, {
    stdio: ["ignore", 2, 2],
  });
  fs.writeFileSync(STAMP, wanted);
}
