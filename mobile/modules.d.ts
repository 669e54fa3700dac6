declare module '*.ttf' {
  const asset: number;
  export default asset;
}

declare module 'intl-pluralrules';

declare module 'punycode.js' {
  export function toASCII(domain: string): string;
}
