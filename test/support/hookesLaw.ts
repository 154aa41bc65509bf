/** Extension in metres and force in newtons, as a spreadsheet puts them on the clipboard. */
export const HOOKES_LAW_CELLS =
  '0.021\t0.5\r\n0.039\t1\r\n0.061\t1.5\r\n0.079\t2\r\n0.102\t2.5\r\n0.118\t3\r\n';
