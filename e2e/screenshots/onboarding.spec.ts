import { goBack } from "../support/navigationActions";
import { getLessonRow, openCategory, startAsGuest } from "../support/lessonActions";
import { captureScreen, captureToast, test } from "./fixtures";

test("first launch", async ({ offlineDevice: device }) => {
  await device.launchApp();
  await captureScreen(device, "welcome", device.getMessage("welcome.tagline"));
  await device.tapButton("welcome.continueAsGuest");
  await captureScreen(device, "voice-found", device.getMessage("voiceCheck.foundTitle"));
  await device.tapButton("voiceCheck.reject");
  await device.tapRow(device.translate("voiceCheck.voiceNumber", { number: 2 }), "radio");
  await captureScreen(device, "voice-picker", device.getButton("voiceCheck.useVoice"));
  await device.tapButton("voiceCheck.useVoice");
  await captureScreen(device, "home-new", device.getMessage("home.noReviewsYet"));

  await device.openTab("categories");
  await captureScreen(device, "categories", device.getMessage("categories.allCategories"));
  await device.openRow("phrasebook.bookmarks");
  await captureScreen(device, "bookmarks-empty", device.getButton("phrasebook.findPhrase"));
  await goBack(device);
  await device.openTab("leaderboard");
  await captureScreen(device, "leaderboard-guest", device.getMessage("leaderboard.guestTitle"));
  await device.openTab("profile");
  await captureScreen(device, "profile-guest", device.getButton("profile.createAccount"));
  await device.openRow("progress.title");
  await captureScreen(device, "progress-empty", device.getMessage("progress.stages"));
  await goBack(device);
  await device.openRow("history.title");
  await captureScreen(device, "history-empty", device.getMessage("history.emptyTitle"));
});

test("no Cantonese voice", async ({ offlineDevice: device }) => {
  await device.launchApp({ voices: "hanging" });
  await device.tapButton("welcome.continueAsGuest");
  await captureScreen(device, "voice-checking", device.getMessage("voiceCheck.checkingTitle"));

  await device.launchApp({ voices: "none" });
  await device.tapButton("welcome.continueAsGuest");
  await captureScreen(device, "voice-missing", device.getMessage("voiceCheck.missingTitle"));
  await device.tapButton("voiceCheck.recheck");
  await captureScreen(device, "voice-still-missing", device.getMessage("voiceCheck.stillMissing"));
  await device.tapButton("common.skip");

  await device.openRow("home.soundsOfferTitle");
  await captureScreen(device, "sounds-muted", device.getMessage("noVoice.hint"));
  await device.tapButton("sounds.trainEar");
  await captureScreen(device, "ear-training-muted", device.getMessage("noVoice.title"));
  await goBack(device);
  await goBack(device);
  await device.openRow("home.continueLesson");
  await captureScreen(device, "lesson-muted", device.getButton("phrase.muted"));
});

test("faults", async ({ offlineDevice: device }) => {
  await device.loadApp({ storage: "hanging" });
  await captureScreen(device, "launch", device.getByLabel("Hou Lek"));
  await device.launchApp({ storage: "failing" });
  await captureScreen(device, "launch-error", device.getMessage("readError.title"));

  await startAsGuest(device);
  await device.launchApp({ voices: "failing" });
  await openCategory(device);
  await device.tapControl(getLessonRow(device, 1));
  await device.tapButton("phrase.play");
  await captureToast(device, "toast-audio-unavailable");
  await device.setStorageMode("failing");
  await device.tapButton("common.next");
  await captureScreen(device, "save-error", device.getMessage("saveError.title"));
  await device.tapButton("common.notNow");
  await goBack(device, "common.close");
  await goBack(device);

  await device.openTab("profile");
  await device.openRow("history.title");
  await captureScreen(device, "history-error", device.getMessage("readError.title"));
  await goBack(device);
  await device.setStorageMode("hanging");
  await device.openRow("progress.title");
  await captureScreen(device, "progress-loading", device.page.getByRole("progressbar"));
  await goBack(device);

  await device.breakRendering();
  await device.openRow("achievements.title");
  await captureScreen(device, "crash", device.getMessage("crash.title"));
});
