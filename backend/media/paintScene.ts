import sharp from 'sharp';
import { DRAWING_EDGE, drawingNamed } from './drawings';
import { parseScene, type Layer } from './scene';

const PIXELS = 512;
/** In hundredths of the scene's edge. */
const MARGIN = 5;

async function layerAsSvg(layer: Layer, index: number): Promise<string> {
  // Drawings reuse the ids of their gradients, which must not meet in one document.
  const body = (await drawingNamed(layer.drawing)).replace(
    /(\bid="|url\(#|href="#)/g,
    `$1layer${index}-`,
  );
  const scale = layer.size / DRAWING_EDGE;
  const transform = [
    `translate(${layer.x} ${layer.y})`,
    `rotate(${layer.turn})`,
    `scale(${layer.flip ? -scale : scale} ${scale})`,
    `translate(${-DRAWING_EDGE / 2} ${-DRAWING_EDGE / 2})`,
  ].join(' ');
  return `<g transform="${transform}">${body}</g>`;
}

/** A scene as WebP on white. */
export async function paintScene(scene: string): Promise<Buffer> {
  const layers = await Promise.all(parseScene(scene).map(layerAsSvg));
  const edge = 100 + 2 * MARGIN;
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" xmlns:xlink="http://www.w3.org/1999/xlink" ' +
    `width="${PIXELS}" height="${PIXELS}" viewBox="${-MARGIN} ${-MARGIN} ${edge} ${edge}">` +
    `${layers.join('')}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten({ background: 'white' })
    .webp({ quality: 85, effort: 2 })
    .toBuffer();
}
