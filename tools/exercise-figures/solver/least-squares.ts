/** A weighted error term and its partial derivatives by variable index. */
export interface Residual {
  value: number;
  indices: number[];
  derivatives: number[];
}

export interface Variable {
  preferred: number;
  /** Weight of a deviation from `preferred`; must be positive. */
  weight: number;
  minimum: number;
  maximum: number;
}

const MAX_ITERATIONS = 40;
const LIMIT_WEIGHT = 3;
const RELATIVE_TOLERANCE = 0.002;
const MINIMUM_DAMPING = 1e-6;

function getLimitExcess(value: number, { minimum, maximum }: Variable): number {
  return value - Math.min(maximum, Math.max(minimum, value));
}

function computeCost(values: number[], variables: Variable[], residuals: Residual[]): number {
  let cost = 0;
  for (const { value } of residuals) cost += value * value;
  variables.forEach((variable, index) => {
    cost += ((values[index]! - variable.preferred) * variable.weight) ** 2;
    cost += (getLimitExcess(values[index]!, variable) * LIMIT_WEIGHT) ** 2;
  });
  return cost;
}

/** Solves a symmetric positive-definite system, given as its lower triangle, in place. */
function solveCholesky(matrix: number[][], vector: number[]): number[] {
  for (let row = 0; row < vector.length; row++) {
    for (let column = 0; column <= row; column++) {
      let sum = matrix[row]![column]!;
      for (let k = 0; k < column; k++) sum -= matrix[row]![k]! * matrix[column]![k]!;
      matrix[row]![column] = row === column ? Math.sqrt(sum) : sum / matrix[column]![column]!;
    }
    for (let k = 0; k < row; k++) vector[row]! -= matrix[row]![k]! * vector[k]!;
    vector[row]! /= matrix[row]![row]!;
  }
  for (let row = vector.length - 1; row >= 0; row--) {
    for (let k = row + 1; k < vector.length; k++) vector[row]! -= matrix[k]![row]! * vector[k]!;
    vector[row]! /= matrix[row]![row]!;
  }
  return vector;
}

function multiplyGradient({ indices, derivatives }: Residual, vector: ArrayLike<number>): number {
  let sum = 0;
  for (let term = 0; term < indices.length; term++)
    sum += derivatives[term]! * vector[indices[term]!]!;
  return sum;
}

/**
 * Returns the values after one damped Gauss-Newton step. The system is solved in its dual form,
 * with one equation per residual, because there are far fewer residuals than variables.
 */
function computeNextValues(
  values: number[],
  variables: Variable[],
  residuals: Residual[],
  damping: number,
): number[] {
  const compliances: number[] = [];
  const step = variables.map((variable, index) => {
    const excess = getLimitExcess(values[index]!, variable);
    const limitStiffness = excess === 0 ? 0 : LIMIT_WEIGHT ** 2;
    const stiffness = variable.weight ** 2;
    compliances.push(1 / (stiffness + limitStiffness + damping));
    return (
      -compliances[index]! *
      (stiffness * (values[index]! - variable.preferred) + limitStiffness * excess)
    );
  });

  const scaledGradient = new Float64Array(values.length);
  const matrix = residuals.map(({ indices, derivatives }, row) => {
    scaledGradient.fill(0);
    indices.forEach(
      (index, term) => (scaledGradient[index]! += derivatives[term]! * compliances[index]!),
    );
    const entries: number[] = [];
    for (let column = 0; column <= row; column++)
      entries.push(multiplyGradient(residuals[column]!, scaledGradient));
    entries[row]! += 1;
    return entries;
  });
  const multipliers = solveCholesky(
    matrix,
    residuals.map((residual) => residual.value + multiplyGradient(residual, step)),
  );
  residuals.forEach(({ indices, derivatives }, row) => {
    indices.forEach(
      (index, term) =>
        (step[index]! -= compliances[index]! * derivatives[term]! * multipliers[row]!),
    );
  });
  return values.map((value, index) => value + step[index]!);
}

/** Levenberg-Marquardt minimisation of the residuals and of the variables' weighted deviations. */
export function minimiseResiduals(
  variables: Variable[],
  initialValues: number[],
  getResiduals: (values: number[]) => Residual[],
): number[] {
  let values = initialValues;
  let residuals = getResiduals(values);
  let cost = computeCost(values, variables, residuals);
  // Damping in proportion to the cost keeps early steps short, which avoids distant local minima.
  let dampingRatio = 1e-4;
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const nextValues = computeNextValues(
      values,
      variables,
      residuals,
      MINIMUM_DAMPING + dampingRatio * cost,
    );
    const nextResiduals = getResiduals(nextValues);
    const nextCost = computeCost(nextValues, variables, nextResiduals);
    const hasConverged = Math.abs(cost - nextCost) < RELATIVE_TOLERANCE * (cost + 0.01);
    if (nextCost < cost) {
      [values, residuals, cost] = [nextValues, nextResiduals, nextCost];
      dampingRatio /= 3;
    } else {
      dampingRatio *= 8;
    }
    if (hasConverged && dampingRatio < 1e-3) break;
  }
  return values;
}
