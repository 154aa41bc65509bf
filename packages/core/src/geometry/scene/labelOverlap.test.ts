import { findFreeCenterY } from './labelOverlap';

/** Two of these labels are clear of each other when their centres are 21 px apart vertically. */
function createLabel(x: number, y: number, anchor = { x: x - 20, y }) {
  return { center: { x, y }, anchor, width: 10, height: 20 };
}

test('a label beside another does not move', () => {
  expect(findFreeCenterY(createLabel(10, 0), [createLabel(0, 0)])).toBe(0);
});

test.each([
  [-5, -21],
  [5, 21],
])('a label at y = %d that overlaps one at y = 0 moves to y = %d', (y, expectedY) => {
  expect(findFreeCenterY(createLabel(0, y), [createLabel(0, 0)])).toBe(expectedY);
});

test('a label moves to the farther side when the nearer is occupied', () => {
  expect(findFreeCenterY(createLabel(0, 5), [createLabel(0, 0), createLabel(0, 30)])).toBe(-21);
});

test('a label does not move onto its own anchor', () => {
  const label = createLabel(0, 5, { x: 0, y: 25 });

  expect(findFreeCenterY(label, [createLabel(0, 0)])).toBe(-21);
});

test('a label does not move when both sides are occupied', () => {
  const otherLabels = [createLabel(0, 0), createLabel(0, 30), createLabel(0, -30)];

  expect(findFreeCenterY(createLabel(0, 5), otherLabels)).toBe(5);
});
