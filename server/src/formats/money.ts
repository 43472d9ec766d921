export const PAISE_PER_RUPEE = 100;

const rupeeFormat = new Intl.NumberFormat('en-IN', {
  style: 'currency',
  currency: 'INR',
  trailingZeroDisplay: 'stripIfInteger',
});

export function formatRupees(paise: number): string {
  return rupeeFormat.format(paise / PAISE_PER_RUPEE);
}
