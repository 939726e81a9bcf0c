/** A letter with the marks above and below it, so that "Ọ̀" stays whole. */
const FIRST_LETTER = /[\p{L}\p{N}]\p{M}{0,3}/u;

/** The first letters of the first and last names. */
export function initialsOf(name: string): string {
  const [first = '', ...rest] = name.split(' ').flatMap((word) => FIRST_LETTER.exec(word) ?? []);
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}
