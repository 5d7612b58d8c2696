const { withAndroidManifest } = require("expo/config-plugins");

const ACTIONS = ["com.android.settings.TTS_SETTINGS", "android.speech.tts.engine.INSTALL_TTS_DATA"];

/** Android 11 and later hide the voice settings from an app that does not declare their intents. */
module.exports = function withVoiceSettingsQueries(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const { manifest } = manifestConfig.modResults;
    const declaredQueries = JSON.stringify(manifest.queries);
    const intent = ACTIONS.filter((name) => !declaredQueries.includes(name)).map((name) => ({
      action: [{ $: { "android:name": name } }],
    }));
    if (intent.length > 0) manifest.queries.push({ intent });
    return manifestConfig;
  });
};
