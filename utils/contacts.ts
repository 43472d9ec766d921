/** Groups the digits of an Indian mobile number: +91 91234 56789. Other contacts are unchanged. */
export function formatContact(contact: string): string {
  return contact.replace(/^\+91([6-9]\d{4})(\d{5})$/, '+91 $1 $2');
}

/** One line for each contact that the user has. */
export function formatContacts(user: { email: string | null; mobile: string | null }): string {
  return [user.mobile, user.email]
    .filter((contact) => contact !== null)
    .map(formatContact)
    .join('\n');
}

/** `number` is in E.164 format. */
export function getWhatsAppUrl(number: string): string {
  return `https://wa.me/${number.replace('+', '')}`;
}
