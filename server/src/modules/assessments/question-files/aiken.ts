import {
  normalizeText,
  QUESTION_NUMBER_PATTERN,
  toOptionIndex,
  type RawQuestion,
} from './validate-questions.ts';

// `A. Foam`, `a) Foam` or `(a) Foam`, but not an abbreviation such as `A.I.S.` or `e.g.`.
const OPTION_PATTERN = /^\(?([a-h])(?:\)|\.(?![a-z]\.))\s*(.*)$/i;
// `ANSWER: B`, `Ans. (b)` or `Ans b`, but not "Answer the following".
const ANSWER_PATTERN = /^(?:correct )?ans(?:wer)?(?:\s*[:.=–-][\s:–-]*|\s+(?=\(?[a-z]\)?$))(.*)$/i;
const SENTENCE_END_PATTERN = /[?:.]$/;

interface Line {
  row: number;
  text: string;
}

export function hasAikenOptions(text: string): boolean {
  return text.split('\n').some((line) => OPTION_PATTERN.test(line.trim()));
}

/** Reads questions that are each a stem, lettered options and an answer line. */
export function readAikenQuestions(text: string): RawQuestion[] {
  const questions: RawQuestion[] = [];
  // The question whose answer line has not been read yet.
  let openQuestion: RawQuestion | undefined;
  // The next marked line decides whether these are a new stem or the rest of a wrapped option.
  let plainLines: Line[] = [];

  for (const line of splitLines(text)) {
    const [, letter, optionText = ''] = OPTION_PATTERN.exec(line.text) ?? [];
    const answer = ANSWER_PATTERN.exec(line.text)?.[1];

    if (letter && toOptionIndex(letter) === 0) {
      const stemIndex = findStemIndex(plainLines);
      const strayLines = plainLines.slice(0, stemIndex);
      if (questions.length > 0 || !strayLines.every(isTitle)) {
        questions.push(...reportStrayLines(strayLines));
      }
      openQuestion = startQuestion(plainLines.slice(stemIndex), { ...line, text: optionText });
      questions.push(openQuestion);
    } else if (letter && openQuestion) {
      extendLastOption(openQuestion, plainLines);
      addOption(openQuestion, letter, optionText);
    } else if (answer !== undefined && openQuestion) {
      extendLastOption(openQuestion, plainLines);
      openQuestion.answer = answer;
      openQuestion = undefined;
    } else if (answer !== undefined) {
      questions.push(...reportStrayLines([...plainLines, line]));
    } else {
      plainLines.push(line);
      continue;
    }
    plainLines = [];
  }
  return [...questions, ...reportStrayLines(plainLines)];
}

function splitLines(text: string): Line[] {
  return text
    .split(/\r\n?|\n/)
    .map((line, index) => ({ row: index + 1, text: normalizeText(line).trim() }))
    .filter((line) => line.text !== '');
}

function isNumbered(line: Line): boolean {
  return QUESTION_NUMBER_PATTERN.test(line.text);
}

function isTitle(line: Line): boolean {
  return !isNumbered(line) && !SENTENCE_END_PATTERN.test(line.text);
}

/**
 * The stem is the last paragraph. If exactly one of its later lines is numbered, the stem starts
 * there; several numbered lines are a list inside the stem.
 */
function findStemIndex(lines: Line[]): number {
  const paragraphIndex = lines.findLastIndex(
    (line, index) => lines[index - 1]?.row !== line.row - 1,
  );
  const [numberedLine, secondNumberedLine] = lines.slice(paragraphIndex + 1).filter(isNumbered);
  return numberedLine && !secondNumberedLine ? lines.indexOf(numberedLine) : paragraphIndex;
}

function startQuestion(stemLines: Line[], firstOption: Line): RawQuestion {
  const stem = stemLines.map((line) => line.text).join('\n');
  return {
    row: (stemLines[0] ?? firstOption).row,
    text: stem.replace(QUESTION_NUMBER_PATTERN, ''),
    options: [firstOption.text],
    answer: '',
  };
}

function addOption(question: RawQuestion, letter: string, text: string): void {
  if (toOptionIndex(letter) !== question.options.length) {
    question.layoutError ??= 'Letter the options in order from A, each on its own line';
  }
  question.options.push(text);
}

function extendLastOption(question: RawQuestion, lines: Line[]): void {
  // Such a line starts another question, whose answer must not be taken for this one's.
  const stemLine = lines.find((line) => isNumbered(line) || line.text.endsWith('?'));
  if (stemLine) {
    question.layoutError ??= `The answer is missing, and the question on line ${stemLine.row} has no option A`;
  }
  question.options.push([question.options.pop(), ...lines.map((line) => line.text)].join(' '));
}

function reportStrayLines([firstLine]: Line[]): RawQuestion[] {
  if (!firstLine) {
    return [];
  }
  const layoutError = `"${firstLine.text.slice(0, 40)}" has no options from A under it. If it is part of the next question, remove the empty line between them.`;
  return [{ ...firstLine, options: [], answer: '', layoutError }];
}
