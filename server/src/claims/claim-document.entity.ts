import { Column, Entity, Index, ManyToOne, PrimaryGeneratedColumn, Unique } from 'typeorm';
import { StoredFile } from '../files/stored-file.entity.js';
import { Claim } from './claim.entity.js';

@Entity('claim_documents')
@Unique(['claimId', 'uploadId'])
export class ClaimDocument {
  @PrimaryGeneratedColumn('uuid')
  id: string;

  /** Gives the order of upload. */
  @Column('integer', { generated: 'increment' })
  sequenceNumber: number;

  @Column('uuid')
  claimId: string;

  @ManyToOne(() => Claim, { nullable: false })
  claim: Claim;

  /** Chosen by the client and repeated on a retry. */
  @Column('uuid')
  uploadId: string;

  /** Claims that were filed together share a file. Only unsubmitted files are ever deleted, and those are not shared. */
  @Index()
  @Column('uuid')
  fileId: string;

  @ManyToOne(() => StoredFile, { nullable: false, onDelete: 'CASCADE' })
  file: StoredFile;

  @Column('text')
  fileName: string;

  /** The claim's version after the submission that included the document; null until then. */
  @Column('integer', { nullable: true })
  submittedInVersion: number | null;
}
