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

function drawLatticeTower(x: number, top: number, width: number, color: string): string {
  const braces = repeatElement(Math.floor((800 - top) / width), (index) => {
    const y = top + index * width;
    return `M${x} ${y}h${width}l${-width} ${width}M${x} ${y}l${width} ${width}`;
  });
  return drawLine(braces, color, 2.5) + drawLine(`M${x} ${top}V810m${width} 0V${top}`, color, 5);
}

function drawRocket(): string {
  return [
    drawShape('M234 660L196 770V790L234 762ZM306 660L344 770V790L306 762Z', '#d8362f'),
    drawShape('M248 760H292L302 796H238Z', '#2a2f45'),
    drawShape(
      'M270 150C302 180 314 230 314 270V330L306 348V764H234V348L226 330V270C226 230 238 180 270 150Z',
      '#fbf4ea',
    ),
    drawShape(
      'M270 150C302 180 314 230 314 270V330L306 348V764H284V348L290 330V270C290 226 284 184 270 150Z',
      '#8f8fb8',
      0.45,
    ),
    drawShape('M270 150C286 165 297 185 304 206H236C243 185 254 165 270 150Z', '#e5402f'),
    drawRect([234, 440, 72, 46], '#232842'),
    drawRect([234, 690, 72, 10], '#e5402f'),
    drawCircle(268, 272, 19, '#232842'),
    drawCircle(268, 272, 12, '#7cc4f2'),
    drawText(266, 560, 'H', 34, '#232842'),
    drawText(266, 598, 'L', 34, '#232842'),
  ].join('');
}

export function drawLaunchSite(phase: number): string {
  const stars = repeatElement(46, (index) =>
    drawCircle(
      hashFraction(index) * 540,
      hashFraction(index + 50) * 430,
      1 + hashFraction(index + 9),
      '#fff',
      0.75,
    ),
  );
  const vapor = repeatElement(4, (index) => {
    const progress = (phase + index / 4) % 1;
    const opacity = 0.4 * Math.sin(Math.PI * progress);
    return drawCircle(
      226 - progress * 90,
      500 + progress * 40,
      10 + progress * 26,
      '#fff',
      opacity,
    );
  });
  const floodlights = [60, 150, 420, 496].map(
    (x) => drawGlow(x, 792, 74, '#ffd489', 0.85) + drawCircle(x, 792, 6, '#fffbe9'),
  );
  return [
    drawBackdrop('#071338', '#14306e', '#4a4f9c', '#e9837a', '#ffc27a', '#ffc27a'),
    stars,
    drawGlow(96, 190, 90, '#cfe0ff', 0.35),
    drawCircle(96, 190, 26, '#f4f3e8'),
    drawShape('M0 740C80 700 140 730 220 716C330 690 420 740 540 706V960H0Z', '#5a4180'),
    drawShape('M0 776C120 750 200 780 320 764C420 752 480 772 540 762V960H0Z', '#33295e'),
    drawShape('M60 792L210 180H330ZM496 792L210 240H320Z', '#ffe9bd', 0.1),
    drawLatticeTower(352, 260, 44, '#161a38'),
    drawLine('M352 350H306M352 520H306M374 260V200', '#161a38', 7),
    drawGlow(374, 198, 24, '#ff4d4d', 0.6 + 0.4 * sampleSine(phase, 3)),
    drawLatticeTower(84, 480, 20, '#1d2046'),
    applyBlur(7, vapor),
    drawRocket(),
    drawShape('M0 812H130L160 792H400L430 812H540V960H0Z', '#11142e'),
    drawShape('M240 812H300L380 960H160Z', '#262a52'),
    drawLine('M270 826V846M270 870V898M270 924V960', '#ffd489', 4, 0.7),
    ...floodlights,
  ].join('');
}

function drawPine(x: number, y: number, scale: number, color: string): string {
  return applyTransform(
    `translate(${x} ${y}) scale(${scale})`,
    drawShape('M0-150L26-96H14L40-48H24L52 0H6V24H-6V0H-52L-24-48H-40L-14-96H-26Z', color),
  );
}

function drawCloud(x: number, y: number, scale: number): string {
  return applyTransform(
    `translate(${x} ${y}) scale(${scale})`,
    drawShape(
      'M-70 20C-96 20-92-16-62-12C-56-48 0-54 12-20C40-36 62-16 58 0C84 0 82 20 64 20Z',
      '#fff',
      0.92,
    ),
  );
}

