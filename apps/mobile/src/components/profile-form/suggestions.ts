import { foldForSearch, type Programme } from '@coursemate/contract';

/** Every course once, those of the chosen faculty first. */
export function coursesFor(programmes: Programme[], faculty: string | undefined): string[] {
  const own = programmes.find((programme) => programme.faculty === faculty)?.courses ?? [];
  return [...new Set([...own, ...programmes.flatMap(({ courses }) => courses).sort()])];
}

/** The choices in which every typed word starts a word; those that start with the text first. */
export function matching(choices: string[], query: string): string[] {
  const typed = foldForSearch(query);
  const words = typed.split(' ');
  const starting: string[] = [];
  const containing: string[] = [];
  for (const choice of choices) {
    const folded = foldForSearch(choice);
    if (folded.startsWith(typed)) starting.push(choice);
    else if (words.every((word) => ` ${folded}`.includes(` ${word}`))) containing.push(choice);
  }
  return [...starting, ...containing];
}
