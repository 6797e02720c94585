/** Writes an uncompressed zip archive the way torch.save does. */
import { crc32 } from 'node:zlib';
import { encodeInt32s } from '../../modules/model-runtime/scripts/ggml-format';

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DATA_DESCRIPTOR_SIGNATURE = 0x08074b50;
const CENTRAL_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP_VERSION = 20;
const DATA_DESCRIPTOR_FLAG = 8;

export interface ZipEntry {
  name: string;
  data: Buffer;
}

function encodeUint16s(...values: number[]): Buffer {
  return Buffer.from(Uint16Array.from(values).buffer);
}

export function* encodeStoredZip(entries: ZipEntry[]): Iterable<Buffer> {
  // Version, flags, compression method, time and date.
  const commonFields = encodeUint16s(
    ZIP_VERSION,
    DATA_DESCRIPTOR_FLAG,
    0,
    0,
    0,
  );
  const centralHeaders: Buffer[] = [];
  let offset = 0;
  for (const { name, data } of entries) {
    const checksumAndSizes = encodeInt32s(
      crc32(data),
      data.length,
      data.length,
    );
    const localHeader = Buffer.concat([
      encodeInt32s(LOCAL_HEADER_SIGNATURE),
      commonFields,
      Buffer.alloc(checksumAndSizes.length),
      encodeUint16s(name.length, 0),
      Buffer.from(name),
    ]);
    const descriptor = Buffer.concat([
      encodeInt32s(DATA_DESCRIPTOR_SIGNATURE),
      checksumAndSizes,
    ]);
    yield* [localHeader, data, descriptor];
    centralHeaders.push(
      encodeInt32s(CENTRAL_HEADER_SIGNATURE),
      encodeUint16s(ZIP_VERSION),
      commonFields,
      checksumAndSizes,
      encodeUint16s(name.length, 0, 0, 0, 0),
      encodeInt32s(0, offset),
      Buffer.from(name),
    );
    offset += localHeader.length + data.length + descriptor.length;
  }
  const directory = Buffer.concat(centralHeaders);
  yield Buffer.concat([
    directory,
    encodeInt32s(END_RECORD_SIGNATURE),
    encodeUint16s(0, 0, entries.length, entries.length),
    encodeInt32s(directory.length, offset),
    encodeUint16s(0),
  ]);
}
