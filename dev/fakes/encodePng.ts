const MAX_STORED_BLOCK_BYTES = 0xffff;

const CRC_TABLE = Array.from({ length: 256 }, (_, byte) => {
  let crc = byte;
  for (let bitIndex = 0; bitIndex < 8; bitIndex += 1) crc = crc & 1 ? 0xedb88320 ^ (crc >>> 1) : crc >>> 1;
  return crc;
});

function encodeUint32(value: number): number[] {
  return [24, 16, 8, 0].map((shift) => (value >>> shift) & 0xff);
}

function encodeChunk(type: string, data: number[]): number[] {
  const bytes = Array.from(type, (character) => character.charCodeAt(0)).concat(data);
  const crc = bytes.reduce((state, byte) => (CRC_TABLE[(state ^ byte) & 0xff] ?? 0) ^ (state >>> 8), -1);
  return encodeUint32(data.length).concat(bytes, encodeUint32(~crc));
}

/** A zlib stream of one uncompressed block: neither Hermes nor a browser has a synchronous deflate. */
function encodeZlibStream(bytes: number[]): number[] {
  if (bytes.length > MAX_STORED_BLOCK_BYTES) {
    throw new RangeError(`bytes.length ${bytes.length} exceeds ${MAX_STORED_BLOCK_BYTES}.`);
  }
  let adlerLow = 1;
  let adlerHigh = 0;
  for (const byte of bytes) {
    adlerLow = (adlerLow + byte) % 65521;
    adlerHigh = (adlerHigh + adlerLow) % 65521;
  }
  const length = [bytes.length & 0xff, bytes.length >> 8];
  const header = [0x78, 0x01, 0x01, ...length, ...length.map((byte) => byte ^ 0xff)];
  return header.concat(bytes, encodeUint32((adlerHigh << 16) | adlerLow));
}

/** A square PNG as a data URI. `getColorIndex` returns an index into `hexColors`, or -1 for transparency. */
export function encodePngDataUri(
  size: number,
  hexColors: readonly string[],
  getColorIndex: (column: number, row: number) => number,
): string {
  const scanlines: number[] = [];
  for (let row = 0; row < size; row += 1) {
    // Each scanline starts with its filter type, here "none".
    scanlines.push(0);
    for (let column = 0; column < size; column += 1) scanlines.push(getColorIndex(column, row) + 1);
  }
  const palette = ['#000000', ...hexColors].flatMap((color) =>
    encodeUint32(parseInt(color.slice(1), 16)).slice(1),
  );
  const bytes = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a].concat(
    encodeChunk('IHDR', [...encodeUint32(size), ...encodeUint32(size), 8, 3, 0, 0, 0]),
    encodeChunk('PLTE', palette),
    encodeChunk('tRNS', [0]),
    encodeChunk('IDAT', encodeZlibStream(scanlines)),
    encodeChunk('IEND', []),
  );
  const { fromCharCode } = String;
  return `data:image/png;base64,${btoa(bytes.map((byte) => fromCharCode(byte)).join(''))}`;
}
