import { getToday } from '../common/dates.js';
import type { CultureItem } from './culture-item.entity.js';

type Piece = Pick<CultureItem, 'id' | 'publishDate' | 'dailyDate'>;

export interface Assignment {
  date: string;
  itemId: string;
}

/**
 * Gives each of `openDates` the piece scheduled for it, or else the published piece whose nearest other day is
 * farthest away. A tie goes to the earlier of `pieces`. Without either, a date gets no assignment.
 */
export function assignDates(openDates: string[], pieces: Piece[], existingAssignments: Assignment[]): Assignment[] {
  const timesById = new Map(pieces.map(({ id, dailyDate }) => [id, dailyDate ? [Date.parse(dailyDate)] : []]));
  for (const { date, itemId } of existingAssignments) {
    timesById.get(itemId)?.push(Date.parse(date));
  }

  const today = getToday();
  const publishedPieces = pieces.filter((piece) => isPublished(piece, today));

  function selectPiece(date: string): Piece | undefined {
    const time = Date.parse(date);
    const distances = publishedPieces.map(({ id }) =>
      Math.min(...(timesById.get(id) ?? []).map((other) => Math.abs(other - time))),
    );
    return (
      pieces.find(({ dailyDate }) => dailyDate === date) ?? publishedPieces[distances.indexOf(Math.max(...distances))]
    );
  }

  const assignments: Assignment[] = [];
  for (const date of openDates) {
    const piece = selectPiece(date);
    if (piece) {
      timesById.get(piece.id)?.push(Date.parse(date));
      assignments.push({ date, itemId: piece.id });
    }
  }
  return assignments;
}

/**
 * The dates from today whose piece must be chosen again after an edit. The others stay, because phones have scheduled
 * them. A piece's repeats are released, so that new pieces join the rotation.
 */
export function listOutdatedDates(assignments: Assignment[], pieces: Piece[]): string[] {
  const today = getToday();

  function isCurrent({ date, itemId }: Assignment, index: number): boolean {
    const scheduledPiece = pieces.find(({ dailyDate }) => dailyDate === date);
    if (scheduledPiece) {
      return scheduledPiece.id === itemId;
    }
    const piece = pieces.find(({ id }) => id === itemId);
    if (!piece || !isPublished(piece, today)) {
      return false;
    }
    const isScheduledLater = piece.dailyDate !== null && piece.dailyDate > date;
    const isFirstOccurrence = assignments.findIndex((assignment) => assignment.itemId === itemId) === index;
    return date === today || (isFirstOccurrence && !isScheduledLater);
  }
  return assignments.filter((assignment, index) => !isCurrent(assignment, index)).map(({ date }) => date);
}

function isPublished({ publishDate }: Piece, today: string): boolean {
  return publishDate !== null && publishDate <= today;
}
