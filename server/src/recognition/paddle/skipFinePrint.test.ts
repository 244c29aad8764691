import { skipFinePrint } from './skipFinePrint';

function createQuad(width, height) {
  return [
    { x: 0, y: 0 },
    { x: width, y: 0 },
    { x: width, y: height },
    { x: 0, y: height },
  ];
}

it('keeps every line of an ordinary receipt', () => {
  expect(skipFinePrint(Array(60).fill(createQuad(300, 30)))).toHaveLength(60);
});

it('drops paragraph lines from a dense page, and keeps the short lines', () => {
  const caption = createQuad(80, 20);

  const quads = skipFinePrint([...Array(100).fill(createQuad(700, 20)), caption]);

  expect(quads).toContain(caption);
  expect(quads.length).toBeLessThan(30);
});
