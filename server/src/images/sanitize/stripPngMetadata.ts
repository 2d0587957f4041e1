const SIGNATURE_BYTES = 8;
/** A chunk's length, type and checksum. */
const CHUNK_OVERHEAD_BYTES = 12;
/** The chunks that hold pixels, transparency or colour information. */
const IMAGE_CHUNK_TYPES = new Set([
  'IHDR',
  'PLTE',
  'IDAT',
  'IEND',
  'tRNS',
  'iCCP',
  'sRGB',
  'gAMA',
  'cHRM',
  'cICP',
  'sBIT',
]);

/** Copies a PNG's image chunks unchanged and drops the rest. Throws for a truncated file. */
export function stripPngMetadata(png: Buffer): Buffer {
  const chunks = [png.subarray(0, SIGNATURE_BYTES)];
  let offset = SIGNATURE_BYTES;
  let type: string;
  do {
    const chunkEnd = offset + CHUNK_OVERHEAD_BYTES + png.readUInt32BE(offset);
    type = png.toString('latin1', offset + 4, offset + 8);
    if (IMAGE_CHUNK_TYPES.has(type)) {
      chunks.push(png.subarray(offset, chunkEnd));
    }
    offset = chunkEnd;
  } while (type !== 'IEND');
  return Buffer.concat(chunks);
}
