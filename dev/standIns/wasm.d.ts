declare module '*.wasm' {
  /** Metro's reference to the file as an asset. */
  const asset: number;
  export default asset;
}
