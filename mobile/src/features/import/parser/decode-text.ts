import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';

import { FileRefusal } from './refusal';

/** Archives, workbooks and images have a zero byte within this many bytes of their start. */
const SIGNATURE_LENGTH = 32;
const REPLACEMENT_CHARACTER = '\ufffd';

/** Decodes UTF-8, or UTF-16 with a BOM, and returns text whose lines end in `\n`. */
export function decodeText(bytes: Uint8Array): string {
  const text = legacyHookDecode(bytes).replace(/\r\n?/g, '\n');
  if (text.slice(0, SIGNATURE_LENGTH).includes('\0')) throw new FileRefusal('notText');

  const errorIndex = text.indexOf(REPLACEMENT_CHARACTER);
  if (errorIndex !== -1) {
    throw new FileRefusal('unsupportedEncoding', text.slice(0, errorIndex).split('\n').length);
  }
  return text;
}
