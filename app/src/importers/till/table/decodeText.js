import { analyse } from 'chardet';

// The encodings that TextDecoder reads on Hermes, under chardet's names.
const SUPPORTED_ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'windows-1252', 'ISO-8859-1'];
const SAMPLE_BYTE_COUNT = 1024;

export function decodeText(bytes) {
  // chardet is slow on a whole file, and learns nothing from leading ASCII.
  let start = 0;
  while (start < bytes.length && bytes[start] < 0x80) start += 1;
  const matches = analyse(bytes.subarray(start, start + SAMPLE_BYTE_COUNT));
  const match = matches.find(({ name }) => SUPPORTED_ENCODINGS.includes(name));
  return new TextDecoder(match?.name ?? 'windows-1252').decode(bytes);
}
