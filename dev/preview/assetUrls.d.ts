// Not vite/client, whose types for image imports conflict with the app's.
declare module '*?url' {
  const url: string;
  export default url;
}
