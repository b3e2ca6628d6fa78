export type PhotoDevice = object;
