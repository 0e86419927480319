// Checks the Android and iOS builds as far as is possible without the native SDKs.
import { runCommand } from '../../server/commands/run-command';
import { checkBundles } from '../phone-builds/check-bundles';
import { checkNativeProjects } from '../phone-builds/check-native-projects';

runCommand(async () => {
  await checkNativeProjects({ hasFirebase: false });
  await checkNativeProjects({ hasFirebase: true });
  checkBundles();
});
