import type { CultureItem } from './culture-item.entity.js';

type Piece = Pick<CultureItem, 'id' | 'publishDate' | 'dailyDate'>;

interface Assignment {
  date: string;
  itemId: string;
}

/**
 * Gives each of `openDates` the piece scheduled for it, or else the published piece whose nearest other day is
 * farthest away. A tie goes to the earlier of `pieces`. A date before any publication gets no assignment.
 */
export function assignDates(openDates: string[], pieces: Piece[], existingAssignments: Assignment[]): Assignment[] {
  const timesById = new Map(pieces.map(({ id, dailyDate }) => [id, dailyDate ? [Date.parse(dailyDate)] : []]));
  for (const { date, itemId } of existingAssignments) {
    timesById.get(itemId)?.push(Date.parse(date));
  }

  function selectPiece(date: string): Piece | undefined {
    const time = Date.parse(date);
    const publishedPieces = pieces.filter(({ publishDate }) => publishDate !== null && publishDate <= date);
    const distances = publishedPieces.map(({ id }) =>
      Math.min(...(timesById.get(id) ?? []).map((other) => Math.abs(other - time))),
    );
    return (
      publishedPieces.find(({ dailyDate }) => dailyDate === date) ??
      publishedPieces[distances.indexOf(Math.max(...distances))]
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
