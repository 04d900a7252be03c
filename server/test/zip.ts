import { crc32, deflateRawSync } from 'node:zlib';

/** Little-endian integers, each given as `[bytes, value]`. */
const fields = (...values) =>
  Buffer.concat(
    values.map(([bytes, value]) => {
      const field = Buffer.alloc(bytes);
      field.writeUIntLE(value, 0, bytes);
      return field;
    }),
  );

/** A zip archive of these texts, by path. */
export function zipOf(files) {
  const entries = [];
  const index = [];
  for (const [path, text] of Object.entries(files)) {
    const [name, data] = [Buffer.from(path), deflateRawSync(text)];
    // prettier-ignore
    const header = fields(
      [2, 20], [2, 0], [2, 8], [4, 0], [4, crc32(text)],
      [4, data.length], [4, Buffer.byteLength(text)], [2, name.length], [2, 0],
    );
    const offset = Buffer.concat(entries).length;
    index.push(
      fields([4, 0x02014b50], [2, 20]),
      header,
      fields([6, 0], [4, 0], [4, offset]),
      name,
    );
    entries.push(fields([4, 0x04034b50]), header, name, data);
  }
  const [body, directory] = [Buffer.concat(entries), Buffer.concat(index)];
  const count = Object.keys(files).length;
  // prettier-ignore
  const end = fields(
    [4, 0x06054b50], [4, 0], [2, count], [2, count], [4, directory.length], [4, body.length], [2, 0],
  );
  return Buffer.concat([body, directory, end]);
}
