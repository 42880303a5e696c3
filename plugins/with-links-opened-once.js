// Android starts an activity with its first intent again after its process has died, and from Recents. If that was an
// "Add a note" link, the app would open on a long-finished call in place of the one that has just ended.
const { CodeGenerator, withMainActivity } = require("expo/config-plugins");

const DROP_REPEATED_INTENT = `\
    val fromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromRecents) setIntent(android.content.Intent(android.content.Intent.ACTION_MAIN))`;

module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: DROP_REPEATED_INTENT,
      anchor: /override fun onCreate\(savedInstanceState/,
      offset: 1,
      tag: "links-opened-once",
      comment: "    //",
    }).contents;
    return mod;
  });
