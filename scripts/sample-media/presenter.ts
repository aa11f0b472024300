import type { Hairstyle } from './hairstyles';
import {
  applyBlur,
  applyTransform,
  drawCircle,
  drawLine,
  drawShape,
  sampleSine,
  type Scene,
} from './svg';

export interface Presenter {
  skin: string;
  skinShadow: string;
  hairColor: string;
  hairstyle: Hairstyle;
  shirtColor: string;
  jacketColor?: string;
  hasBeard?: boolean;
  hasGlasses?: boolean;
  hasEarrings?: boolean;
}

const OUTLINE_COLOR = '#2a1a18';

function drawMirrored(element: string): string {
  return element + applyTransform('scale(-1 1)', element);
}

function drawTorso({ skin, skinShadow, shirtColor, jacketColor }: Presenter): string {
  const jacket = jacketColor
    ? drawShape(
        'M50 148C90 176 186 186 214 262C240 340 250 440 256 560H44C60 400 76 260 50 148Z',
        jacketColor,
      ) +
      drawShape('M50 148L104 190L112 256L90 264L106 290L54 440C66 330 70 240 50 148Z', '#fff', 0.12)
    : '';
  return [
    drawShape(
      'M-252 560C-246 440-236 340-210 264C-184 190-90 180-46 156H46C90 180 184 190 210 264C236 340 246 440 252 560Z',
      shirtColor,
    ),
    drawLine('M-54 166C-44 236 44 236 54 166', '#000', 16, 0.1),
    drawShape(
      'M-42 70V140C-42 154-46 160-52 164C-40 226 40 226 52 164C46 160 42 154 42 140V70Z',
      skin,
    ),
    drawShape('M-42 80V122C-20 156 22 164 42 144V80Z', skinShadow),
    drawMirrored(jacket + drawLine('M166 350C174 420 176 490 176 560', '#000', 6, 0.13)),
  ].join('');
}

function drawEyes({ hairColor, hasGlasses }: Presenter, phase: number): string {
  const isBlinking = Math.abs(phase - 0.31) < 0.012 || Math.abs(phase - 0.82) < 0.012;
  const browY = -30 - 3 * Math.max(0, sampleSine(phase, 2));
  const eye = isBlinking
    ? drawLine('M26 2Q39 10 52 2', OUTLINE_COLOR, 4)
    : `<ellipse cx="39" cy="0" rx="9.5" ry="11.5" fill="${OUTLINE_COLOR}"/>`;
  const highlights = isBlinking
    ? ''
    : drawCircle(42, -4, 3, '#fff') + drawCircle(-36, -4, 3, '#fff');
  const glasses = hasGlasses
    ? `<rect x="10" y="-21" width="62" height="50" rx="21" fill="#fff" fill-opacity=".12" stroke="${OUTLINE_COLOR}" stroke-width="4.5"/>` +
      drawLine('M0-5Q6-5 10-1M72-4L94-8', OUTLINE_COLOR, 4.5)
    : '';
  const brow = drawLine(`M23 ${browY}Q40 ${browY - 9} 58 ${browY + 1}`, hairColor, 7);
  return drawMirrored(eye + brow + glasses) + highlights;
}

function drawMouth(phase: number): string {
  const syllable = Math.abs(sampleSine(phase, 11) * 0.6 + sampleSine(phase, 7, 0.25) * 0.4);
  const depth = 20 + 22 * (sampleSine(phase, 2, 0.2) < -0.8 ? 0 : syllable + 0.2);
  const outline = `M-29 62Q0 68 29 62C22 ${62 + depth} -22 ${62 + depth} -29 62Z`;
  return `<clipPath id="mouth"><path d="${outline}"/></clipPath>${drawShape(outline, '#5c1f24')}
    <g clip-path="url(#mouth)">${drawCircle(0, 72 + depth, 20, '#e0716f')}${drawShape('M-30 58H30V70Q0 77-30 70Z', '#fff')}</g>`;
}

function drawHead(presenter: Presenter, phase: number): string {
  const { skin, skinShadow, hairColor, hairstyle, hasBeard, hasEarrings } = presenter;
  const earring = `<circle cx="98" cy="54" r="15" fill="none" stroke="#f6c453" stroke-width="5"/>`;
  const beard = drawShape(
    'M-94 4C-96 92-52 140 0 140C52 140 96 92 94 4C84 40 70 58 48 58C30 42 12 46 0 49C-12 46-30 42-48 58C-70 58-84 40-94 4Z',
    hairColor,
  );
  return [
    drawMirrored(drawCircle(94, 16, 21, skin) + drawCircle(98, 16, 10, skinShadow)),
    drawShape(
      'M-93-24C-93-96-52-126 0-126C52-126 93-96 93-24V16C93 82 48 124 0 124C-48 124-93 82-93 16Z',
      skin,
    ),
    drawShape(
      'M93-24V16C93 82 48 124 0 124C66 96 86 30 72-96C86-78 93-54 93-24Z',
      skinShadow,
      0.45,
    ),
    applyBlur(7, drawCircle(58, 40, 17, '#f0605d', 0.26)),
    applyTransform('translate(-116 0)', applyBlur(7, drawCircle(58, 40, 17, '#f0605d', 0.26))),
    hasBeard ? beard : '',
    drawLine('M3 10C6 22 14 30 11 37C8 42-2 42-8 39', skinShadow, 5.5),
    drawMouth(phase),
    hairstyle.drawFront(hairColor),
    drawEyes(presenter, phase),
    hasEarrings ? drawMirrored(earring) : '',
  ].join('');
}

/** A head-and-shoulders shot whose face lies inside the centered square that avatars show. */
export function createPresenterScene(presenter: Presenter, room: string): Scene {
  return (phase) => {
    const nod = `rotate(${2.2 * sampleSine(phase, 1, 0.1)} 0 130) translate(0 ${2 * sampleSine(phase, 3)})`;
    return (
      applyBlur(4, room) +
      applyTransform(
        'translate(270 440) scale(1.12)',
        applyTransform(nod, presenter.hairstyle.drawBack?.(presenter.hairColor) ?? ''),
        drawTorso(presenter),
        applyTransform(nod, drawHead(presenter, phase)),
      )
    );
  };
}
