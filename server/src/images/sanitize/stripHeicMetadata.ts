// Box layouts are those of ISO/IEC 14496-12, section 8.11.

const BOX_HEADER_BYTES = 8;
/** The version and flags that start a full box. */
const FULL_BOX_HEADER_BYTES = 4;
const IMAGE_BOX_TYPES = new Set(['ftyp', 'meta', 'mdat']);
/** Exif, XMP and vendor property lists. */
const METADATA_ITEM_TYPES = new Set(['Exif', 'mime', 'uri ']);

interface Box {
  type: string;
  /** A view of the file's bytes. */
  body: Buffer;
  endOffset: number;
}

/** Returns a function that reads consecutive big-endian integers. */
function createFieldReader(
  bytes: Buffer,
  startOffset: number,
): (byteCount: number) => number {
  let offset = startOffset;
  return byteCount => {
    let value = 0;
    for (const endOffset = offset + byteCount; offset < endOffset; offset++) {
      value = value * 256 + bytes.readUInt8(offset);
    }
    return value;
  };
}

/** Returns consecutive boxes, up to and including the first for which `isLast` is true. */
function listBoxes(
  bytes: Buffer,
  startOffset: number,
  isLast?: (box: Box) => boolean,
): Box[] {
  const boxes: Box[] = [];
  for (let offset = startOffset; offset + BOX_HEADER_BYTES <= bytes.length;) {
    // Size 1 announces a 64-bit size, and size 0 extends to the end.
    const shortSize = bytes.readUInt32BE(offset);
    const headerBytes =
      shortSize === 1 ? 2 * BOX_HEADER_BYTES : BOX_HEADER_BYTES;
    const size =
      shortSize === 1
        ? Number(bytes.readBigUInt64BE(offset + BOX_HEADER_BYTES))
        : shortSize || bytes.length - offset;
    if (size < headerBytes || offset + size > bytes.length) {
      throw new RangeError(
        `HEIC box at offset ${offset} has invalid size ${size}`,
      );
    }
    const box = {
      type: bytes.toString('latin1', offset + 4, offset + BOX_HEADER_BYTES),
      body: bytes.subarray(offset + headerBytes, offset + size),
      endOffset: offset + size,
    };
    boxes.push(box);
    if (isLast?.(box)) {
      break;
    }
    offset += size;
  }
  return boxes;
}

function getBoxBody(boxes: Box[], type: string): Buffer {
  const box = boxes.find(candidate => candidate.type === type);
  if (box === undefined) {
    throw new RangeError(`HEIC has no box of type ${type}`);
  }
  return box.body;
}

function findMetadataItemIds(itemInfo: Buffer): Set<number> {
  const entries = listBoxes(
    itemInfo,
    FULL_BOX_HEADER_BYTES + (itemInfo[0] === 0 ? 2 : 4),
  );
  return new Set(
    entries.flatMap(({body}) => {
      const idBytes = body[0] < 3 ? 2 : 4;
      const typeOffset = FULL_BOX_HEADER_BYTES + idBytes + 2;
      const itemType = body.toString('latin1', typeOffset, typeOffset + 4);
      return METADATA_ITEM_TYPES.has(itemType)
        ? [body.readUIntBE(FULL_BOX_HEADER_BYTES, idBytes)]
        : [];
    }),
  );
}

/** Yields each extent of the item location box as a view of the file's bytes. */
function* listItemExtents(
  heic: Buffer,
  metaBoxes: Box[],
): Generator<{itemId: number; data: Buffer; endOffset: number}> {
  const locations = getBoxBody(metaBoxes, 'iloc');
  const version = locations[0];
  const idBytes = version < 2 ? 2 : 4;
  // Four 4-bit field widths, one hexadecimal digit each.
  const [offsetBytes, lengthBytes, baseOffsetBytes, indexBytes] = [
    ...locations.toString('hex', 4, 6),
  ].map(digit => parseInt(digit, 16));
  if (lengthBytes === 0) {
    throw new RangeError('HEIC item locations have length_size 0');
  }
  const readField = createFieldReader(locations, 6);
  for (let itemCount = readField(idBytes); itemCount > 0; itemCount--) {
    const itemId = readField(idBytes);
    const constructionMethod = readField(version > 0 ? 2 : 0);
    const container =
      constructionMethod === 1 ? getBoxBody(metaBoxes, 'idat') : heic;
    readField(2); // data_reference_index
    const baseOffset = readField(baseOffsetBytes);
    for (let extentCount = readField(2); extentCount > 0; extentCount--) {
      readField(version > 0 ? indexBytes : 0); // extent_index
      const start = baseOffset + readField(offsetBytes);
      const end = start + readField(lengthBytes);
      if (end > container.length) {
        throw new RangeError(
          `HEIC item ${itemId} ends at ${end}, past length ${container.length}`,
        );
      }
      yield {
        itemId,
        data: container.subarray(start, end),
        endOffset: container.byteOffset - heic.byteOffset + end,
      };
    }
  }
}

/**
 * Returns a copy with its metadata items and vendor boxes zeroed, which keeps every offset valid.
 * Data after the last item, such as a motion photo's video, is dropped.
 * Rotation is a property of the container, so it survives. Throws for a truncated file.
 */
export function stripHeicMetadata(original: Buffer): Buffer {
  const heic = Buffer.from(original);
  const leadingBoxes = listBoxes(heic, 0, box => box.type === 'meta');
  const metaBoxes = listBoxes(
    getBoxBody(leadingBoxes, 'meta'),
    FULL_BOX_HEADER_BYTES,
  );
  const metadataItemIds = findMetadataItemIds(getBoxBody(metaBoxes, 'iinf'));
  let imageEnd = leadingBoxes.at(-1)!.endOffset;
  for (const {itemId, data, endOffset} of listItemExtents(heic, metaBoxes)) {
    imageEnd = Math.max(imageEnd, endOffset);
    if (metadataItemIds.has(itemId)) {
      data.fill(0);
    }
  }
  const boxes = listBoxes(heic, 0, box => box.endOffset >= imageEnd);
  for (const box of boxes.filter(({type}) => !IMAGE_BOX_TYPES.has(type))) {
    box.body.fill(0);
  }
  return heic.subarray(0, boxes.at(-1)!.endOffset);
}
