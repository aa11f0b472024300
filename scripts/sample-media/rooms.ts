import {
  applyTransform,
  drawBackdrop,
  drawCircle,
  drawGlow,
  drawLine,
  drawRect,
  drawShape,
  hashFraction,
  repeatElement,
} from './svg';

const BOOK_COLORS = ['#e4572e', '#f3a712', '#29335c', '#f7f1e3', '#2a9d8f', '#a8577e'];

export function drawPlant(x: number, y: number, scale: number): string {
  const leaves = repeatElement(7, (index) =>
    applyTransform(
      `rotate(${(index - 3) * 21}) scale(${1 - Math.abs(index - 3) * 0.09})`,
      drawShape('M0 0C-34-60-30-130 0-180C30-130 34-60 0 0Z', index % 2 ? '#3f9b6b' : '#256d4f'),
    ),
  );
  return applyTransform(
    `translate(${x} ${y}) scale(${scale})`,
    leaves,
    drawShape('M-46-8H46L34 78H-34Z', '#d9774b'),
    drawRect([-52, -14, 104, 20], '#e8895c', 6),
  );
}

export function drawPendantLamp(x: number, y: number, color: string): string {
  return applyTransform(
    `translate(${x} ${y})`,
    drawGlow(0, 20, 150, '#ffe2a0', 0.6),
    drawLine('M0-400V-40', color, 4),
    drawCircle(0, 4, 17, '#fff6d6'),
    drawShape('M-54 4C-54-62 54-62 54 4Z', color),
  );
}

function drawBookshelf(x: number, y: number, bookCount: number): string {
  const books = repeatElement(bookCount, (index) => {
    const height = 62 + hashFraction(index + y) * 36;
    const color = BOOK_COLORS[(index + y) % BOOK_COLORS.length] ?? '#fff';
    return drawRect([x + 12 + index * 24, y - height, 21, height], color, 3);
  });
  return books + drawRect([x, y, bookCount * 24 + 40, 12], '#8a5a3b', 3);
}

function drawWindow(x: number, y: number): string {
  const buildings = repeatElement(6, (index) => {
    const height = 110 + hashFraction(index + 3) * 170;
    return drawRect([index * 46, 430 - height, 46, height], index % 2 ? '#8fb8dc' : '#a9cbe8');
  });
  return applyTransform(
    `translate(${x} ${y})`,
    drawRect([0, 0, 276, 430], '#d6ecfb'),
    drawGlow(70, 70, 130, '#fffbe8'),
    buildings,
    drawLine('M0 0H276V430H0ZM138 0V430M0 170H276', '#fff', 12),
  );
}

export function drawOffice(topColor: string, bottomColor: string): string {
  return [
    drawBackdrop(topColor, bottomColor),
    drawWindow(-50, 110),
    drawBookshelf(370, 250, 7),
    drawPlant(480, 600, 1.15),
  ].join('');
}

export function drawStudio(topColor: string, bottomColor: string): string {
  return [
    drawBackdrop(topColor, bottomColor),
    drawRect([24, 170, 140, 190], '#fffaf0', 6),
    drawCircle(94, 244, 44, '#e4572e'),
    drawShape('M40 344L94 262L148 344Z', '#29335c'),
    drawPendantLamp(440, 150, '#23283b'),
    drawBookshelf(400, 470, 6),
    drawPlant(40, 640, 1),
  ].join('');
}

export function drawCafe(topColor: string, bottomColor: string): string {
  const tiles = repeatElement(60, (index) => {
    const row = Math.floor(index / 6);
    return drawRect([(index % 6) * 104 - (row % 2) * 52, 400 + row * 48, 98, 42], '#fff', 4, 0.13);
  });
  const jars = repeatElement(9, (index) =>
    drawRect([index * 64 - 4, 306, 42, 64], BOOK_COLORS[index % 2 ? 3 : 1] ?? '#fff', 10, 0.9),
  );
  return [
    drawBackdrop(topColor, bottomColor),
    tiles,
    jars,
    drawRect([-20, 370, 580, 14], '#5b3924'),
    drawPendantLamp(90, 170, '#e9b44c'),
    drawPendantLamp(450, 130, '#e9b44c'),
  ].join('');
}
