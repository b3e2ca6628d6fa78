export type FileSharer = object;
