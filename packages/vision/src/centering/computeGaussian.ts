/** Returns the Gaussian of standard deviation `sigma` at `distance` from its centre, scaled to a peak of 1. */
export function computeGaussian(distance: number, sigma: number): number {
  return Math.exp(-(distance * distance) / (2 * sigma * sigma));
}
