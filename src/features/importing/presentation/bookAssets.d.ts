declare module '*.cbz' {
  const asset: number;
  export default asset;
}

declare module '*.pdf' {
  const asset: number;
  export default asset;
}
