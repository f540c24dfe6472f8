import {listFiles} from './projectFiles.ts';
import {runTool} from './runTool.ts';

/** Outside CI, patch-package only warns of a patch that no longer applies. An applied patch can be reversed. */
export async function checkPatches(): Promise<string> {
  const patchPaths = listFiles('patches', /\.patch$/);
  await runTool('git', ['apply', '--check', '--reverse', ...patchPaths]);
  return `${patchPaths.length} patches are applied`;
}
