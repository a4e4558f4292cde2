import fc from 'fast-check';

// Boundary values of binary length and offset fields, and the characters that structure CSV, XML and numbers.
const BOUNDARY_SEQUENCES = [
  [0x00, 0x00, 0x00, 0x00],
  [0x01, 0x00, 0x00, 0x00],
  [0xff, 0xff, 0xff, 0x7f],
  [0xff, 0xff, 0xff, 0xff],
  ...['"', ',', ';', '\n', '\u001d', '<', '>', '&', '-', '.', 'E+99', '99999999'].map((text) => [...Buffer.from(text)]),
];

interface Mutation {
  type: 'overwrite' | 'insert' | 'delete' | 'truncate';
  offset: number;
  bytes: number[];
}

function applyMutation(source: Buffer, { type, offset, bytes }: Mutation) {
  const prefix = source.subarray(0, offset);
  switch (type) {
    case 'overwrite':
      return Buffer.concat([prefix, Buffer.from(bytes), source.subarray(offset + bytes.length)]);
    case 'insert':
      return Buffer.concat([prefix, Buffer.from(bytes), source.subarray(offset)]);
    case 'delete':
      return Buffer.concat([prefix, source.subarray(offset + bytes.length)]);
    case 'truncate':
      return prefix;
  }
}

/** Generates copies of `source` with up to six mutations. Most overwrite, which keeps a binary file's offsets valid. */
export function createMutationArbitrary(source: string | Uint8Array) {
  const sourceBytes: Buffer = Buffer.from(source);
  const mutation = fc.record<Mutation>({
    type: fc.oneof(
      { weight: 6, arbitrary: fc.constant('overwrite') },
      { weight: 1, arbitrary: fc.constantFrom('insert', 'delete', 'truncate') },
    ),
    offset: fc.noBias(fc.nat(sourceBytes.length)),
    bytes: fc.oneof(fc.constantFrom(...BOUNDARY_SEQUENCES), fc.array(fc.nat(0xff), { minLength: 1, maxLength: 2 })),
  });
  return fc
    .array(mutation, { minLength: 1, maxLength: 6 })
    .map((mutations) => mutations.reduce(applyMutation, sourceBytes));
}

/** Shrinking is off, because each step could repeat a timeout. */
export const MUTATION_RUN_OPTIONS = { numRuns: Number(process.env.MUTATION_RUN_COUNT ?? 200), endOnFailure: true };
