import {
  INITIAL_TRANSFORM,
  MAX_SCALE,
  scaleImage,
  translateImage,
} from './zoom';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 200, y: 400 };

it('keeps the pixel under the focal point in position', () => {
  expect(
    scaleImage(INITIAL_TRANSFORM, 2, { x: 300, y: 200 }, VIEWPORT),
  ).toEqual({ scale: 2, x: -100, y: 200 });
});

it('limits the scale', () => {
  expect(scaleImage(INITIAL_TRANSFORM, 100, CENTER, VIEWPORT).scale).toBe(
    MAX_SCALE,
  );
});

it('centres the image when it is zoomed out fully', () => {
  expect(
    scaleImage({ scale: 2, x: 150, y: 300 }, 0.1, CENTER, VIEWPORT),
  ).toEqual(INITIAL_TRANSFORM);
});

it('stops a pan at the edge of the image', () => {
  expect(
    translateImage({ scale: 2, x: 0, y: 0 }, { x: 999, y: -999 }, VIEWPORT),
  ).toEqual({ scale: 2, x: 200, y: -400 });
});
