import path from 'node:path';
import {assertEmpty, listFiles, readXml} from './projectFiles.ts';

/** src/native/createLocalAlerts.ts looks this up by name, so Gradle would not notice its absence. */
const NOTIFICATION_ICON = '@drawable/ic_notification';

/** Returns the resources that a file defines, each as `@type/name`. */
function listDefinedResources(filePath: string): string[] {
  const {dir: directory, name} = path.parse(filePath);
  const [type] = path.basename(directory).split('-');
  if (type !== 'values') {
    return [`@${type}/${name}`];
  }
  return [
    ...readXml(filePath).matchAll(/<(color|string|style) name="(.+?)"/g),
  ].map(([, valueType, valueName]) => `@${valueType}/${valueName}`);
}

export function checkAndroidProject(projectDirectory: string): string {
  const sourceDirectory = path.join(projectDirectory, 'app/src');
  const xmlPaths = listFiles(sourceDirectory, /\.xml$/);
  const xmlText = xmlPaths.map(readXml).join('\n');

  const resources = listFiles(`${sourceDirectory}/main/res`, /\.\w+$/).flatMap(
    listDefinedResources,
  );
  const resourceReferences = xmlText.match(/@\w+\/[\w.]+/g) ?? [];
  assertEmpty(
    [...resourceReferences, NOTIFICATION_ICON].filter(
      reference => !resources.includes(reference),
    ),
    'Missing Android resources',
  );

  const classNames = listFiles(sourceDirectory, /\.kt$/).map(
    filePath => path.parse(filePath).name,
  );
  const classReferences = xmlText.match(/(?<=android:name="\.)\w+/g) ?? [];
  assertEmpty(
    classReferences.filter(reference => !classNames.includes(reference)),
    'Missing Android classes',
  );

  return `${xmlPaths.length} XML files parse, and their references exist`;
}
