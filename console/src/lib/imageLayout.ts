export interface Size {
  width: number;
  height: number;
}

/** Returns the size of the image before rotation and of the box that it occupies after. Zoom 1 fits the viewport. */
export function getImageLayout(
  naturalSize: Size,
  viewport: Size,
  zoom: number,
  rotationDegrees: number,
): { image: Size; boundingBox: Size } {
  const rotatedSize =
    rotationDegrees % 180 === 0 ? naturalSize : { width: naturalSize.height, height: naturalSize.width };
  const scale = zoom * Math.min(viewport.width / rotatedSize.width, viewport.height / rotatedSize.height);
  return { image: scaleSize(naturalSize, scale), boundingBox: scaleSize(rotatedSize, scale) };
}

function scaleSize({ width, height }: Size, scale: number): Size {
  return { width: Math.floor(width * scale), height: Math.floor(height * scale) };
}
