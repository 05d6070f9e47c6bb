interface Window {
  /** Set by browser tests before the app loads. */
  wufudPreview?: {
    apiUrl?: string;
    /** True by default. */
    isBiometricsEnrolled?: boolean;
  };
}

declare module '*.wasm' {
  const assetId: number;
  export default assetId;
}
