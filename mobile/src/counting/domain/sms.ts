import { snapToChar } from './characters';

export interface SmsSize {
  encoding: 'GSM-7' | 'UCS-2';
  /** Septets in GSM-7, UTF-16 units in UCS-2. */
  units: number;
  parts: number;
}

const ROOM = {
  'GSM-7': { alone: 160, joined: 153 },
  'UCS-2': { alone: 70, joined: 67 },
};
const GSM_ESCAPE = '\u001b';
const NOT_GSM = /[^ -_a-~\n\r\f¡£¤¥§¿ÄÅÆÇÉÑÖØÜßàäåæèéìñòöøùüΓΔΘΛΞΠΣΦΨΩ€]/;
const GSM_ESCAPED = /[\f[\\\]^{|}~€]/g;

/** A character never straddles two parts, so a part may end early. */
export function smsSize(text: string): SmsSize {
  const isGsm = !NOT_GSM.test(text);
  const encoding = isGsm ? 'GSM-7' : 'UCS-2';
  const sent = isGsm ? text.replace(GSM_ESCAPED, `${GSM_ESCAPE}$&`) : text;
  const units = sent.length;
  const { alone, joined } = ROOM[encoding];
  if (units <= alone) return { encoding, units, parts: Math.min(units, 1) };

  let parts = 1;
  for (let start = 0; units - start > joined; parts++) {
    const full = start + joined;
    const end =
      isGsm || sent[full] === '\n'
        ? full - Number(isGsm && sent[full - 1] === GSM_ESCAPE)
        : start + snapToChar(sent.slice(start, full + 2), joined);
    start = end > start ? end : full;
  }
  return { encoding, units, parts };
}

/** How many units fit in so many parts. */
export function smsRoom(encoding: SmsSize['encoding'], parts: number): number {
  return parts <= 1 ? ROOM[encoding].alone : ROOM[encoding].joined * parts;
}
