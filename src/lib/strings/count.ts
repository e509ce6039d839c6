/** 4597 as 4,597. `toLocaleString` would load ICU data before Home can be shown. */
export function formatCount(count: number): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, ',');
}
