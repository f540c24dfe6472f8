// In the browser bundle, importing an asset gives its URL.
declare module '*.ttf' {
  const url: string;
  export default url;
}

declare module '*.jpg' {
  const image: {uri: string};
  export default image;
}

declare module '*.png' {
  const image: {uri: string};
  export default image;
}

declare module '*.css';
