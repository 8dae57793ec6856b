/** A figure that always has a sign, and never `-0`: `+3`, `-0.2`. @param {number} value @param {number} [digits] */
export function formatSigned(value, digits = 0) {
  const size = Math.abs(value).toFixed(digits);
  return `${value < 0 && Number(size) > 0 ? '-' : '+'}${size}`;
}
