// The xcode package ships no types; this declares only what xcodeProject.ts reads.
declare module 'xcode' {
  export interface PbxObject {
    children?: { value: string }[];
    fileRef?: string;
    files?: { value: string }[];
    mainGroup?: string;
    path?: string;
    sourceTree?: string;
  }

  export interface PbxProject {
    /** Sections by `isa`. Each maps an id to its object, and `<id>_comment` to a string. */
    hash: { project: { objects: Record<string, Record<string, PbxObject | string>> } };
    parseSync(): PbxProject;
  }

  export function project(file: string): PbxProject;
}
