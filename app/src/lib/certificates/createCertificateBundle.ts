import { asn1, util } from 'node-forge';
import { ApiError } from '../apiError';
import { parseDer, readChildren } from './asn1Nodes';
import type { CertificateBundle } from './certificateTypes';

const { BITSTRING, INTEGER, OCTETSTRING, SEQUENCE } = asn1.Type;

type FileKind = 'pkcs12' | 'certificate' | 'encryptedKey';

/** The types of the fields in each format's outermost sequence. The last field of a PFX, its MAC, is optional. */
const FILE_STRUCTURES: { kind: FileKind; fieldTypes: asn1.Type[] }[] = [
  { kind: 'pkcs12', fieldTypes: [INTEGER, SEQUENCE, SEQUENCE] },
  { kind: 'pkcs12', fieldTypes: [INTEGER, SEQUENCE] },
  { kind: 'certificate', fieldTypes: [SEQUENCE, SEQUENCE, BITSTRING] },
  { kind: 'encryptedKey', fieldTypes: [SEQUENCE, OCTETSTRING] },
];

/** Recognizes base64 files by content, since messengers and cloud drives rename them. Ignores unrelated files. */
export function createCertificateBundle(files: string[]): CertificateBundle {
  const pkcs12 = findOnlyFile(files, 'pkcs12');
  if (pkcs12) {
    return { format: 'pkcs12', pkcs12 };
  }

  const certificate = findOnlyFile(files, 'certificate');
  const encryptedKey = findOnlyFile(files, 'encryptedKey');
  if (certificate && encryptedKey) {
    return { format: 'npki', certificate, encryptedKey };
  }
  if (certificate || encryptedKey) {
    throw new ApiError('CERTIFICATE_PAIR_INCOMPLETE', 'files holds only one of a certificate and its private key');
  }
  throw new ApiError('NOT_A_CERTIFICATE', `None of ${files.length} files is a certificate or a private key`);
}

function findOnlyFile(files: string[], kind: FileKind): string | undefined {
  const matchingFiles = files.filter((file) => detectFileKind(file) === kind);
  if (matchingFiles.length > 1) {
    throw new ApiError('CERTIFICATE_PAIR_INCOMPLETE', `Expected 1 ${kind} file, received ${matchingFiles.length}`);
  }
  return matchingFiles[0];
}

function detectFileKind(file: string): FileKind | undefined {
  try {
    const fieldTypes = readChildren(parseDer(util.decode64(file))).map((field) => field.type);
    return FILE_STRUCTURES.find((structure) => structure.fieldTypes.join() === fieldTypes.join())?.kind;
  } catch {
    return undefined;
  }
}
