export const PAISE_PER_RUPEE = 100;

/** Groups digits the Indian way: 1,25,000. */
export function formatNumber(value: number): string {
  return String(value).replace(/\B(?=(\d\d)*\d{3}$)/g, ',');
}

/** Shows paise only when they are not zero. */
export function formatRupees(paise: number): string {
  const sign = paise < 0 ? '−' : '';
  const rupees = formatNumber(Math.floor(Math.abs(paise) / PAISE_PER_RUPEE));
  const remainder = Math.abs(paise) % PAISE_PER_RUPEE;
  const decimals = remainder === 0 ? '' : `.${String(remainder).padStart(2, '0')}`;
  return `${sign}₹${rupees}${decimals}`;
}

/** The initial text of an amount field. `rupeesSchema` reads it back. */
export function toRupeeInput(paise: number): string {
  return (paise / PAISE_PER_RUPEE).toFixed(2).replace(/\.00$/, '');
}
