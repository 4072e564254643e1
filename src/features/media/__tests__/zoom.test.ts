import { applyPan, applyZoom } from '../model/zoom';

const VIEWPORT = { width: 400, height: 800 };
const CENTER = { x: 0, y: 0 };

test('zooming keeps the focal point stationary', () => {
  expect(applyZoom({ scale: 1, ...CENTER }, 2, { x: 100, y: -50 }, VIEWPORT)).toEqual({
    scale: 2,
    x: -100,
    y: 50,
  });
});

test('zooming in stops at scale 5', () => {
  expect(applyZoom({ scale: 4, ...CENTER }, 2, CENTER, VIEWPORT).scale).toBe(5);
});

test('zooming out past scale 1 recenters the photo', () => {
  expect(applyZoom({ scale: 2, x: 80, y: 80 }, 0.2, CENTER, VIEWPORT)).toEqual({ scale: 1, ...CENTER });
});

test('panning stops at the edges', () => {
  expect(applyPan({ scale: 2, ...CENTER }, { x: 900, y: -900 }, VIEWPORT)).toEqual({
    scale: 2,
    x: 200,
    y: -400,
  });
});
