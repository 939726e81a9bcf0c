import type { Tags } from '@coursemate/contract';
import vocabulary from '../../../data/tags.json' with { type: 'json' };
import { fieldProblem } from '../../platform/problem.ts';

export const TAGS: Tags = vocabulary;

/** The tags as the vocabulary spells them, so that two students' tags compare exactly. */
export function requireKnownTags(kind: keyof Tags, tags: string[]): string[] {
  return tags.map((tag) => {
    const known = TAGS[kind].find((candidate) => candidate.toLowerCase() === tag.toLowerCase());
    if (!known) throw fieldProblem(kind, `“${tag}” is not on our list of ${kind}.`);
    return known;
  });
}
