import { estimateLimit } from './limit';

const INITIAL_OFFSET = 0.14;
const TOLERANCE = 1e-8;

test.each([
  ['sin(h)/h', (h) => Math.sin(h) / h, 1],
  ['a quotient that cancellation spoils near 0', (h) => (h - Math.sin(h)) / h ** 3, 1 / 6],
  ['(1 + h)^(1/h)', (h) => (1 + h) ** (1 / h), Math.E],
  ['a square root', (h) => 2 + Math.sqrt(h), 2],
  ['a damped oscillation', (h) => h * Math.sin(1 / h), 0],
])('finds the finite limit of %s', (_name, evaluate, expected) => {
  expect(estimateLimit(evaluate, INITIAL_OFFSET, TOLERANCE)).toBeCloseTo(expected, 10);
});

test.each([
  ['1/h', (h) => 1 / h, Infinity],
  ['ln h', Math.log, -Infinity],
  ['a function that overflows', (h) => Math.exp(1 / h), Infinity],
])('finds the infinite limit of %s', (_name, evaluate, expected) => {
  expect(estimateLimit(evaluate, INITIAL_OFFSET, TOLERANCE)).toBe(expected);
});

test.each([
  ['a bounded oscillation', (h) => Math.sin(1 / h)],
  ['an unbounded oscillation', (h) => Math.sin(1 / h) / h],
  ['a function that is undefined', (h) => Math.sqrt(-h)],
])('finds no limit of %s', (_name, evaluate) => {
  expect(estimateLimit(evaluate, INITIAL_OFFSET, TOLERANCE)).toBeNaN();
});
