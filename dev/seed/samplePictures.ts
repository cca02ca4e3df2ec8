import {icons} from '@iconify-json/fluent-emoji-flat';
import {Resvg} from '@resvg/resvg-js';

const BACKGROUND_COLORS = ['#FEF3C7', '#DCFCE7', '#FFE4E6', '#E0F2FE', '#F3E8FF', '#FFEDD5'];

function drawIcon(iconName: string, centerX: number, centerY: number, size: number): string {
  const icon = icons.icons[iconName];
  if (!icon) {
    throw new Error(`Fluent Emoji has no icon named "${iconName}"`);
  }
  const position = `x="${centerX - size / 2}" y="${centerY - size / 2}"`;
  return `<svg ${position} width="${size}" height="${size}" viewBox="0 0 32 32">${icon.body}</svg>`;
}

function renderPicture(width: number, height: number, colorIndex: number, content: string): Buffer {
  const color = BACKGROUND_COLORS[colorIndex % BACKGROUND_COLORS.length];
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="${color}"/>${content}</svg>`;
  // Not sharp: the server blocks its SVG decoder for the whole process.
  return new Resvg(svg, {font: {loadSystemFonts: false}}).render().asPng();
}

export function renderItemPicture(iconName: string): Buffer {
  return renderPicture(360, 360, iconName.length, drawIcon(iconName, 180, 180, 170));
}

/** The first icon is in the centre, which is all that a square thumbnail shows. */
export function renderCoverPicture(iconNames: string[], colorIndex: number): Buffer {
  const placements = [
    [480, 240, 270],
    [125, 240, 170],
    [835, 240, 170],
  ] as const;
  const drawings = placements.map(([centerX, centerY, size], index) => {
    const iconName = iconNames[index];
    return iconName ? drawIcon(iconName, centerX, centerY, size) : '';
  });
  return renderPicture(960, 480, colorIndex, drawings.join(''));
}
