import { renderDaisySvg } from './renderDaisySvg';

function listPetalOpacities(percent) {
  const matches = renderDaisySvg({ percent, size: 100 }).matchAll(/fill-opacity="([^"]+)"/g);
  return [...matches].map((match) => Number(match[1]));
}

test('fills 13 petals and part of the next at 68 percent', () => {
  expect(listPetalOpacities(68)).toEqual([...Array(13).fill(1), 0.68, ...Array(6).fill(0.2)]);
});

test.each([0, -40])('fills no petal at %d percent', (percent) => {
  expect(listPetalOpacities(percent)).toEqual(Array(20).fill(0.2));
});

test.each([100, 250, undefined])('fills every petal when percent is %s', (percent) => {
  expect(listPetalOpacities(percent)).toEqual(Array(20).fill(1));
});
