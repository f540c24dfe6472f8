import {mkdirSync, rmSync} from 'node:fs';
import {runScript} from '@tramo/server/app/cli/script.ts';
import {checkAndroidProject} from './native-checks/checkAndroidProject.ts';
import {checkAutolinking} from './native-checks/checkAutolinking.ts';
import {checkCodegen} from './native-checks/checkCodegen.ts';
import {checkIosProject} from './native-checks/checkIosProject.ts';
import {checkLibrarySetup} from './native-checks/checkLibrarySetup.ts';
import {checkPatches} from './native-checks/checkPatches.ts';
import {checkReleaseBundle} from './native-checks/checkReleaseBundle.ts';
import {OUTPUT_DIRECTORY, type Platform} from './native-checks/runTool.ts';

async function checkBuildSteps(platform: Platform): Promise<void> {
  for (const runCheck of [checkAutolinking, checkCodegen, checkReleaseBundle]) {
    console.log(`${platform}: ${await runCheck(platform)}`);
  }
}

// Each check returns a summary, or throws. None needs the Android SDK or Xcode.
runScript(async () => {
  console.log(`android: ${checkAndroidProject('android')}`);
  console.log(`ios: ${checkIosProject('ios')}`);
  console.log(`libraries: ${checkLibrarySetup('.')}`);
  console.log(`libraries: ${await checkPatches()}`);

  rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  await Promise.all([checkBuildSteps('android'), checkBuildSteps('ios')]);
});
