// The server's limits. The editor applies them early, because it sends all questions at once.
export const MAX_QUESTION_COUNT = 1000;
export const MAX_OPTION_COUNT = 6;
export const MAX_QUESTION_LENGTH = 2000;
export const MAX_OPTION_LENGTH = 500;

export function getOptionLetter(optionIndex: number): string {
  return String.fromCharCode('A'.charCodeAt(0) + optionIndex);
}

/** For example, `B. Foam`. */
export function formatOption(options: string[], optionIndex: number): string {
  return `${getOptionLetter(optionIndex)}. ${options[optionIndex]}`;
}

export function countAnswered(answers: (number | null)[]): number {
  return answers.filter((answer) => answer !== null).length;
}
