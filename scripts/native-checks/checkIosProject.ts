import {existsSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {assertEmpty, listFiles, readXml} from './projectFiles.ts';
import {readXcodeProject} from './readXcodeProject.ts';

function listCatalogImagePaths(appDirectory: string): string[] {
  return listFiles(appDirectory, /Contents\.json$/).flatMap(contentsPath => {
    const {images = []} = JSON.parse(readFileSync(contentsPath, 'utf8')) as {
      images?: {filename: string}[];
    };
    return images.map(({filename}) => path.join(contentsPath, '..', filename));
  });
}

function checkUsageTranslations(appDirectory: string, infoPlist: string): void {
  const usageKeys = infoPlist.match(/NS\w+UsageDescription/g) ?? [];
  for (const stringsPath of listFiles(appDirectory, /InfoPlist\.strings$/)) {
    const strings = readFileSync(stringsPath, 'utf8');
    assertEmpty(
      usageKeys.filter(key => !strings.includes(`"${key}" = "`)),
      `Keys missing from ${stringsPath}`,
    );
  }
}

export function checkIosProject(projectDirectory: string): string {
  const appDirectory = path.join(projectDirectory, 'Tramo');
  const infoPlist = readXml(`${appDirectory}/Info.plist`);
  readXml(`${appDirectory}/PrivacyInfo.xcprivacy`);
  listFiles(`${appDirectory}.xcodeproj`, /\.xcscheme$/).forEach(readXml);
  checkUsageTranslations(appDirectory, infoPlist);

  const {filePaths, resourceNames} = readXcodeProject(projectDirectory);
  const referencedPaths = [
    ...filePaths,
    ...listCatalogImagePaths(appDirectory),
  ];
  assertEmpty(
    referencedPaths.filter(filePath => !existsSync(filePath)),
    'Missing iOS files',
  );

  const assetNames = listFiles(
    `${projectDirectory}/../assets`,
    /\.(ttf|wav)$/,
  ).map(filePath => path.basename(filePath));
  assertEmpty(
    assetNames.filter(name => !resourceNames.includes(name)),
    'Assets missing from the Resources build phase',
  );
  assertEmpty(
    assetNames.filter(
      name => name.endsWith('.ttf') && !infoPlist.includes(name),
    ),
    'Fonts missing from UIAppFonts',
  );

  return `the Xcode project and property lists parse, and ${referencedPaths.length} referenced files exist`;
}
