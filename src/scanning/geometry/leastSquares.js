/**
 * Returns the `unknownCount` values that best satisfy `equations`, through the normal equations.
 * The system must have one solution.
 *
 * @param {Array<{terms: Array<[number, number]>, target: number, weight: number}>} equations Each
 *   term is the index of an unknown and its coefficient.
 */
export const solveLeastSquares = (equations, unknownCount) => {
  const matrix = Array.from({ length: unknownCount }, () => new Float64Array(unknownCount + 1));
  equations.forEach(({ terms, target, weight }) => {
    terms.forEach(term => {
      const row = matrix[term[0]];
      const factor = weight * term[1];
      terms.forEach(otherTerm => {
        row[otherTerm[0]] += factor * otherTerm[1];
      });
      row[unknownCount] += factor * target;
    });
  });
  // The matrix is positive definite, so Gauss-Jordan elimination needs no pivoting.
  matrix.forEach((pivotRow, pivotIndex) => {
    matrix.forEach(row => {
      const factor = row[pivotIndex] / pivotRow[pivotIndex];
      if (row !== pivotRow && factor !== 0) {
        for (let index = pivotIndex; index <= unknownCount; index += 1) {
          row[index] -= factor * pivotRow[index];
        }
      }
    });
  });
  return matrix.map((row, index) => row[unknownCount] / row[index]);
};
