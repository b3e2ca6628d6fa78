declare module '*.ttf' {
  const source: string;
  export default source;
}

declare module '*.wasm' {
  const url: string;
  export default url;
}
