import { drawPendantLamp, drawPlant } from './rooms';
import {
  applyBlur,
  applyTransform,
  drawBackdrop,
  drawCircle,
  drawGlow,
  drawLine,
  drawRect,
  drawShape,
  drawText,
  hashFraction,
  sampleSine,
  repeatElement,
} from './svg';

export function drawCoffeeTable(phase: number): string {
  const foam = repeatElement(4, (index) =>
    applyTransform(
      `translate(0 ${44 - index * 36}) scale(${1 - index * 0.2})`,
      `<path d="M0 52C-60 44-96 0-80-30C-60-50-20-30 0-10C20-30 60-50 80-30C96 0 60 44 0 52Z" fill="#fff4e0" stroke="#c07a3e" stroke-width="7"/>`,
    ),
  );
  const beans = repeatElement(9, (index) =>
    applyTransform(
      `translate(${40 + hashFraction(index + 2) * 200} ${730 + hashFraction(index + 31) * 180}) rotate(${index * 67})`,
      '<ellipse rx="17" ry="12" fill="#4a2617"/>',
      drawLine('M-14 1Q0-5 14 0', '#8a5636', 2.5),
    ),
  );
  const croissant = [-2, 2, -1, 1, 0].map((index) =>
    applyTransform(
      `rotate(${index * 27} 0 90)`,
      `<ellipse rx="${32 - Math.abs(index) * 4}" ry="${56 - Math.abs(index) * 14}" fill="${index % 2 ? '#dd9440' : '#efb25c'}" stroke="#b96f2a" stroke-width="3"/>`,
    ),
  );
  const steam = repeatElement(2, (index) => {
    const sway = 16 * sampleSine(phase, 1, index / 3);
    return drawLine(`M${240 + index * 60} 400q${sway - 24} -50 0 -100t0 -100`, '#fff', 14, 0.26);
  });
  return [
    drawBackdrop('#e8743b', '#c9452a'),
    repeatElement(5, (index) => drawLine(`M${index * 130 + 10} 0V960`, '#8f2c18', 3, 0.3)),
    drawGlow(80, 120, 460, '#ffd9a0', 0.45),
    applyBlur(
      12,
      drawCircle(286, 494, 208, '#5c1a0c', 0.5),
      drawCircle(470, 850, 150, '#5c1a0c', 0.4),
    ),
    drawCircle(270, 470, 206, '#1c6f6b'),
    drawCircle(270, 470, 176, '#17605d'),
    applyBlur(7, drawCircle(282, 486, 150, '#062e2c', 0.6)),
    applyTransform('rotate(32 270 470)', drawRect([400, 448, 92, 44], '#f3ebdd', 22)),
    drawCircle(270, 470, 148, '#fffaf0'),
    drawCircle(270, 470, 130, '#7c421e'),
    drawCircle(270, 470, 121, '#c07a3e'),
    applyTransform('translate(270 470) rotate(-14)', foam, drawLine('M0-76V96', '#fff4e0', 4)),
    beans,
    drawCircle(456, 832, 150, '#fffaf0'),
    drawCircle(456, 832, 118, '#f1e7d6'),
    applyTransform('translate(440 806) rotate(-30)', ...croissant),
    applyTransform('translate(540 0) rotate(215)', drawPlant(0, 20, 1.4)),
    applyBlur(12, steam),
  ].join('');
}

export function drawRoadmapBoard(phase: number): string {
  const bars = ['#9db8ff', '#6f93fb', '#4468f0', '#e5402f'].map((color, index) => {
    const height = 70 + index * 52;
    return drawRect([92 + index * 94, 580 - height, 72, height], color, 10);
  });
  const notes = ['#ffd95a', '#ff9fb2', '#8fe3c0'].map((color, index) =>
    applyTransform(
      `translate(${146 + index * 124} 668) rotate(${(index - 1) * 5 + 2})`,
      drawRect([-50, -46, 100, 92], color, 5),
      drawText(0, -8, ['Jan', 'Feb', 'Mar'][index] ?? '', 24, '#20243d'),
      drawLine('M-28 12H28M-28 26H8', '#20243d', 4, 0.35),
    ),
  );
  return [
    drawBackdrop('#5b5bd6', '#2f2f8f'),
    drawGlow(270, 120, 420, '#c9c4ff', 0.5),
    drawLine('M150 740L110 960M390 740L430 960', '#1b1b55', 16),
    applyBlur(12, drawRect([54, 200, 448, 570], '#14144a', 24, 0.5)),
    drawRect([46, 176, 448, 574], '#fdfcff', 24),
    drawText(186, 262, 'Q1 plan', 54, '#20243d'),
    ...bars,
    drawLine('M80 582H462', '#20243d', 4),
    drawLine('M118 470C220 450 320 390 404 306M372 308L406 304L402 338', '#20243d', 7),
    drawCircle(410, 400, 15 + 4 * sampleSine(phase, 3), '#fff', 0.85),
    ...notes,
    drawPlant(500, 900, 0.9),
  ].join('');
}

