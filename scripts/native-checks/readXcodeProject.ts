import path from 'node:path';
import {project, type ProjectObject} from 'xcode';

interface XcodeProject {
  /** The source files, resources and build scripts that the project references. */
  filePaths: string[];
  /** The names of the files that the build copies into the app. */
  resourceNames: string[];
}

function removeQuotes(value = ''): string {
  return value.replaceAll('"', '');
}

export function readXcodeProject(projectDirectory: string): XcodeProject {
  const {objects, rootObject} = project(
    `${projectDirectory}/Tramo.xcodeproj/project.pbxproj`,
  ).parseSync().hash.project;

  function getObject(id = ''): ProjectObject {
    const object = Object.values(objects).find(section => id in section)?.[id];
    if (!object) {
      throw new Error(`project.pbxproj references the missing object ${id}`);
    }
    return object;
  }

  function listFilePaths(object: ProjectObject, directory: string): string[] {
    const relativePath = removeQuotes(object.path);
    // Build products and the files of `pod install` are not in the repository.
    if (object.sourceTree !== '"<group>"' || relativePath.startsWith('Pods')) {
      return [];
    }
    const objectPath = path.join(directory, relativePath);
    return (
      object.children?.flatMap(child =>
        listFilePaths(getObject(child.value), objectPath),
      ) ?? [objectPath]
    );
  }

  const mainGroup = getObject(getObject(rootObject).mainGroup);
  const scriptPaths = Object.values(objects.PBXShellScriptBuildPhase ?? {})
    .flatMap(phase => phase.shellScript?.match(/\$SRCROOT[\w/-]+\.sh/g) ?? [])
    .map(scriptPath => scriptPath.replace('$SRCROOT', projectDirectory));

  return {
    filePaths: [...listFilePaths(mainGroup, projectDirectory), ...scriptPaths],
    resourceNames: Object.values(objects.PBXResourcesBuildPhase ?? {})
      .flatMap(phase => phase.files ?? [])
      .map(buildFile => getObject(getObject(buildFile.value).fileRef))
      .map(file => path.basename(removeQuotes(file.path))),
  };
}
