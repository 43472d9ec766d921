import { formatNumber } from './money';

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export function getInitials(fullName: string): string {
  const words = fullName.split(' ').filter((word) => !/^\w{2,}\.$/.test(word));
  const initials = words.map((word) => word.charAt(0).toUpperCase());
  return initials.length > 1 ? `${initials[0]}${initials.at(-1)}` : initials.join('');
}

export function capitalizeWords(text: string): string {
  return text.replace(/(^| )\S/g, (start) => start.toUpperCase());
}