export function drawMountainLake(phase: number): string {
  const ripples = repeatElement(9, (index) => {
    const x = 90 + hashFraction(index) * 300 + 9 * sampleSine(phase, 1, index / 4);
    return drawLine(
      `M${x} ${668 + index * 22}h${30 + hashFraction(index + 4) * 60}`,
      '#fff',
      3,
      0.45,
    );
  });
  return [
    drawBackdrop('#2f86d6', '#7cc0ee', '#ffe9cf', '#ffe9cf', '#ffe9cf'),
    drawGlow(420, 250, 190, '#fff5cf', 0.9),
    drawCircle(420, 250, 42, '#fffbe6'),
    drawCloud(110 + 8 * sampleSine(phase, 1), 170, 1),
    drawCloud(470, 350, 0.7),
    drawShape('M-20 520L70 400L150 470L400 380L470 440L560 390V660H-20Z', '#9db4dc'),
    drawShape('M-20 640L130 420L170 450L260 270L350 420L390 396L560 620V660H-20Z', '#5f74ad'),
    drawShape('M260 270L350 420L390 396L560 620V660H300L250 520L286 420Z', '#44578f'),
    drawShape('M260 270L322 374L292 360L280 396L252 362L226 392L206 378Z', '#fff'),
    drawShape('M260 270L322 374L292 360L280 396Z', '#cfdcf5'),
    drawShape('M-20 590C90 560 170 620 280 630C380 600 460 570 560 590V660H-20Z', '#2f7f6b'),
    drawRect([0, 646, 540, 320], '#3fa7c9'),
    drawShape('M40 646H500L350 770L320 756L260 860L190 750L150 764Z', '#2a7fb0', 0.55),
    ripples,
    repeatElement(12, (index) =>
      drawPine(index * 50 - 6, 640, 0.26 + hashFraction(index) * 0.18, '#1c5c50'),
    ),
    drawShape('M0 820C120 810 220 880 330 900C420 880 480 850 540 856V960H0Z', '#17493f'),
    drawPine(46, 850, 1.9, '#0f3a34'),
    drawPine(136, 880, 1.1, '#0f3a34'),
    drawPine(506, 880, 1.5, '#0f3a34'),
    drawShape('M330 912L380 836L430 912Z', '#f26a3d'),
    drawShape('M364 912L380 862L396 912Z', '#8c2f1b'),
  ].join('');
}

export function drawStorefront(phase: number): string {
  const awning = repeatElement(9, (index) =>
    drawShape(`M${18 + index * 56} 400h56v74a28 28 0 0 1-56 0Z`, index % 2 ? '#fff6e8' : '#e2483a'),
  );
  const upperWindows = [60, 220, 380].map(
    (x) =>
      drawRect([x, 80, 100, 150], '#ffe1a1', 6) +
      drawLine(`M${x} 80h100v150h-100ZM${x + 50} 80v150M${x} 140h100`, '#fff6e8', 7) +
      drawRect([x - 10, 230, 120, 14], '#7c3f2c', 3),
  );
  const bricks = repeatElement(30, (index) =>
    drawRect(
      [hashFraction(index) * 520, Math.floor(hashFraction(index + 70) * 14) * 20, 44, 14],
      '#a8503a',
      3,
      0.5,
    ),
  );
  return [
    drawBackdrop('#c8694b', '#b85a40'),
    bricks,
    ...upperWindows,
    drawRect([18, 290, 504, 540], '#12403c', 8),
    drawText(270, 364, 'NORTHWIND', 52, '#f8d58b'),
    drawRect([46, 470, 280, 260], '#ffcf85', 6),
    `<clipPath id="pane"><rect x="46" y="470" width="280" height="260"/></clipPath>`,
    `<g clip-path="url(#pane)">${drawPendantLamp(120, 580, '#7c3f2c')}${drawPendantLamp(250, 560, '#7c3f2c')}</g>`,
    drawRect([46, 680, 280, 50], '#a9633c'),
    repeatElement(5, (index) =>
      drawShape(`M${70 + index * 50} 654h30v12a15 14 0 0 1-30 0Z`, '#fff6e8'),
    ),
    drawRect([356, 470, 138, 360], '#1d5a53', 6),
    drawRect([374, 520, 102, 190], '#ffcf85', 6),
    drawCircle(378, 736, 7, '#f8d58b'),
    applyTransform(
      `rotate(${5 * sampleSine(phase, 2)} 425 560)`,
      drawLine('M398 596L425 560L452 596', '#7c3f2c', 3),
      drawRect([386, 594, 78, 36], '#e2483a', 6),
      drawText(425, 620, 'OPEN', 21, '#fff'),
    ),
    drawRect([18, 400, 504, 120], '#000', 0, 0.12),
    awning,
    drawRect([0, 826, 540, 134], '#d9c3ae'),
    drawShape('M46 826H326L380 960H-20Z', '#ffe9bd', 0.5),
    drawPlant(70, 810, 0.8),
    drawPlant(310, 822, 0.6),
  ].join('');
}
