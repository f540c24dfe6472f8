declare module 'xcode' {
  export interface ObjectReference {
    value: string;
  }

  /** The properties that the checks read from groups, file references, build files and build phases. */
  export interface ProjectObject {
    path?: string;
    sourceTree?: string;
    children?: ObjectReference[];
    files?: ObjectReference[];
    fileRef?: string;
    mainGroup?: string;
    shellScript?: string;
  }

  export interface ProjectData {
    rootObject: string;
    /** Indexed by type, then by id. */
    objects: Record<string, Record<string, ProjectObject>>;
  }

  export function project(filePath: string): {
    parseSync(): {hash: {project: ProjectData}};
  };
}
