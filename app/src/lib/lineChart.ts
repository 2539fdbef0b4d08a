import type { HistoryPoint } from '../api/types';

export interface Position {
  x: number;
  y: number;
}

interface PlotArea {
  width: number;
  height: number;
  /** Kept free on every side, so that the stroke and the marker are not clipped. */
  inset: number;
}

/** Spaces two or more `points` by date, and scales them between their extremes. Equal values lie at half height. */
export function plotPoints(points: HistoryPoint[], { width, height, inset }: PlotArea): Position[] {
  const getXRatio = createScale(points.map(({ date }) => Date.parse(date)));
  const getYRatio = createScale(points.map(({ netWorthKrw }) => Number(netWorthKrw)));
  return points.map(({ date, netWorthKrw }) => ({
    x: inset + getXRatio(Date.parse(date)) * (width - 2 * inset),
    y: inset + (1 - getYRatio(Number(netWorthKrw))) * (height - 2 * inset),
  }));
}

export function findNearestIndex(positions: Position[], x: number): number {
  const distances = positions.map((position) => Math.abs(position.x - x));
  return distances.indexOf(Math.min(...distances));
}

function createScale(values: number[]): (value: number) => number {
  const minValue = Math.min(...values);
  const span = Math.max(...values) - minValue;
  return (value) => (span === 0 ? 0.5 : (value - minValue) / span);
}
