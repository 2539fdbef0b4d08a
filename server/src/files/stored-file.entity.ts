import { Column, Entity, PrimaryGeneratedColumn } from 'typeorm';

export const FILE_MIMES = ['image/jpeg', 'image/png', 'application/pdf'] as const;
export type FileMime = (typeof FILE_MIMES)[number];

export interface DecodedFile {
  mime: FileMime;
  content: Buffer;
  thumbnail: Buffer | null;
}

@Entity('files')
export class StoredFile {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  @Column('enum', { enum: FILE_MIMES })
  mime: FileMime;

  @Column('integer')
  sizeBytes: number;

  /** Of the content after decoding, so that edited metadata does not hide a reused image. */
  @Column('text')
  contentHash: string;

  @Column('text')
  keyId: string;

  @Column('bytea', { select: false })
  encryptedContent: Buffer;

  /** A JPEG. Null only for a PDF whose first page was not rendered. */
  @Column('bytea', { select: false, nullable: true })
  encryptedThumbnail: Buffer | null;
}
