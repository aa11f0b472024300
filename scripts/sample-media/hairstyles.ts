import { drawCircle, drawLine, drawShape, repeatElement } from './svg';

/** Coordinates are relative to the center of the face. */
export interface Hairstyle {
  drawBack?(color: string): string;
  drawFront(color: string): string;
}

const PARTED_FRINGE =
  'M-101 14C-116-96-62-146 0-146C62-146 116-96 101 14C92-30 62-58 14-98C-12-62-84-52-101 14Z';

export const HAIRSTYLES = {
  quiff: {
    drawFront: (color) =>
      drawShape(
        'M-97 0C-112-50-108-100-72-120C-56-166 30-176 78-134C114-110 110-50 97 0L88-6C88-40 82-62 68-80C26-62-34-68-66-84C-82-64-88-40-88-6Z',
        color,
      ) + drawLine('M-44-118C-16-144 28-146 58-120', '#fff', 5, 0.12),
  },
  crop: {
    drawFront: (color) =>
      drawShape(
        'M-96-2C-112-100-62-144 0-144C62-144 112-100 96-2L88-8C88-44 82-70 66-82C30-92-30-92-66-82C-82-70-88-44-88-8Z',
        color,
      ),
  },
  fringe: {
    drawFront: (color) =>
      drawShape(
        'M-98 4C-126-100-70-156 2-156C76-156 124-98 98 4C90-22 84-40 70-58L58-44L38-72C10-50-40-42-78-50C-88-34-92-18-98 4Z',
        color,
      ),
  },
  curls: {
    drawBack: (color) =>
      drawCircle(0, -46, 132, color) +
      repeatElement(15, (index) => {
        const angle = Math.PI * (0.8 + index * 0.1);
        return drawCircle(Math.cos(angle) * 122, Math.sin(angle) * 122 - 44, 36, color);
      }),
    drawFront: (color) =>
      repeatElement(9, (index) => {
        const angle = Math.PI * (1.1 + index * 0.1);
        return drawCircle(Math.cos(angle) * 104, Math.sin(angle) * 98 - 20, 29, color);
      }),
  },
  long: {
    drawBack: (color) =>
      drawShape(
        'M-120-20C-124-120-64-154 0-154C64-154 124-120 120-20C118 70 158 140 136 230H-136C-158 140-118 70-120-20Z',
        color,
      ),
    drawFront: (color) => drawShape(PARTED_FRINGE, color),
  },
  bob: {
    drawBack: (color) =>
      drawShape(
        'M-122-20C-122-118-64-154 0-154C64-154 122-118 122-20C122 40 144 110 96 136H-96C-144 110-122 40-122-20Z',
        color,
      ),
    drawFront: (color) =>
      drawShape(
        'M-102 30C-118-100-62-146 0-146C62-146 118-100 102 30C92 0 88-30 84-54C30-64-30-64-84-54C-88-30-92 0-102 30Z',
        color,
      ),
  },
  bun: {
    drawBack: (color) => drawCircle(8, -158, 50, color),
    drawFront: (color) => drawShape(PARTED_FRINGE, color),
  },
} satisfies Record<string, Hairstyle>;
