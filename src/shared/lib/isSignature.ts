import {sumBy} from '@tramo/domain';

const MIN_INK_LENGTH_PX = 20;

export interface Stroke {
  points: {x: number; y: number}[];
}

function measureLength({points}: Stroke): number {
  return points.reduce((length, point, index) => {
    const previous = points[index - 1] ?? point;
    return length + Math.hypot(point.x - previous.x, point.y - previous.y);
  }, 0);
}

/** Returns false for the dots that accidental touches leave. */
export function isSignature(strokes: Stroke[]): boolean {
  return sumBy(strokes, measureLength) >= MIN_INK_LENGTH_PX;
}