export function drawWorkshop(phase: number): string {
  const holes = repeatElement(14 * 16, (index) =>
    drawCircle(23 + (index % 14) * 38, 70 + Math.floor(index / 14) * 38, 3.5, '#0b4a50', 0.7),
  );
  const screwdrivers = ['#e5402f', '#ffc93c', '#fff4e0'].map(
    (color, index) =>
      drawLine(`M${220 + index * 48} 330v${110 - index * 18}`, '#dfe7ee', 7) +
      drawRect([206 + index * 48, 256, 28, 84], color, 12),
  );
  const brushes = ['#ff4f8b', '#ffc93c', '#58c7f3', '#9be564'].map((color, index) =>
    applyTransform(
      `rotate(${(index - 1.5) * 15} 150 720)`,
      drawRect([143, 560, 14, 150], '#f3d2a2', 6),
      drawRect([134, 540, 32, 30], '#dfe7ee', 3),
      drawShape('M134 542C128 510 140 490 150 474C160 490 172 510 166 542Z', color),
    ),
  );
  const gear = applyTransform(
    `translate(380 626) rotate(${phase * 72})`,
    repeatElement(10, (index) =>
      applyTransform(`rotate(${index * 36})`, drawRect([-14, -88, 28, 34], '#ffc93c', 6)),
    ),
    drawCircle(0, 0, 66, '#ffc93c'),
    drawCircle(0, 0, 42, '#e8a317'),
  );
  return [
    drawBackdrop('#178a8f', '#0e6168'),
    holes,
    drawPendantLamp(270, 130, '#e5402f'),
    drawRect([92, 270, 24, 180], '#f3d2a2', 10),
    drawShape('M52 246H128C150 246 164 262 168 286C152 274 140 274 128 282H52Z', '#dfe7ee'),
    ...screwdrivers,
    drawShape('M390 250V460H510ZM412 336V438H470Z', '#ff9f43'),
    gear,
    drawShape('M366 626H394L424 744H336Z', '#26324a'),
    drawCircle(380, 626, 19, '#dfe7ee'),
    ...brushes,
    drawRect([100, 640, 100, 104], '#fff4e0', 12),
    drawRect([100, 672, 100, 36], '#e5402f'),
    drawRect([0, 740, 540, 220], '#7a4526'),
    drawRect([0, 740, 540, 46], '#dba263'),
    ...[24, 282].map(
      (x) =>
        drawRect([x, 812, 234, 110], '#965a32', 10) + drawRect([x + 77, 856, 80, 14], '#f3d2a2', 7),
    ),
  ].join('');
}

export function drawFloorPlan(phase: number): string {
  const grid = repeatElement(32, (index) => `M${index * 30} 0V960M0 ${index * 30}H540`);
  const desks = repeatElement(6, (index) => {
    const [x, y] = [92 + (index % 2) * 104, 500 + Math.floor(index / 2) * 86];
    return drawLine(`M${x} ${y}h76v34h-76Z`, '#fff', 3) + drawCircle(x + 38, y + 50, 10, '#9cc8ff');
  });
  const chairs = repeatElement(6, (index) =>
    drawCircle(
      170 + 62 * Math.cos(index * 1.047),
      310 + 62 * Math.sin(index * 1.047),
      11,
      '#9cc8ff',
    ),
  );
  return [
    drawBackdrop('#1f63d6', '#123c94'),
    drawLine(grid, '#fff', 1, 0.13),
    drawText(160, 160, 'Level 2', 50, '#fff'),
    drawRect([320, 440, 160, 330], '#ffc93c', 0, 0.85),
    drawLine(
      'M200 770H60V200H480V770H270M60 420H200M260 420H290V200M480 440H400M320 440V640M320 710V770',
      '#fff',
      9,
    ),
    drawLine('M200 420V362A60 60 0 0 1 260 420M200 770V840A70 70 0 0 0 270 770', '#fff', 2, 0.7),
    drawCircle(170, 310, 40, '#fff', 0.9),
    chairs,
    desks,
    drawLine('M330 230H450V380H410V270H330Z', '#fff', 3),
    drawText(400, 520, 'Studio', 30, '#123c94'),
    drawCircle(400, 620, 38 + 8 * sampleSine(phase, 3), '#e5402f', 0.3),
    drawCircle(400, 620, 20, '#e5402f'),
    applyTransform(
      'translate(330 900) rotate(-24)',
      drawRect([0, -11, 230, 22], '#ff9f43', 3),
      drawShape('M0-11L-38 0L0 11Z', '#f8e3c0'),
      drawShape('M-24-4L-38 0L-24 4Z', '#20243d'),
    ),
  ].join('');
}
