// Marker codes of ITU-T T.81, table B.1.
const MARKER_PREFIX = 0xff;
const STUFFED_BYTE = 0x00;
const FIRST_RESTART = 0xd0;
const LAST_RESTART = 0xd7;
const END_OF_IMAGE = 0xd9;
const START_OF_SCAN = 0xda;
const FIRST_APPLICATION = 0xe0;

/** The application segments that determine how the samples map to colours: APP0, APP2 and APP14. */
const COLOR_SEGMENT_PATTERN = /^(\xe0..JFIF|\xe2..ICC_PROFILE|\xee..Adobe)/s;
const IDENTIFIER_END_OFFSET = 16;

/** An APP1 segment whose one Exif tag is Orientation (0x0112). */
function createOrientationSegment(orientation: number): Buffer {
  const header = 'ffe10022' + '457869660000' + '4d4d002a00000008';
  const directory =
    '0001' +
    `011200030000000100${String(orientation).padStart(2, '0')}0000` +
    '00000000';
  return Buffer.from(header + directory, 'hex');
}

/** Returns the offset of the next marker that starts a segment, skipping entropy-coded data and fill bytes. */
function findMarker(jpeg: Buffer, startOffset: number): number {
  let offset = jpeg.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1) {
    const code = jpeg.readUInt8(offset + 1);
    const isRestart = code >= FIRST_RESTART && code <= LAST_RESTART;
    if (code !== STUFFED_BYTE && code !== MARKER_PREFIX && !isRestart) {
      return offset;
    }
    offset = jpeg.indexOf(MARKER_PREFIX, offset + 1);
  }
  throw new RangeError(`JPEG has no end marker after offset ${startOffset}`);
}

/**
 * Copies a JPEG's compressed data unchanged, with only its colour information and Exif `orientation`.
 * Data after the first image, such as a depth map or a motion photo's video, is dropped. Throws for a truncated file.
 */
export function stripJpegMetadata(
  jpeg: Buffer,
  orientation: number = 1,
): Buffer {
  const segments = [jpeg.subarray(0, 2)];
  if (orientation !== 1) {
    segments.push(createOrientationSegment(orientation));
  }
  let offset = findMarker(jpeg, 2);
  while (jpeg[offset + 1] !== END_OF_IMAGE) {
    const code = jpeg[offset + 1];
    const segmentEnd = offset + 2 + jpeg.readUInt16BE(offset + 2);
    const nextOffset = findMarker(jpeg, segmentEnd);
    const identifier = jpeg.toString(
      'latin1',
      offset + 1,
      offset + IDENTIFIER_END_OFFSET,
    );
    if (code < FIRST_APPLICATION || COLOR_SEGMENT_PATTERN.test(identifier)) {
      segments.push(
        jpeg.subarray(offset, code === START_OF_SCAN ? nextOffset : segmentEnd),
      );
    }
    offset = nextOffset;
  }
  return Buffer.concat([...segments, jpeg.subarray(offset, offset + 2)]);
}
