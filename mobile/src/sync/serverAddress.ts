import { z } from 'zod';

/** Loopback, the private IPv4 ranges and multicast DNS names. */
const LOCAL_HOST =
  /^(localhost|.+\.local(host)?|\[::1\]|(10\.\d+|127\.\d+|192\.168|172\.(1[6-9]|2\d|3[01]))\.\d+\.\d+)$/;

function parse(text: string): URL | null {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

function withScheme(typed: string): string {
  if (typed.includes('://')) return typed;
  const isLocal = LOCAL_HOST.test(parse(`http://${typed}`)?.hostname ?? '');
  return `${isLocal ? 'http' : 'https'}://${typed}`;
}

/** An address as typed, to the one spelling by which the app knows a server. */
export const serverAddressSchema = z
  .string()
  .trim()
  .min(1)
  .transform((typed, context) => {
    const url = parse(withScheme(typed));
    if (
      !url ||
      !/^https?:$/.test(url.protocol) ||
      url.href !== url.origin + url.pathname
    ) {
      context.addIssue({ code: 'invalid_format', format: 'url' });
      return z.NEVER;
    }
    if (url.protocol === 'http:' && !LOCAL_HOST.test(url.hostname)) {
      context.addIssue({ code: 'custom', message: 'needs https' });
      return z.NEVER;
    }
    return url.origin + url.pathname.replace(/\/+$/, '');
  });
