import {listFiles} from './projectFiles.ts';
import {OUTPUT_DIRECTORY, runTool, type Platform} from './runTool.ts';

export async function checkCodegen(platform: Platform): Promise<string> {
  const codegenDirectory = `${OUTPUT_DIRECTORY}/${platform}-codegen`;
  await runTool(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${codegenDirectory}`,
  ]);
  return `codegen writes ${listFiles(codegenDirectory, /\.h$/).length} headers`;
}
