// The container layout is that of RFC 9649, section 2.

const FILE_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
/** The chunks that hold pixels, transparency or colour information. */
const IMAGE_CHUNK_TYPES = new Set([
  'VP8X',
  'VP8 ',
  'VP8L',
  'ALPH',
  'ICCP',
  'ANIM',
  'ANMF',
]);
/** The bits of the VP8X chunk's first byte that announce Exif and XMP chunks. */
const METADATA_FLAGS = 0b1100;

/** Copies a WebP's image chunks unchanged and drops the rest. Throws for a truncated file. */
export function stripWebpMetadata(webp: Buffer): Buffer {
  const fileEnd = CHUNK_HEADER_BYTES + webp.readUInt32LE(4);
  if (fileEnd > webp.length) {
    throw new RangeError(`WebP ends at ${fileEnd}, past length ${webp.length}`);
  }
  const chunks = [webp.subarray(0, FILE_HEADER_BYTES)];
  for (let offset = FILE_HEADER_BYTES; offset < fileEnd;) {
    const size = webp.readUInt32LE(offset + 4);
    const chunkEnd = offset + CHUNK_HEADER_BYTES + size + (size % 2);
    if (IMAGE_CHUNK_TYPES.has(webp.toString('latin1', offset, offset + 4))) {
      chunks.push(webp.subarray(offset, chunkEnd));
    }
    offset = chunkEnd;
  }
  const result = Buffer.concat(chunks);
  result.writeUInt32LE(result.length - CHUNK_HEADER_BYTES, 4);
  if (chunks[1].toString('latin1', 0, 4) === 'VP8X') {
    // eslint-disable-next-line no-bitwise
    result[FILE_HEADER_BYTES + CHUNK_HEADER_BYTES] &= ~METADATA_FLAGS;
  }
  return result;
}
